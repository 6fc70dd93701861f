import type { Term } from "./terms";
import { isRejectableRole, type Role } from "./wordList";

/** A term as one topic sees it. `role` is undefined for a word that the topic does not list. */
interface TopicTerm extends Pick<Term, "boundary" | "isObfuscated"> {
  role?: Role;
}

type BoundaryPredicate = (term: TopicTerm) => boolean;

// Bounds the work per term, and keeps distant words of a run-on sentence from counting as context.
const CONTEXT_TERM_COUNT = 20;
const SEPARATOR_ROLES: (Role | undefined)[] = ["conjunction", "mention", "negation", "offer"];

function startsSentence({ boundary }: TopicTerm): boolean {
  return boundary === "sentence";
}

/** An item is one of the things on offer: "Kitten with toys" has two. */
function startsItem(term: TopicTerm): boolean {
  return startsSentence(term) || SEPARATOR_ROLES.includes(term.role);
}

function startsPhrase(term: TopicTerm): boolean {
  return startsItem(term) || term.boundary === "phrase";
}

/** Returns whether `role` occurs in the span around `index` that `startsSpan` delimits. */
function hasRoleInSpan(
  terms: TopicTerm[],
  index: number,
  role: Role,
  startsSpan: BoundaryPredicate,
): boolean {
  const startIndex = terms.findLastIndex((term, other) => other <= index && startsSpan(term));
  const endIndex = terms.findIndex((term, other) => other > index && startsSpan(term));
  const span = terms.slice(Math.max(0, startIndex), endIndex === -1 ? undefined : endIndex);
  return span.some((term) => term.role === role);
}

/** Returns whether `role` leaves the meaning of a noun phrase unchanged: "two tabby kittens". */
function isNeutralRole(role?: Role): boolean {
  return role === "modifier" || isRejectableRole(role);
}

/** Returns false when the term only describes a later noun, as in "dog bed". */
function isHeadNoun(terms: TopicTerm[], index: number): boolean {
  const nextTerm = terms
    .slice(index + 1)
    .find(({ boundary, role }) => boundary !== "none" || !isNeutralRole(role));
  return !nextTerm || nextTerm.boundary !== "none" || nextTerm.role !== undefined;
}

/** Returns the role of the term before the noun phrase. The start of the text counts as an offer. */
function findGoverningRole(terms: TopicTerm[], index: number): Role | undefined {
  const term = terms
    .slice(0, index)
    .findLast(({ role }) => !isNeutralRole(role) && role !== "context");
  return term ? term.role : "offer";
}

/** Returns the term that forms a compound with the one at `index`, like "citric" in "citric acid". */
function findAttribute(terms: TopicTerm[], index: number): TopicTerm | undefined {
  return terms[index]?.boundary === "none" ? terms[index - 1] : undefined;
}

function isRejectedInTopic(terms: TopicTerm[], index: number): boolean {
  const role = terms[index]?.role;
  // Nobody disguises an innocent word.
  const hasContext =
    terms[index]?.isObfuscated || hasRoleInSpan(terms, index, "context", startsSentence);
  if (hasRoleInSpan(terms, index, "harmless", hasContext ? startsPhrase : startsItem)) return false;
  const governingRole = findGoverningRole(terms, index);
  const isNegated =
    governingRole === "negation" && hasRoleInSpan(terms, index, "negation", startsPhrase);
  if (isNegated) return false;
  if (role === "prohibited") return true;

  if (governingRole === "mention" || !isHeadNoun(terms, index)) return false;
  const attribute = findAttribute(terms, index);
  if (role === "ambiguous") return hasContext && (!attribute || attribute.role !== undefined);
  return hasContext || governingRole === "offer" || isRejectableRole(attribute?.role);
}

function isRejected(term: Term, index: number, terms: Term[]): boolean {
  const startIndex = Math.max(0, index - CONTEXT_TERM_COUNT);
  return [...term.roles].some(([topic, role]) => {
    if (!isRejectableRole(role)) return false;
    const topicTerms = terms
      .slice(startIndex, index + CONTEXT_TERM_COUNT + 1)
      .map(({ boundary, isObfuscated, roles }) => ({
        boundary,
        isObfuscated,
        role: roles.get(topic),
      }));
    return isRejectedInTopic(topicTerms, index - startIndex);
  });
}

export function findRejectedTerm(terms: Term[]): Term | undefined {
  return terms.find(isRejected);
}
