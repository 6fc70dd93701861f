import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { getWordListPath, RESOURCES_DIRECTORY } from "../../paths";
import { HttpError } from "../../platform/httpError";
import { createDeobfuscator } from "./deobfuscator";
import { findRejectedTerm } from "./rules";
import { segmentTerms } from "./terms";
import { tokenizeWords } from "./tokens";
import { createVocabulary } from "./vocabulary";
import { parseWordList } from "./wordList";

export interface ContentFilter {
  /** Returns the first prohibited word or phrase in `text`, as it was typed. */
  findProhibitedTerm(text: string): string | undefined;
}

const BUNDLED_LIST_DIRECTORY = path.join(RESOURCES_DIRECTORY, "prohibited-words");

function listWordListPaths(dataDirectory: string): string[] {
  const bundledPaths = readdirSync(BUNDLED_LIST_DIRECTORY)
    .sort()
    .map((fileName) => path.join(BUNDLED_LIST_DIRECTORY, fileName));
  const operatorPath = getWordListPath(dataDirectory);
  return existsSync(operatorPath) ? [...bundledPaths, operatorPath] : bundledPaths;
}

/** Loads the bundled lists, and the operator's additions from `dataDirectory`. */
export function loadContentFilter(dataDirectory: string): ContentFilter {
  const entries = listWordListPaths(dataDirectory).flatMap((filePath) =>
    parseWordList(readFileSync(filePath, "utf8"), filePath),
  );
  const vocabulary = createVocabulary(entries);
  const deobfuscateTokens = createDeobfuscator(vocabulary);
  return {
    findProhibitedTerm(text) {
      const tokens = deobfuscateTokens(tokenizeWords(text));
      const term = findRejectedTerm(segmentTerms(vocabulary, tokens));
      return term && text.slice(term.startIndex, term.endIndex);
    },
  };
}

/** Throws a 422 that names the first prohibited term in `textsByField`, and its field. */
export function assertContentAllowed(
  contentFilter: ContentFilter,
  textsByField: Record<string, string | null | undefined>,
): void {
  for (const [field, text] of Object.entries(textsByField)) {
    const term = text && contentFilter.findProhibitedTerm(text);
    if (term) {
      throw new HttpError(
        422,
        "prohibited",
        `“${term}” isn't allowed. Weapons, drugs and live animals can't be traded here.`,
        field,
      );
    }
  }
}
