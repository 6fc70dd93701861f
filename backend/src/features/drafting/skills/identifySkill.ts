import pluralize from "pluralize";
import { findSkillByTopic, getRootItem, type SkillEntry } from "../catalog/catalog";
import { DraftError } from "../draftError";
import type { Clause } from "../hints/clauses";
import { findUnlistedName } from "../hints/findUnlistedName";
import { tokenizeText, type Token } from "../hints/lexicon";
import { dropIntroduction, isItemToken, joinStandardText, takeNounPhrase } from "../hints/tokens";
import type { Recognition } from "../recognition/recognizePhoto";
import {
  findTokenSkill,
  parseSkillPhrase,
  TEACHING_SUFFIX_PATTERN,
  type SkillPhrase,
  type SkillTopic,
} from "./skillPhrase";
import { parseSkillStatement } from "./skillStatement";

interface SkillIdentity {
  name: string;
  title: string;
  /** The description's first sentence, unless the hint already has one that makes the offer. */
  opening?: string;
  /** The clause of the hint that `opening` replaces. */
  clause?: Clause;
}

const PHOTO_TOPIC_COUNT = 12;

function createIdentity(name: string, clause?: Clause): SkillIdentity {
  return createPhraseIdentity({ name, title: name, offer: name }, clause);
}

function createPhraseIdentity({ name, title, offer }: SkillPhrase, clause?: Clause): SkillIdentity {
  return { name, title, opening: `I offer ${offer}`, clause };
}

export function listPhotoTopics({ items, rejectedName }: Recognition): SkillTopic[] {
  if (rejectedName) {
    const skill = findSkillByTopic(rejectedName);
    return skill ? [{ skill, noun: rejectedName }] : [];
  }
  return items.slice(0, PHOTO_TOPIC_COUNT).map((item) => ({
    skill: findSkillByTopic(item.name),
    noun: pluralize.singular(getRootItem(item).name),
  }));
}

function identifyFromHint(clauses: Clause[], topic?: SkillTopic): SkillIdentity | undefined {
  for (const clause of clauses) {
    const phrase = parseSkillPhrase(clause.tokens, topic);
    if (phrase) return createPhraseIdentity(phrase, clause);
    const name = parseSkillStatement(clause.tokens);
    if (name) return { name, title: name };
  }
  return undefined;
}

/** Completes "yoga for beginners" to "yoga classes for beginners". */
function parseTaughtTopic(tokens: Token[], skill: SkillEntry): SkillPhrase | undefined {
  const nounPhrase = takeNounPhrase(tokens);
  const topic = nounPhrase.at(-1);
  const [suffix] = TEACHING_SUFFIX_PATTERN.exec(skill.name) ?? [];
  if (!topic || !suffix || findTokenSkill(topic) !== skill) return undefined;
  // A guitar is what guitar lessons teach, but a pan is not what cooking lessons teach.
  if (isItemToken(topic) && !skill.name.startsWith(topic.text)) return undefined;
  return parseSkillPhrase(tokens.toSpliced(nounPhrase.length, 0, ...tokenizeText(suffix)));
}

/** Reads a first clause that names a topic and no service: "Spanish", "qualified plumber". */
function identifyFromHintTopic([clause]: Clause[]): SkillIdentity | undefined {
  const tokens = dropIntroduction(clause?.tokens ?? []);
  const skill = takeNounPhrase(tokens).map(findTokenSkill).findLast(Boolean);
  if (!skill) return undefined;
  const phrase = parseTaughtTopic(tokens, skill);
  return phrase ? createPhraseIdentity(phrase, clause) : createIdentity(skill.name);
}

function identifyFromItemName(itemName: string, clauses: Clause[]): SkillIdentity {
  const tokens = tokenizeText(itemName.replace(/[.!]+$/, ""));
  const [firstToken] = tokens;
  const skill = firstToken && tokens.length === 1 ? findTokenSkill(firstToken) : undefined;
  if (firstToken && skill?.name.startsWith(firstToken.text)) {
    const hintIdentity = identifyFromHint(clauses, {
      skill,
      noun: skill.name.replace(/ \S+$/, ""),
    });
    return hintIdentity?.name.includes(skill.name) ? hintIdentity : createIdentity(skill.name);
  }
  const phrase = parseSkillPhrase(tokens);
  return phrase
    ? { ...createPhraseIdentity(phrase), title: itemName }
    : { name: `“${itemName}”`, title: itemName, opening: itemName };
}

function identifyFromHintOrPhoto(clauses: Clause[], recognition: Recognition): SkillIdentity {
  const [topic] = listPhotoTopics(recognition);
  const identity = identifyFromHint(clauses, topic) ?? identifyFromHintTopic(clauses);
  if (identity) return identity;

  const mentionedSkills = clauses.flatMap(({ tokens }) => tokens.map(findTokenSkill));
  const skill = topic?.skill ?? mentionedSkills.find(Boolean);
  if (skill) return createIdentity(skill.name);

  const { error } = recognition;
  if (error?.reason === "prohibited") throw error;
  const unlisted = findUnlistedName(clauses);
  if (unlisted) return createIdentity(joinStandardText(unlisted.tokens), unlisted.clause);
  throw error?.statusCode === 503 ? error : new DraftError("noSkill");
}

/** Trusts `itemName` first, then the hint, then the photo. Throws when none suggests a skill. */
export function identifySkill(
  itemName: string,
  clauses: Clause[],
  recognition: Recognition,
): SkillIdentity {
  return itemName
    ? identifyFromItemName(itemName, clauses)
    : identifyFromHintOrPhoto(clauses, recognition);
}
