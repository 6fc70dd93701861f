import type { Category } from "@overfence/contract";
import {
  getRootItem,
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
/** A child is named instead of its parent from this fraction of the parent's score. */
const MIN_CHILD_SCORE_RATIO = 0.8;
/** Applied once for each better item with the same root, so that the alternatives differ. */
const SIBLING_DISCOUNT = 0.75;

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
function scoreEntry(entry: CatalogEntry, scores: LabelScores): number {
  const labelerScore = Math.max(0, ...applyWeights(scores.labeler, entry.labeler));
  const imagenetScores = applyWeights(scores.imagenet, entry.imagenet);
  const imagenetScore = imagenetScores.reduce((sum, score) => sum + score, 0);
  return Math.sqrt(labelerScore) + IMAGENET_WEIGHT * Math.sqrt(imagenetScore);
}

function getCategoryFactor(category: Category, { labeler }: LabelScores): number {
  if (category === "furniture") {
    // "Furniture" scores near 1 for the subject, and about half for the table that an item lies on.
    return (
      BACKGROUND_FURNITURE_FACTOR + (1 - BACKGROUND_FURNITURE_FACTOR) * (labeler.Furniture ?? 0)
    );
  }
  const categoryScores = applyWeights(labeler, LABELER_LABELS_BY_CATEGORY[category]);
  return 1 + CATEGORY_WEIGHT * Math.max(0, ...categoryScores);
}

function scoreItem(item: ItemEntry, scores: LabelScores): number {
  return scoreEntry(item, scores) * getCategoryFactor(item.category, scores);
}

function sortByScore<Entry>(entries: ScoredEntry<Entry>[]): ScoredEntry<Entry>[] {
  return entries.filter(({ score }) => score > 0).sort((left, right) => right.score - left.score);
}

function discountSiblings(ranking: ScoredEntry<ItemEntry>[]): ScoredEntry<ItemEntry>[] {
  const countsByRoot = new Map<ItemEntry, number>();
  return ranking.map(({ entry, score }) => {
    const betterCount = countsByRoot.get(getRootItem(entry)) ?? 0;
    countsByRoot.set(getRootItem(entry), betterCount + 1);
    return { entry, score: score * SIBLING_DISCOUNT ** betterCount };
  });
}

export function rankEntries(
  entries: CatalogEntry[],
  scores: LabelScores,
): ScoredEntry<CatalogEntry>[] {
  return sortByScore(entries.map((entry) => ({ entry, score: scoreEntry(entry, scores) })));
}

/** Returns every item with any evidence: the one to name first, then the best alternatives. */
export function rankItems(scores: LabelScores): ScoredEntry<ItemEntry>[] {
  const ranking = sortByScore(
    ITEM_ENTRIES.map((entry) => ({ entry, score: scoreItem(entry, scores) })),
  );
  const [best] = ranking;
  if (!best) return [];

  const child = ranking.find(
    ({ entry, score }) =>
      entry.parent === best.entry.name && score >= best.score * MIN_CHILD_SCORE_RATIO,
  );
  const namedItem = (child ?? best).entry;
  const alternatives = discountSiblings(ranking).filter(({ entry }) => entry !== namedItem);
  return [{ entry: namedItem, score: best.score }, ...sortByScore(alternatives)];
}
