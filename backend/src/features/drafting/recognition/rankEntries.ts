import { getRootItem, type CatalogEntry, type ItemEntry } from "../catalog/catalog";
import type { LabelScores } from "../imageClassifier";
import { scoreEntry, scoreItems, type ScoredEntry } from "./scoreEntries";

/** A child is named instead of its parent from this fraction of the parent's score. */
const MIN_CHILD_SCORE_RATIO = 0.6;
/** It must also lead the next child by this factor. */
const MIN_CHILD_LEAD_RATIO = 1.25;
/** Applied once for each better item with the same root, so that the alternatives differ. */
const SIBLING_DISCOUNT = 0.75;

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

function findClearChild(
  parent: ScoredEntry<ItemEntry>,
  ranking: ScoredEntry<ItemEntry>[],
): ItemEntry | undefined {
  const [child, nextChild] = ranking.filter(({ entry }) => entry.parent === parent.entry.name);
  const minScore = Math.max(
    parent.score * MIN_CHILD_SCORE_RATIO,
    (nextChild?.score ?? 0) * MIN_CHILD_LEAD_RATIO,
  );
  return child && child.score >= minScore ? child.entry : undefined;
}

export function rankEntries(
  entries: CatalogEntry[],
  scores: LabelScores,
): ScoredEntry<CatalogEntry>[] {
  return sortByScore(entries.map((entry) => ({ entry, score: scoreEntry(entry, scores) })));
}

/** Returns every item with any evidence: the one to name first, then the best alternatives. */
export function rankItems(scores: LabelScores): ScoredEntry<ItemEntry>[] {
  const ranking = sortByScore(scoreItems(scores));
  const [best] = ranking;
  if (!best) return [];

  const namedItem = findClearChild(best, ranking) ?? best.entry;
  const alternatives = discountSiblings(ranking).filter(({ entry }) => entry !== namedItem);
  return [{ entry: namedItem, score: best.score }, ...sortByScore(alternatives)];
}
