import { calculateDistanceKm, type Coordinates, type Place } from "@overfence/contract";
import type { NamedPlace } from "./placeQueries";
import type { QualifierMatch } from "./qualifiers";

export interface Candidate extends QualifierMatch {
  place: NamedPlace;
  /** True when the query has the whole name, and not only its prefix. */
  isExact: boolean;
  /** True when the match ignores a first word such as "north" or "downtown". */
  ignoresFirstWord?: boolean;
}

const MAX_RESULT_COUNT = 8;

// Scores are logarithmic: one point is worth ten times the population.
const EXACT_NAME_BONUS = 2;
const CAPITAL_BONUS = 0.7;
const ALTERNATE_NAME_PENALTY = 1;
const ALTERNATE_PREFIX_PENALTY = 2.5;
const WEAK_QUALIFIER_PENALTY = 2.2;
const IGNORED_WORD_PENALTY = 4.5;
const MAX_PROXIMITY_BONUS = 3;
const PROXIMITY_DECAY_RATE = 1.4;
const PROXIMITY_SCALE_KM = 20;

function calculateProximityBonus(distanceKm: number): number {
  const decay = PROXIMITY_DECAY_RATE * Math.log10(1 + distanceKm / PROXIMITY_SCALE_KM);
  return Math.max(0, MAX_PROXIMITY_BONUS - decay);
}

function calculateScore(candidate: Candidate, origin?: Coordinates): number {
  const { place, isExact, isWeak, ignoresFirstWord } = candidate;
  let score = Math.log10(place.population);
  if (isExact) score += EXACT_NAME_BONUS;
  if (place.isCapital && !place.isAlternate) score += CAPITAL_BONUS;
  if (place.isAlternate) score -= isExact ? ALTERNATE_NAME_PENALTY : ALTERNATE_PREFIX_PENALTY;
  if (isWeak) score -= WEAK_QUALIFIER_PENALTY;
  if (ignoresFirstWord) score -= IGNORED_WORD_PENALTY;
  if (origin) score += calculateProximityBonus(calculateDistanceKm(origin, place));
  return score;
}

/** Returns the best distinct places among the `candidates` that match the most query words. */
export function rankCandidates(candidates: Candidate[], origin?: Coordinates): Place[] {
  const minUnmatchedCount = Math.min(...candidates.map((item) => item.unmatchedWordCount));
  const scoredPlaces = candidates
    .filter(({ unmatchedWordCount }) => unmatchedWordCount === minUnmatchedCount)
    .map((candidate) => ({ place: candidate.place, score: calculateScore(candidate, origin) }))
    .sort((first, second) => second.score - first.score);

  const placesByLabel = new Map<string, Place>();
  for (const { place } of scoredPlaces) {
    const { label, lat, lng } = place;
    if (!placesByLabel.has(label)) placesByLabel.set(label, { label, lat, lng });
    if (placesByLabel.size === MAX_RESULT_COUNT) break;
  }
  return [...placesByLabel.values()];
}
