/** docs/prohibited-words.md describes each role. */
const ROLES = [
  "prohibited",
  "suspect",
  "ambiguous",
  "context",
  "modifier",
  "offer",
  "mention",
  "negation",
  "conjunction",
  "harmless",
  "allowed",
] as const;

export type Role = (typeof ROLES)[number];

interface Section {
  role: Role;
  topics: string[];
}

export interface WordListEntry extends Section {
  term: string;
}

const DEFAULT_TOPIC = "other";
const HEADER_PATTERN = /^\[\s*(?<roleName>\w+)\s*(?::(?<topicList>.*\w.*))?\]$/;

function splitCommaList(list: string): string[] {
  return list
    .split(",")
    .map((item) => item.trim())
    .filter((item) => item !== "");
}

function parseHeader(header: string, location: string): Section {
  const { roleName, topicList = DEFAULT_TOPIC } = HEADER_PATTERN.exec(header)?.groups ?? {};
  const role = ROLES.find((knownRole) => knownRole === roleName);
  if (!role) {
    throw new Error(
      `Invalid section header at ${location}: expected [role] or [role: topic] with one of the roles ${ROLES.join(", ")}, received "${header}"`,
    );
  }
  return { role, topics: splitCommaList(topicList) };
}

/** Parses `source`, the content of `filePath`. Terms before the first header are prohibited. */
export function parseWordList(source: string, filePath: string): WordListEntry[] {
  const entries: WordListEntry[] = [];
  let section: Section = { role: "prohibited", topics: [DEFAULT_TOPIC] };
  for (const [lineIndex, rawLine] of source.split("\n").entries()) {
    const line = rawLine.replace(/#.*/, "").trim().toLowerCase();
    if (line.startsWith("[")) {
      section = parseHeader(line, `${filePath}:${lineIndex + 1}`);
    } else {
      for (const term of splitCommaList(line)) entries.push({ ...section, term });
    }
  }
  return entries;
}

/** Returns whether `role` names goods, as opposed to the words around them. */
export function isRejectableRole(role?: Role): boolean {
  return role === "prohibited" || role === "suspect" || role === "ambiguous";
}
