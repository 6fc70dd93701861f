import { MAX_ALTERNATIVE_COUNT, type Category } from "@overfence/contract";
import pluralize from "pluralize";
import type { ItemEntry } from "../catalog/catalog";
import { DraftError } from "../draftError";
import type { Clause } from "../hints/clauses";
import { findNamingClause } from "../hints/findNamingClause";
import { findUnlistedName } from "../hints/findUnlistedName";
import { parseItemPhrase, type ItemPhrase } from "../hints/itemPhrase";
import { tokenizeText, type Token } from "../hints/lexicon";
import { isItemToken, joinStandardText } from "../hints/tokens";
import type { Recognition } from "../recognition/recognizePhoto";

/** What a draft is about, and the words that said so. */
export interface ItemIdentity {
  /** With the user's modifiers: "old Trek bike". */
  name: string;
  /** Without them: "bike". */
  noun: string;
  /** Absent for a name outside the catalog. */
  item?: ItemEntry;
  /** Whether `name` is the whole title, as the user typed it. */
  isVerbatim?: boolean;
  /** The clause of the hint that starts with the name. */
  clause?: Clause;
  /** The remainder of that clause. */
  restTokens?: Token[];
}

interface Evidence {
  recognition: Recognition;
  /** The category of a brand that the user mentioned. */
  brandCategory: Category | undefined;
}

/** Chooses among the meanings of a word such as "keyboard": by brand, or else by the photo. */
function chooseItem(
  items: ItemEntry[],
  { recognition, brandCategory }: Evidence,
): ItemEntry | undefined {
  return (
    items.find(({ category }) => category === brandCategory) ??
    recognition.items.find((item) => items.includes(item)) ??
    items[0]
  );
}

function identifyPhrase({ nameTokens, head }: ItemPhrase, evidence: Evidence): ItemIdentity {
  const nounTokens = nameTokens.filter((token) => token === head || token.isPart);
  const isCompound = nameTokens[nameTokens.indexOf(head) + 1]?.isPart || !nameTokens.includes(head);
  return {
    name: joinStandardText(nameTokens),
    noun: isCompound ? joinStandardText(nounTokens) : head.text,
    item: chooseItem(head.items, evidence),
  };
}

function identifyFromItemName(itemName: string, evidence: Evidence): ItemIdentity {
  const tokens = tokenizeText(itemName.replace(/[,;!?()].*/, ""));
  const phrase = parseItemPhrase(tokens);
  if (phrase?.head.typedText === itemName) return identifyPhrase(phrase, evidence);
  if (phrase) return { ...identifyPhrase(phrase, evidence), name: itemName, isVerbatim: true };

  const mention = tokenizeText(itemName.replace(/[,;!?()/]/g, " ")).find(isItemToken);
  const item = chooseItem(mention?.items ?? [], evidence);
  return { name: itemName, noun: itemName, item, isVerbatim: true };
}

function identifyFromHint(clauses: Clause[], evidence: Evidence): ItemIdentity | undefined {
  const naming = findNamingClause(clauses, evidence.recognition);
  if (naming) {
    const { clause, phrase } = naming;
    return { ...identifyPhrase(phrase, evidence), clause, restTokens: phrase.restTokens };
  }

  // "My kids outgrew this scooter" names the item in mid-sentence.
  const mention = clauses
    .flatMap(({ tokens }) => tokens)
    .find(
      (token, index, tokens) =>
        isItemToken(token) && /^(?:this|these)$/.test(tokens[index - 1]?.text ?? ""),
    );
  if (mention)
    return identifyPhrase({ nameTokens: [mention], head: mention, restTokens: [] }, evidence);

  // An unknown word may be a breed or a make of gun, so it never overrides `prohibited`.
  const { error } = evidence.recognition;
  const unlisted = findUnlistedName(clauses);
  if (!unlisted || error?.reason === "prohibited") return undefined;
  const name = joinStandardText(unlisted.tokens);
  return unlisted.isCertain || error ? { name, noun: name, clause: unlisted.clause } : undefined;
}

function identifyFromPhoto(clauses: Clause[], evidence: Evidence): ItemIdentity {
  const { items, error } = evidence.recognition;
  const item = chooseItem(items.slice(0, 1 + MAX_ALTERNATIVE_COUNT), evidence);
  if (!item) throw error ?? new DraftError("noItem");
  const isSet = clauses.some(({ tokens }) => /^set of \d+$/i.test(joinStandardText(tokens)));
  const name = isSet ? pluralize.plural(item.name) : item.name;
  return { name, noun: name, item };
}

/** Trusts `itemName` first, then the hint, then the photo. Throws when none names an item. */
export function identifyItem(
  itemName: string,
  clauses: Clause[],
  evidence: Evidence,
): ItemIdentity {
  const hintIdentity = identifyFromHint(clauses, evidence);
  if (!itemName) return hintIdentity ?? identifyFromPhoto(clauses, evidence);

  const identity = identifyFromItemName(itemName, evidence);
  const isRepeatedByHint = !identity.isVerbatim && hintIdentity?.noun === identity.noun;
  return isRepeatedByHint ? hintIdentity : identity;
}
