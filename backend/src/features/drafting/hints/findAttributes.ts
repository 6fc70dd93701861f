import type { Clause } from "./clauses";
import type { Token } from "./lexicon";
import { ATTRIBUTE_CLASSES, hasClass, joinStandardText } from "./tokens";

/** A clause that belongs in the title. */
export interface Attribute {
  clause: Clause;
  text: string;
}

const UNIT =
  "mm|cm|m|in|inch|inches|ft|foot|feet|[\"”'’]|g|kg|lbs?|oz|ml|l|litres?|liters?|qt|quart|gb|tb|w|v|" +
  "speed|seater|person|man|pieces?";
const QUANTITY = `\\d+(?:[.,]\\d+)?[ -]?`;
const MEASUREMENT_PATTERNS = [
  new RegExp(`^(?:${QUANTITY}(?:${UNIT})? ?[x×] ?){0,2}${QUANTITY}(?:${UNIT})$`, "i"),
  /^(?:(?:wo)?men['’]?s )?(?:size:? |uk ?|us ?|eu ?|ages? )+(?:[\d./+-]+|x*[sml]|small|medium|large)$/i,
  /^(?:x+[sl]|\d\/\d size|set of \d+|\d+-\d+ (?:months|years))$/i,
];
const SIZE_ABBREVIATION_PATTERN = /(?<=^|\p{L} )(?:uk|us|eu|x*[sml])(?= |$)/giu;
const MODEL_NAME_PATTERN = /^\p{Lu}|\d/u;
const MAX_ATTRIBUTE_TOKEN_COUNT = 3;

/** Whether the clause is only adjectives, or a brand with its model: "dark blue", "Trek FX 2". */
function isAttributeClause(tokens: Token[]): boolean {
  const hasBrand = hasClass(tokens[0], "brand");
  return (
    tokens.length <= MAX_ATTRIBUTE_TOKEN_COUNT &&
    tokens.every(
      (token) =>
        hasClass(token, ...ATTRIBUTE_CLASSES) || (hasBrand && MODEL_NAME_PATTERN.test(token.text)),
    )
  );
}

/** Returns adjectives in their English order. Skips lists of one class, such as "red, blue". */
export function findAdjectives(clauses: Clause[]): Attribute[] {
  return ATTRIBUTE_CLASSES.flatMap((wordClass) => {
    const [clause, secondClause] = clauses.filter(
      ({ tokens }) =>
        hasClass(tokens[0], wordClass) && (isAttributeClause(tokens) || tokens[1]?.text === "and"),
    );
    if (!clause || secondClause || !isAttributeClause(clause.tokens)) return [];
    return { clause, text: joinStandardText(clause.tokens) };
  });
}

/** Returns the clauses that are only a size: "54cm", "120 x 60 cm", "size 9". */
export function findMeasurements(clauses: Clause[]): Attribute[] {
  return clauses.flatMap((clause) => {
    const text = joinStandardText(clause.tokens).replace(/^Size/, "size");
    if (!MEASUREMENT_PATTERNS.some((pattern) => pattern.test(text))) return [];
    return { clause, text: text.replace(SIZE_ABBREVIATION_PATTERN, (size) => size.toUpperCase()) };
  });
}
