import pluralize from "pluralize";
import { tokenizeText, type Token } from "../hints/lexicon";
import {
  dropIntroduction,
  joinStandardText,
  joinTypedText,
  takeNounPhrase,
  takeUntil,
} from "../hints/tokens";
import { findTokenSkill, TEACHING_SUFFIX_PATTERN } from "./skillPhrase";

const OFFER_PATTERN =
  /^(?:i |we |i'm |i am )?(?:can|will|i'll|happy to|able to|offering to)\b|^i (?:\w+ your|build|make|design|walk|cut|cook|paint|take)\b/i;
const TEACHING_VERB_PATTERN =
  /\b(?:teach|teaching|tutor|coach|learn) (?:you )?(?:how )?(?:to )?(?:play |speak )?(.+)/i;
const REPAIR_VERB_PATTERN = /\b(?:fix|fixing|repair|repairing|mend|service) (?:your )?(.+)/i;
const HELP_VERB_PATTERN = /\bhelp (?:you |out )?with (?:your )?(.+)/i;

function findVerbObject(text: string, verbPattern: RegExp): Token[] {
  return dropIntroduction(tokenizeText(verbPattern.exec(text)?.[1] ?? ""));
}

function findLessonName(text: string): string | undefined {
  const object = findVerbObject(text, TEACHING_VERB_PATTERN);
  const topic = object.find(findTokenSkill);
  const skillName = (topic && findTokenSkill(topic)?.name) ?? "";
  if (topic && skillName.startsWith(topic.text) && TEACHING_SUFFIX_PATTERN.test(skillName)) {
    return skillName;
  }
  const subject = topic ? [topic] : takeUntil(object, (token) => token.wordClass !== undefined);
  return subject.length > 0 ? `${joinStandardText(subject)} lessons` : undefined;
}

function findRepairName(text: string): string | undefined {
  const object = takeNounPhrase(findVerbObject(text, REPAIR_VERB_PATTERN));
  const words = object.map((token) => pluralize.singular(token.text));
  const isSpecific = words.length > 0 && !object.at(-1)?.text.match(/things?$/);
  return isSpecific ? `${words.join(" ")} repairs` : undefined;
}

function findHelpName(text: string): string | undefined {
  const object = takeNounPhrase(findVerbObject(text, HELP_VERB_PATTERN));
  return object.length > 0 ? `help with ${joinStandardText(object)}` : undefined;
}

/** Names the service in a sentence such as "I can fix bikes" or "happy to walk your dog". */
export function parseSkillStatement(tokens: Token[]): string | undefined {
  const text = joinTypedText(tokens);
  const offeredSkill = OFFER_PATTERN.test(text)
    ? tokens.map(findTokenSkill).find(Boolean)
    : undefined;
  return findLessonName(text) ?? findRepairName(text) ?? findHelpName(text) ?? offeredSkill?.name;
}
