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

const TEACHING_SUFFIX_PATTERN = / (?:lessons|classes|tutoring|coaching|sessions)$/;
const OFFER_PATTERN =
  /^(?:i |we |i'm |i am )?(?:can|will|i'll|happy to|able to|offering to)\b|^i \w+ your\b/i;
const TEACHING_VERB_PATTERN =
  /\b(?:teach|teaching|tutor|coach|learn) (?:you )?(?:how )?(?:to )?(?:play |speak )?(.+)/i;
const REPAIR_VERB_PATTERN = /\b(?:fix|fixing|repair|repairing|mend|service) (?:your )?(.+)/i;
const HELP_VERB_PATTERN = /\bhelp (?:you |out )?with (?:your )?(.+)/i;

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

export function parseSkillPhrase(
  clauseTokens: Token[],
  topic: SkillTopic | undefined,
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

  const object = takeUntil(
    takeNounPhrase(objectTokens),
    (token, index) =>
      index > 0 && hasClass(token, "arrangement", "state") && !/^beginner/.test(token.text),
  );
  const hasTitleObject = (hasOwnTopic || nextToken?.text === "for") && object.length > 0;
  const title = hasTitleObject ? `${name} ${nextToken?.text} ${joinStandardText(object)}` : name;
  return {
    name: hasOwnTopic ? title : name,
    title,
    offer: `${name} ${joinTypedText(restTokens)}`.trim(),
  };
}

function findVerbObject(text: string, verbPattern: RegExp): Token[] {
  return dropIntroduction(tokenizeText(verbPattern.exec(text)?.[1] ?? ""));
}

/** Names the service in a sentence such as "I can fix bikes" or "happy to walk your dog". */
export function parseSkillStatement(tokens: Token[]): string | undefined {
  const text = joinTypedText(tokens);
  const taughtTokens = findVerbObject(text, TEACHING_VERB_PATTERN);
  const taughtTopic = taughtTokens.find(findTokenSkill);
  if (taughtTopic) {
    const skill = findTokenSkill(taughtTopic);
    const isExact =
      skill?.name.startsWith(taughtTopic.text) && TEACHING_SUFFIX_PATTERN.test(skill.name);
    return isExact ? skill?.name : `${taughtTopic.text} lessons`;
  }
  const taughtSubject = takeUntil(taughtTokens, (token) => token.wordClass !== undefined);
  if (taughtSubject.length > 0) return `${joinStandardText(taughtSubject)} lessons`;

  const repairedThing = joinStandardText(takeNounPhrase(findVerbObject(text, REPAIR_VERB_PATTERN)));
  if (repairedThing) return `${repairedThing.split(" ").map(pluralize.singular).join(" ")} repairs`;

  const helpTopic = joinStandardText(takeNounPhrase(findVerbObject(text, HELP_VERB_PATTERN)));
  if (helpTopic) return `help with ${helpTopic}`;

  return OFFER_PATTERN.test(text) ? tokens.map(findTokenSkill).find(Boolean)?.name : undefined;
}
