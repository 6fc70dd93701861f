import type { GeneratedDraft } from "@overfence/contract";
import type { UserText } from "../draftGenerator";
import { joinClauses, parseClauses } from "../hints/clauses";
import { dropIntroduction, takeNounPhrase } from "../hints/tokens";
import type { Recognition } from "../recognition/recognizePhoto";
import { formatAlternatives } from "../text/formatAlternatives";
import { formatDescription, formatTitle } from "../text/formatListing";
import { identifySkill, listPhotoTopics } from "./identifySkill";

/** Whether the user named a service such as "guitar lessons", whatever type the form has. */
export function namesSkill({ itemName, hint }: UserText): boolean {
  const tokens = dropIntroduction(parseClauses(itemName || hint)[0]?.tokens ?? []);
  const lastToken = takeNounPhrase(tokens).at(-1);
  // A single word, such as "upholstery" or "wiring", may describe an item instead.
  return lastToken?.skill !== undefined && lastToken.text.includes(" ");
}

export function draftSkill({ itemName, hint }: UserText, recognition: Recognition): GeneratedDraft {
  const clauses = parseClauses(hint);
  const identity = identifySkill(itemName, clauses, recognition);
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
