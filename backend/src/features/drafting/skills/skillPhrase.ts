import pluralize from "pluralize";
import { findSkillByTopic, type SkillEntry } from "../catalog/catalog";
import { tokenizeText, type Token } from "../hints/lexicon";
import {
  dropIntroduction,
  hasClass,
  joinStandardText,
  joinTypedText,
  PREDICATE_CLASSES,
  takeNounPhrase,
  takeUntil,
} from "../hints/tokens";

/** What a photo or `itemName` suggests, for a hint that leaves it out. */
export interface SkillTopic {
  skill?: SkillEntry;
  /** The thing that the service is performed on: "camera" in "camera repairs". */
  noun: string;
}

/** A clause that names a service: "guitar lessons for kids on Saturdays". */
export interface SkillPhrase {
  /** "guitar lessons" */
  name: string;
  /** "guitar lessons for kids" */
  title: string;
  /** The whole clause, which completes "I offer …". */
  offer: string;
}

export const TEACHING_SUFFIX_PATTERN = / (?:lessons|classes|tutoring|coaching|sessions)$/;

/** Returns the skill that `token` names or suggests. */
export function findTokenSkill(token: Token): SkillEntry | undefined {
  const itemNames = token.items.map(({ name }) => name);
  const topics = [token.text, pluralize.singular(token.text), ...itemNames];
  return token.skill ?? topics.map(findSkillByTopic).find(Boolean);
}

/** Returns what is taught: "sewing" for a sewing machine, and "bike" for a bike. */
function getTaughtSubject({ skill, noun }: SkillTopic): string {
  if (!skill) return noun;
  const isSubject = TEACHING_SUFFIX_PATTERN.test(skill.name) || !skill.name.includes(" ");
  return isSubject ? skill.name.replace(TEACHING_SUFFIX_PATTERN, "") : noun;
}

/** Undoes the capital that a phone keyboard gives the first word, unless the lexicon has one. */
function joinMidSentence(tokens: Token[]): string {
  const [firstToken] = tokens;
  const text = joinStandardText(tokens);
  if (!firstToken || firstToken.wordClass || findTokenSkill(firstToken)) return text;
  return text.replace(/^\p{Lu}(?=\p{Ll}+\b)/u, (letter) => letter.toLowerCase());
}

/** Completes "weekly lessons" to "weekly guitar lessons". Returns undefined without a `topic`. */
function completeName(nameTokens: Token[], topic: SkillTopic | undefined): string | undefined {
  const activityIndex = nameTokens.findIndex((token) => hasClass(token, "teaching", "service"));
  const activity = nameTokens[activityIndex];
  const modifiers = nameTokens.slice(0, activityIndex);
  const lacksTopic =
    activity && modifiers.every((token) => token.wordClass || /^\d/.test(token.text));
  if (!lacksTopic || activity.skill) return joinMidSentence(nameTokens);
  if (!topic) return undefined;

  const topicText = hasClass(activity, "teaching") ? getTaughtSubject(topic) : topic.noun;
  return joinMidSentence(nameTokens.toSpliced(activityIndex, 0, ...tokenizeText(topicText)));
}

/** Returns a leading preposition with its object: "for kids" from "for kids weekday evenings". */
function getTitleSuffix(restTokens: Token[]): string {
  const object = takeUntil(takeNounPhrase(restTokens.slice(1)), (token, index) => {
    const isRemark = hasClass(token, "arrangement", "state") && token.text !== "beginners";
    return index > 0 && isRemark;
  });
  return object.length > 0 ? joinStandardText(restTokens.slice(0, 1 + object.length)) : "";
}

export function parseSkillPhrase(
  clauseTokens: Token[],
  topic?: SkillTopic,
): SkillPhrase | undefined {
  const tokens = dropIntroduction(clauseTokens);
  const lastIndex = takeNounPhrase(tokens).findLastIndex(
    (token) => token.skill || hasClass(token, "teaching", "service"),
  );
  const nameTokens = tokens.slice(0, lastIndex + 1);
  const restTokens = tokens.slice(lastIndex + 1);
  const [nextToken, ...objectTokens] = restTokens;
  const isRemark =
    hasClass(nextToken, "availability", ...PREDICATE_CLASSES) || nextToken?.text === "experience";
  if (nameTokens.length === 0 || isRemark) return undefined;

  // "Help with homework" and "lessons in Polish" bring their own topic.
  const hasOwnTopic =
    /^(?:help with|advice on)$/.test(joinStandardText(tokens.slice(0, 2))) ||
    (nextToken?.text === "in" && objectTokens.slice(0, 1).some(findTokenSkill));
  const name = hasOwnTopic ? joinStandardText(nameTokens) : completeName(nameTokens, topic);
  if (!name) return undefined;

  const hasTitleSuffix = hasOwnTopic || nextToken?.text === "for";
  const title = hasTitleSuffix ? `${name} ${getTitleSuffix(restTokens)}`.trim() : name;
  return {
    name: hasOwnTopic ? title : name,
    title,
    offer: `${name} ${joinTypedText(restTokens)}`.trim(),
  };
}
