import { countCharacters, listingFields, TITLE_MAX_LENGTH } from "@overfence/contract";
import { capitalizeText, formatSentence } from "./grammar";

export interface ListingText {
  title: string;
  description: string;
}

function truncateAtWord(text: string): string {
  if (countCharacters(text) <= TITLE_MAX_LENGTH) return text;
  const truncatedText = Array.from(text).slice(0, TITLE_MAX_LENGTH).join("");
  return truncatedText.replace(/,? \S*$/, "");
}

/** Returns a title within the contract's limits, with as many of `details` as fit. */
export function formatTitle(name: string, details: string[] = []): string {
  let title = truncateAtWord(capitalizeText(name));
  for (const detail of details) {
    const longerTitle = `${title}, ${detail}`;
    if (countCharacters(longerTitle) <= TITLE_MAX_LENGTH) title = longerTitle;
  }
  // A name such as "TV" is below the minimum length.
  return listingFields.title.isValidSync(title) ? title : `${title} to swap`;
}

export function formatDescription(sentences: (string | undefined)[]): string {
  return sentences.flatMap((sentence) => (sentence ? formatSentence(sentence) : [])).join(" ");
}
