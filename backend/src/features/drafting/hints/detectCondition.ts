import type { Condition } from "@overfence/contract";
import { WORDS_BY_CLASS } from "./vocabulary";

function compilePhrases(...phrases: string[]): RegExp {
  return new RegExp(`\\b(?:${phrases.join("|")})\\b`, "g");
}

const MAJOR_FLAW = `(?:${WORDS_BY_CLASS.majorFlaw.join("|")}|missing)`;
const MINOR_FLAW = `(?:${WORDS_BY_CLASS.minorFlaw.join("|")})`;
const FLAW = `(?:${MAJOR_FLAW}|${MINOR_FLAW})`;
const NEGATION = "(?:no|not|never|nothing|none|without|zero|free of|free from|\\w+n't|isnt|doesnt)";
const NEGATION_FILLER =
  "(?: (?:a|any|is|are|been|in|very|so|quite|exactly|the|at all|major|visible|obvious|real|" +
  "signs? of|water|pieces?|parts?|pages?|cards?))*";
const USED = "(?:used|worn|ridden|played|read|opened)";
const PACKAGING = "(?:the |its |original )*(?:box|packaging|manual|instructions|tags?)";

/** Phrases that contain a condition word and are no evidence for it. */
const NEUTRAL_PATTERN = compilePhrases(
  `${NEGATION}${NEGATION_FILLER} ${FLAW}(?:(?:, ${FLAW})*,? (?:or|nor) ${FLAW}|(?: and |/)${FLAW})*`,
  `${NEGATION}${NEGATION_FILLER} (?:(?:brand |like |as )?new|mint|perfect|unused|sealed)`,
  `${FLAW} (?:free|resistant|proof)`,
  `(?:bought|was|when|from) (?:it |them )?(?:brand |as )?new`,
  `missing ${PACKAGING}|${PACKAGING} (?:is |are )?${FLAW}`,
  "(?:drainage|\\d+) holes?|hole punch|stained glass|ripped jeans|m\\d chip|mark (?:\\d|i+|iv)",
  "marks (?:and|&) spencer|sticky notes|(?:drum|hockey|walking|usb) sticks|baby rattles|(?:for|makes|cooks) (?:\\w+ )?chips",
  "loose (?:fit|leaf|covers?)|mint green|(?:to|evening|casual|formal) wear|(?:be|from) (?:worn|scratch)",
);
const LIGHT_USE_PATTERN = compilePhrases(
  `(?:barely|hardly|rarely|seldom)(?: ever| been)? ${USED}`,
  `${USED} (?:it |them )?(?:only |just )?(?:once|twice|(?:a few|a couple of|a handful of|[1-5]|two|three) times?)`,
  "(?:like|as|nearly|almost|practically|virtually|basically|looks?) (?:brand )?new",
  "(?:excellent|perfect|mint|top) (?:condition|shape)|immaculate|pristine|flawless",
  "(?<=^|[,.;] )(?:mint|excellent)(?=$|[,.;!])",
);
const UNUSED_PATTERN = compilePhrases(
  `never (?:been )?${USED}(?! (?:out|in|on|for|with|much))|unused|unworn|unopened|sealed|bnib|bnwt|nwt`,
  // "New" alone counts, and "new strings" does not.
  "(?<=^|[,.;(] ?|- |(?:it'?s|it is|they're|still) )(?:brand ?)?new(?=$| ?[,.;!)-]| (?:in|with|and|but|condition)\\b)",
);
const SLIGHT_FLAW_PATTERN = compilePhrases(
  "(?:small|tiny|minor|slight|light|faint|little) (?:\\w+ )?(?:chip|dent|stain|rust)s?",
);
const FAIR_PATTERN = compilePhrases(
  MAJOR_FLAW,
  `(?:heavy|heavily|badly|deep|very|quite|well|lots of) (?:${MINOR_FLAW}|used|loved)|worn out`,
  "(?:not|never|no longer|stopped|\\w+n't|doesnt|dont|wont) (?:always |fully )?" +
    "(?:work|turn|switch|power|start|charg|hold|clos|open|spin|heat|boot)\\w*",
  "needs? (?:a |an |some |a bit of )?(?:repair|fix|mend|work|attention|tlc|new|replac|restor|reupholster)\\w*",
  `${NEGATION}${NEGATION_FILLER} (?:good|great|best) (?:condition|shape)`,
  "(?:fair|poor|bad|rough) (?:condition|shape)|(?<=^|, )fair(?=$|[,.])",
  "for (?:parts|spares)|spares or repairs?|seen better days|flat (?:tyre|tire)s?",
  "(?:is|battery) dead|dead (?:battery|pixels?)",
);
const GOOD_PATTERN = compilePhrases(
  "(?:good|great|decent|nice|working|lovely) (?:used |clean )?(?:condition|shape|order|nick)|vgc",
  "(?:works?|working|runs|rides|plays) (?:fine|well|great|perfectly)|fully working",
  "(?:lightly|gently) used|(?<=^|, )(?:very )?good(?=$|[,.])",
);

/** In order: each rule removes its matches, so that "barely worn" is not also the flaw "worn". */
const EVIDENCE_RULES: [RegExp, Condition][] = [
  [NEUTRAL_PATTERN, "n/a"],
  [LIGHT_USE_PATTERN, "like_new"],
  [UNUSED_PATTERN, "new"],
  [SLIGHT_FLAW_PATTERN, "good"],
  [FAIR_PATTERN, "fair"],
  [compilePhrases(MINOR_FLAW), "good"],
];
const CONDITIONS_WORST_FIRST: Condition[] = ["fair", "good", "like_new", "new"];

/** Returns the worst condition for which `text` has evidence, or "n/a" without any. */
export function detectCondition(text: string): Condition {
  let remainingText = text
    .toLowerCase()
    .replaceAll("’", "'")
    .replace(/(?<=\w)-(?=\w)/g, " ")
    .replace(/\bnever (?:been )?worn\b/g, "never used");
  const evidence = new Set<Condition>();
  for (const [pattern, condition] of EVIDENCE_RULES) {
    if (remainingText.match(pattern)) evidence.add(condition);
    remainingText = remainingText.replace(pattern, "…");
  }
  // "Works well" is also true of a new item, so it decides only without other evidence.
  const defaultCondition = remainingText.match(GOOD_PATTERN) ? "good" : "n/a";
  return CONDITIONS_WORST_FIRST.find((condition) => evidence.has(condition)) ?? defaultCondition;
}
