import type { GeneratedDraft } from "@overfence/contract";
import pluralize from "pluralize";
import { findSkillByTopic, getRootItem } from "../catalog/catalog";
import { DraftError } from "../draftError";
import type { UserText } from "../draftGenerator";
import { joinClauses, parseClauses, type Clause } from "../hints/clauses";
import { findUnlistedName } from "../hints/findUnlistedName";
import { tokenizeText } from "../hints/lexicon";
import { dropIntroduction, joinStandardText, takeNounPhrase } from "../hints/tokens";
import type { Recognition } from "../recognition/recognizePhoto";
import { formatAlternatives } from "../text/formatAlternatives";
import { formatDescription, formatTitle } from "../text/formatListing";
import {
  findTokenSkill,
  parseSkillPhrase,
  parseSkillStatement,
  type SkillTopic,
} from "./skillPhrase";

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
  return { name, title: name, opening: `I offer ${name}`, clause };
}

function listPhotoTopics({ items, rejectedName }: Recognition): SkillTopic[] {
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
    if (phrase) return { ...phrase, opening: `I offer ${phrase.offer}`, clause };
    const name = parseSkillStatement(clause.tokens);
    if (name) return { name, title: name };
  }
  return undefined;
}

/** Reads a first clause that is only a topic: "Spanish", "qualified plumber". */
function identifyFromHintTopic([clause]: Clause[]): SkillIdentity | undefined {
  const tokens = dropIntroduction(clause?.tokens ?? []);
  const skill = takeNounPhrase(tokens).map(findTokenSkill).find(Boolean);
  if (!skill) return undefined;
  const isRepeatedByName = skill.name.includes(joinStandardText(tokens));
  return createIdentity(skill.name, isRepeatedByName ? clause : undefined);
}

function identifyFromItemName(itemName: string, clauses: Clause[]): SkillIdentity {
  const tokens = tokenizeText(itemName);
  const [firstToken] = tokens;
  const skill = firstToken && tokens.length === 1 ? findTokenSkill(firstToken) : undefined;
  if (firstToken && skill?.name.startsWith(firstToken.text)) {
    const hintIdentity = identifyFromHint(clauses, {
      skill,
      noun: skill.name.replace(/ \S+$/, ""),
    });
    return hintIdentity?.name.includes(skill.name) ? hintIdentity : createIdentity(skill.name);
  }
  const phrase = parseSkillPhrase(tokens, undefined);
  return phrase
    ? { name: phrase.name, title: itemName, opening: `I offer ${phrase.offer}` }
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

/** Whether the user named a service such as "guitar lessons", whatever type the form has. */
export function namesSkill({ itemName, hint }: UserText): boolean {
  const tokens = dropIntroduction(parseClauses(itemName || hint)[0]?.tokens ?? []);
  const lastToken = takeNounPhrase(tokens).at(-1);
  // A single word, such as "upholstery" or "wiring", may describe an item instead.
  return lastToken?.skill !== undefined && lastToken.text.includes(" ");
}

export function draftSkill({ itemName, hint }: UserText, recognition: Recognition): GeneratedDraft {
  const clauses = parseClauses(hint);
  const identity = itemName
    ? identifyFromItemName(itemName, clauses)
    : identifyFromHintOrPhoto(clauses, recognition);
  const remarks = clauses.filter((clause) => clause !== identity.clause);
  const photoSkillNames = listPhotoTopics(recognition).flatMap(({ skill }) => skill?.name ?? []);
  return {
    title: formatTitle(identity.title),
    description: formatDescription([identity.opening, ...joinClauses(remarks)]),
    category: "skills",
    condition: "n/a",
    subject: identity.name,
    alternatives: formatAlternatives(photoSkillNames, [identity.name]),
  };
}
