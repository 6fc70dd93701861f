import type { GeneratedDraft } from "@overfence/contract";
import type { UserText } from "../draftGenerator";
import { parseClauses, type Clause } from "../hints/clauses";
import { detectCondition } from "../hints/detectCondition";
import { findUnlistedName } from "../hints/findUnlistedName";
import { hasClass, joinStandardText } from "../hints/tokens";
import type { Recognition } from "../recognition/recognizePhoto";
import { formatAlternatives } from "../text/formatAlternatives";
import { addArticle } from "../text/grammar";
import { identifyItem, type ItemIdentity } from "./identifyItem";
import { writeItemText } from "./writeItemText";

function listAlternatives(
  identity: ItemIdentity,
  clauses: Clause[],
  recognition: Recognition,
): string[] {
  const names = recognition.items.map(({ name }) => name);
  // An unknown word that starts the hint may be the item's name, so one tap makes it the title.
  const unlisted = findUnlistedName(clauses);
  if (unlisted && !identity.clause && !identity.isVerbatim) {
    names.unshift(joinStandardText(unlisted.tokens));
  }
  return formatAlternatives(names, [identity.noun, identity.item?.name]);
}

function formatSubject({ name, noun, item, isVerbatim }: ItemIdentity): string {
  // A name that was not parsed has no known article, so it is quoted instead.
  const isParsed = item && !(isVerbatim && noun === name);
  return isParsed ? addArticle(noun, item.isPair) : `“${noun}”`;
}

/** "New" counts before the item's own name, as in "new kettle", and not in "new strings". */
function isNamedAsNew({ name }: ItemIdentity): boolean {
  const firstToken = parseClauses(name)[0]?.tokens[0];
  return firstToken?.text === "new" || firstToken?.text === "brand new";
}

export function draftItem({ itemName, hint }: UserText, recognition: Recognition): GeneratedDraft {
  const clauses = parseClauses(hint);
  const tokens = [...parseClauses(itemName), ...clauses].flatMap((clause) => clause.tokens);
  const brandCategory = tokens.find((token) => token.brandCategory)?.brandCategory;
  const identity = identifyItem(itemName, clauses, { recognition, brandCategory });

  const isHandmade = tokens.some((token) => hasClass(token, "craft"));
  const category =
    identity.item?.category ?? brandCategory ?? recognition.items[0]?.category ?? "other";
  const conditionTexts = [itemName, hint, isNamedAsNew(identity) ? "new" : ""];
  return {
    ...writeItemText(identity, clauses),
    category: isHandmade ? "handmade" : category,
    condition: detectCondition(conditionTexts.filter(Boolean).join(", ")),
    subject: formatSubject(identity),
    alternatives: listAlternatives(identity, clauses, recognition),
  };
}
