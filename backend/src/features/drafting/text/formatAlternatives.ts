import { countCharacters, MAX_ALTERNATIVE_COUNT } from "@overfence/contract";
import { capitalizeText } from "./grammar";

const MAX_LABEL_LENGTH = 40;

/** Returns chip labels for the first of `names` that differ from `subjectNames` and each other. */
export function formatAlternatives(
  names: string[],
  subjectNames: (string | undefined)[],
): string[] {
  const labels = names
    .filter((name) => !subjectNames.includes(name) && countCharacters(name) <= MAX_LABEL_LENGTH)
    .map(capitalizeText);
  return [...new Set(labels)].slice(0, MAX_ALTERNATIVE_COUNT);
}
