import { getRootItem } from "../catalog/catalog";
import { joinClauses, type Clause } from "../hints/clauses";
import { findAdjectives, findMeasurements } from "../hints/findAttributes";
import { createTermKey, type Token } from "../hints/lexicon";
import {
  ATTRIBUTE_CLASSES,
  hasClass,
  joinStandardText,
  joinTypedText,
  PREDICATE_CLASSES,
} from "../hints/tokens";
import { formatDescription, formatTitle, type ListingText } from "../text/formatListing";
import { isPluralNoun } from "../text/grammar";
import type { ItemIdentity } from "./identifyItem";

/** Where the words after the name go. */
interface NameRemainder {
  titleSuffix?: string;
  openingSuffix?: string;
  sentence?: string;
}

const MAX_TITLE_SUFFIX_TOKEN_COUNT = 5;
const REDUNDANT_START_PATTERN = /^(?:(?:is|are|and|but|(?:for|to) (?:sale|swap|trade))(?: |$))+/i;

function splitRemainder(tokens: Token[]): NameRemainder {
  const [firstToken, ...otherTokens] = tokens;
  const hasVerb = otherTokens.some((token) => hasClass(token, ...PREDICATE_CLASSES));
  const isRelativeClause = ["that", "which"].includes(firstToken?.text ?? "");
  if (!hasClass(firstToken, "preposition") || (hasVerb && !isRelativeClause)) {
    return { sentence: joinTypedText(tokens).replace(REDUNDANT_START_PATTERN, "") };
  }

  // "With two drawers" identifies the item; "with a small tear" and "in good condition" do not.
  const isIdentifying =
    ["with", "for", "of", "by"].includes(firstToken?.text ?? "") &&
    tokens.length <= MAX_TITLE_SUFFIX_TOKEN_COUNT &&
    otherTokens.every(
      (token) => !token.wordClass || hasClass(token, "article", ...ATTRIBUTE_CLASSES),
    );
  if (!isIdentifying) return { openingSuffix: joinTypedText(tokens) };
  return { titleSuffix: joinStandardText(tokens), openingSuffix: joinStandardText(tokens) };
}

function joinWords(...words: (string | undefined)[]): string {
  return words.filter(Boolean).join(" ");
}

/** A synonym may name a relative of the item, of which the item's sentence is not true. */
function getCatalogSentence({ name, item }: ItemIdentity): string | undefined {
  return item?.name === name ? (item.sentence ?? getRootItem(item).sentence) : undefined;
}

/** Writes the title and the description, which between them keep every clause of the hint. */
export function writeItemText(identity: ItemIdentity, clauses: Clause[]): ListingText {
  const { name, noun, item, isVerbatim, restTokens = [] } = identity;
  if (isVerbatim) {
    const opening = `${name.replace(/(?<=[^.,!?])[.,!?]+$/, "")}, as pictured`;
    const remarks = clauses.filter(
      ({ tokens }) => createTermKey(joinTypedText(tokens)) !== createTermKey(name),
    );
    const description = formatDescription([opening, ...joinClauses(remarks)]);
    return { title: formatTitle(name), description };
  }

  const otherClauses = clauses.filter((clause) => clause !== identity.clause);
  const adjectives = findAdjectives(otherClauses);
  const attributes = [...adjectives, ...findMeasurements(otherClauses)];
  const remarks = otherClauses.filter((clause) =>
    attributes.every((attribute) => attribute.clause !== clause),
  );

  // Adjectives precede only a bare noun: "oak chairs", but "set of 4 chairs, oak".
  const isBareNoun = name === noun;
  const attributeTexts = attributes.map(({ text }) => text);
  const prefixCount = isBareNoun ? adjectives.length : 0;
  const fullName = joinWords(...attributeTexts.slice(0, prefixCount), name);
  const details = attributeTexts.slice(prefixCount);

  const remainder = splitRemainder(restTokens);
  const pairPrefix = isBareNoun && item?.isPair && isPluralNoun(noun) ? "pair of" : undefined;
  const openingName = joinWords(pairPrefix, fullName, remainder.openingSuffix);
  return {
    title: formatTitle(joinWords(fullName, remainder.titleSuffix), details),
    description: formatDescription([
      [openingName, ...details, "as pictured"].join(", "),
      remainder.sentence,
      ...joinClauses(remarks),
      clauses.length === 0 ? getCatalogSentence(identity) : undefined,
    ]),
  };
}
