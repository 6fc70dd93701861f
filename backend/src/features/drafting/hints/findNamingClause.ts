import { getRootItem } from "../catalog/catalog";
import type { Recognition } from "../recognition/recognizePhoto";
import type { Clause } from "./clauses";
import { parseItemPhrase, type ItemPhrase } from "./itemPhrase";
import { FLAW_CLASSES, hasClass, PREDICATE_CLASSES } from "./tokens";

export interface NamingClause {
  clause: Clause;
  phrase: ItemPhrase;
}

const NUMBER_PATTERN = /^(?:\d|(?:two|three|four|five|six)$)/i;

/** Whether `clause` may continue a list, as "lamp" does in "comes with a stool, lamp". */
function continuesList(clause: Clause, earlierClauses: Clause[]): boolean {
  return earlierClauses
    .filter(({ sentenceIndex }) => sentenceIndex === clause.sentenceIndex)
    .flatMap(({ tokens }) => tokens)
    .some((token) => hasClass(token, "inclusion") || ["with", "for", "has"].includes(token.text));
}

/** Whether the phrase makes a statement about a part: "switch is broken", "stool included". */
function describesPart({ nameTokens, head, restTokens }: ItemPhrase): boolean {
  const [nextToken] = restTokens;
  const complement = restTokens.find((token) => !hasClass(token, "copula"));
  if (hasClass(complement, "availability") && complement === restTokens.at(-1)) return true;

  const isPart =
    head.isAmbiguous || nameTokens.at(-1)?.isPart || hasClass(nameTokens[0], "quantifier");
  const hasPredicate = hasClass(nextToken, "availability", ...PREDICATE_CLASSES, ...FLAW_CLASSES);
  return Boolean(isPart) && hasPredicate;
}

/** Whether the phrase could as well be a detail of another item: "new battery", "glass top". */
function isUncertainName({ nameTokens, head }: ItemPhrase, isFirstClause: boolean): boolean {
  const [firstToken] = nameTokens;
  if (head.isAmbiguous) return true;
  if (!nameTokens.at(-1)?.isPart) return false;
  return (
    !isFirstClause ||
    hasClass(firstToken, "state", "quantifier", ...FLAW_CLASSES) ||
    NUMBER_PATTERN.test(firstToken?.text ?? "")
  );
}

function isConsistentWithPhoto({ head }: ItemPhrase, { items, error }: Recognition): boolean {
  const [photoItem] = items;
  if (!photoItem) return error?.reason !== "prohibited";
  return head.items.some((item) =>
    head.isAmbiguous && !head.isPart
      ? item.category === photoItem.category
      : getRootItem(item) === getRootItem(photoItem),
  );
}

/** Returns the first clause that says what the item is, as opposed to describing it. */
export function findNamingClause(
  clauses: Clause[],
  recognition: Recognition,
): NamingClause | undefined {
  for (const [index, clause] of clauses.entries()) {
    const phrase = parseItemPhrase(clause.tokens);
    if (!phrase || describesPart(phrase)) continue;
    const needsPhoto =
      isUncertainName(phrase, index === 0) || continuesList(clause, clauses.slice(0, index));
    if (!needsPhoto || isConsistentWithPhoto(phrase, recognition)) return { clause, phrase };
  }
  return undefined;
}
