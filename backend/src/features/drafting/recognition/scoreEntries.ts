import type { Category } from "@overfence/contract";
import {
  ITEM_ENTRIES,
  type CatalogEntry,
  type ItemEntry,
  type LabelWeights,
} from "../catalog/catalog";
import type { LabelScores } from "../imageClassifier";

export interface ScoredEntry<Entry> {
  entry: Entry;
  score: number;
}

const IMAGENET_WEIGHT = 0.7;
const CATEGORY_WEIGHT = 0.2;
/** The fraction of its score that furniture keeps when the labeler's "Furniture" scores 0. */
const BACKGROUND_FURNITURE_FACTOR = 0.7;
/** The fraction that an item keeps when nothing else supports its category. */
const OUTLIER_FACTOR = 0.8;
const LABELER_LABELS_BY_CATEGORY: Partial<Record<Category, LabelWeights>> = {
  clothing: { Clothing: 1, Footwear: 1 },
  electronics: { "Electronic device": 1 },
  home: { "Home appliance": 1, "Kitchen Appliance": 1, Tableware: 1, Lighting: 1 },
  tools: { Hardware: 1 },
};

function applyWeights(scores: Record<string, number>, weights: LabelWeights = {}): number[] {
  return Object.entries(weights).map(([label, weight = 0]) => weight * (scores[label] ?? 0));
}

/** Square roots rank an entry that both models support above one that only a single model does. */
export function scoreEntry(entry: CatalogEntry, scores: LabelScores): number {
  const labelerScore = Math.max(0, ...applyWeights(scores.labeler, entry.labeler));
  const imagenetScores = applyWeights(scores.imagenet, entry.imagenet);
  const imagenetScore = imagenetScores.reduce((sum, score) => sum + score, 0);
  return Math.sqrt(labelerScore) + IMAGENET_WEIGHT * Math.sqrt(imagenetScore);
}

/** Rises from `minFactor` to 1 as `evidence` rises from 0 to 1. */
function interpolateFactor(minFactor: number, evidence: number): number {
  return minFactor + (1 - minFactor) * evidence;
}

function getCategoryFactor(category: Category, { labeler }: LabelScores): number {
  if (category === "furniture") {
    // "Furniture" scores near 1 for the subject, and about half for the table that an item lies on.
    return interpolateFactor(BACKGROUND_FURNITURE_FACTOR, labeler.Furniture ?? 0);
  }
  const categoryScores = applyWeights(labeler, LABELER_LABELS_BY_CATEGORY[category]);
  return 1 + CATEGORY_WEIGHT * Math.max(0, ...categoryScores);
}

/** Discounts an item whose category has little other support: a chainsaw among electronics. */
function discountOutliers(items: ScoredEntry<ItemEntry>[]): ScoredEntry<ItemEntry>[] {
  const supportByCategory = new Map<Category, number>();
  for (const { entry, score } of items.filter((item) => !item.entry.parent)) {
    const support = supportByCategory.get(entry.category) ?? 0;
    supportByCategory.set(entry.category, support + score ** 2);
  }
  const maxSupport = Math.max(Number.EPSILON, ...supportByCategory.values());
  return items.map(({ entry, score }) => {
    const supportRatio = (supportByCategory.get(entry.category) ?? 0) / maxSupport;
    return { entry, score: score * interpolateFactor(OUTLIER_FACTOR, supportRatio) };
  });
}

export function scoreItems(scores: LabelScores): ScoredEntry<ItemEntry>[] {
  const items = ITEM_ENTRIES.map((entry) => ({
    entry,
    score: scoreEntry(entry, scores) * getCategoryFactor(entry.category, scores),
  }));
  return discountOutliers(items);
}
