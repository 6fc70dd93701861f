import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { RESOURCES_DIRECTORY } from "../../paths";
import { HttpError } from "../../platform/httpError";

export interface ContentFilter {
  /** Returns the first prohibited word or phrase in `text`, as it was typed. */
  findProhibitedTerm(text: string): string | undefined;
}

/** Loads the bundled list, and the operator's additions from `dataDirectory`. */
export function loadContentFilter(dataDirectory: string): ContentFilter {
  const terms = [RESOURCES_DIRECTORY, dataDirectory]
    .map((directory) => path.join(directory, "prohibited-words.txt"))
    .filter((filePath) => existsSync(filePath))
    .flatMap((filePath) => readFileSync(filePath, "utf8").trim().split(/\s+/));
  return {
    findProhibitedTerm: (text) =>
      text.split(/\W+/).find((word) => terms.includes(word.toLowerCase())),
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
