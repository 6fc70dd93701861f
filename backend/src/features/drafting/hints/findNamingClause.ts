import pluralize from "pluralize";
import { getRootItem } from "../catalog/catalog";
import type { Recognition } from "../recognition/recognizePhoto";
import type { Clause } from "./clauses";
import { parseItemPhrase, type ItemPhrase } from "./itemPhrase";
import type { Token } from "./lexicon";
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

function startsWithPredicate([firstToken]: Token[]): boolean {
  return hasClass(firstToken, "availability", ...PREDICATE_CLASSES, ...FLAW_CLASSES);
}

/** Whether the phrase makes a statement about a part: "switch is broken", "stool included". */
function describesPart({ nameTokens, head, restTokens }: ItemPhrase): boolean {
  const complement = restTokens.find((token) => !hasClass(token, "copula"));
  if (hasClass(complement, "availability") && complement === restTokens.at(-1)) return true;

  const isPart =
    head.isAmbiguous || nameTokens.at(-1)?.isPart || hasClass(nameTokens[0], "quantifier");
  return Boolean(isPart) && startsWithPredicate(restTokens);
}

/** An ambiguous word reads as a verb in "suits beginners", and as a feature in "glass top". */
function suggestsOtherMeaning({ nameTokens, head, restTokens }: ItemPhrase): boolean {
  const isLastWord = head === nameTokens.at(-1) && restTokens.length === 0;
  return !isLastWord || hasClass(nameTokens.at(-2), "size", "style", "colour", "material");
}

/** Whether the phrase could as well be a detail of another item: "new battery", "3 drawers". */
function isUncertainName(phrase: ItemPhrase, isFirstClause: boolean): boolean {
  const { nameTokens, head } = phrase;
  const [firstToken] = nameTokens;
  // "Samsung, 5 years old, ice maker broken" is about a fridge.
  if (!isFirstClause && startsWithPredicate(phrase.restTokens)) return true;
  if (head.isAmbiguous && suggestsOtherMeaning(phrase)) return true;
  if (!head.isAmbiguous && !nameTokens.at(-1)?.isPart) return false;
  return (
    !isFirstClause ||
    hasClass(firstToken, "state", "quantifier", ...FLAW_CLASSES) ||
    NUMBER_PATTERN.test(firstToken?.text ?? "")
  );
}

/** Whether the phrase is a part of the pictured item, with a remark: "flat tyre", "E27 bulb". */
function describesPhotoItem(phrase: ItemPhrase, { items: [photoItem] }: Recognition): boolean {
  const { nameTokens, head, restTokens } = phrase;
  const parts = (photoItem && getRootItem(photoItem).parts) ?? [];
  const hasRemark = nameTokens.length + restTokens.length > 1;
  const isForOtherItem = restTokens[0]?.text === "for";
  return hasRemark && !isForOtherItem && parts.includes(pluralize.singular(head.text));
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
    if (!phrase || describesPart(phrase) || describesPhotoItem(phrase, recognition)) continue;
    const needsPhoto =
      isUncertainName(phrase, index === 0) || continuesList(clause, clauses.slice(0, index));
    if (!needsPhoto || isConsistentWithPhoto(phrase, recognition)) return { clause, phrase };
  }
  return undefined;
}
