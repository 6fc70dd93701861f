import pluralize from "pluralize";

/** Splits a comma-separated list, which may span lines. */
export function splitList(list: string): string[] {
  return list.trim().split(/,\s*/);
}

const MASS_NOUNS = splitList(`
  aftershave, art, artwork, backgammon, bedding, bread, bunting, chess, chutney, clothing, cologne,
  compost, crockery, cutlery, Duplo, embroidery, equipment, fabric, firewood, flooring, food, fruit,
  furniture, gear, honey, ink, jam, jewellery, jewelry, Lego, linen, luggage, lumber, macramé,
  make-up, manure, marmalade, memorabilia,
  Monopoly, mulch, music, paint, percussion, perfume, Playmobil, polish,
  pottery, produce, RAM, rhubarb, Scrabble, shampoo, shelving, skincare, soap, sourdough,
  stained glass, stationery, storage, tackle, timber, topsoil, veg, vinyl, wallpaper, wool, yarn`);

const MASS_NOUN_PATTERN = new RegExp(`(?:(?:^| )(?:${MASS_NOUNS.join("|")})|ware|wear)$`, "i");
// The second pattern matches abbreviations such as MP3 and SSD, which are read letter by letter.
const VOWEL_SOUND_PATTERNS = [/^(?!uk|uni|us|ut|eu|one)[aeiou]/i, /^(?:[FHLMNRS][A-Z]|X)/];

export function isPluralNoun(noun: string): boolean {
  const head = noun.replace(/ of .*/, "");
  return head.endsWith("s") && !head.endsWith("lens") && pluralize.isPlural(head);
}

/** Returns "a sofa", "an oven", "a pair of boots", "books" or "cutlery". */
export function addArticle(noun: string, isPair = false): string {
  if (isPluralNoun(noun)) return isPair ? `a pair of ${noun}` : noun;
  if (MASS_NOUN_PATTERN.test(noun)) return noun;
  return VOWEL_SOUND_PATTERNS.some((pattern) => pattern.test(noun)) ? `an ${noun}` : `a ${noun}`;
}

/** Capitalizes the first letter, except in a word such as "iPhone" or "i5". */
export function capitalizeText(text: string): string {
  return text.replace(/^\p{Ll}(?![\p{Lu}\d])/u, (letter) => letter.toUpperCase());
}

export function formatSentence(text: string): string {
  const sentence = capitalizeText(text.replace(/(?<=^| )i(?=[ '’])/g, "I"));
  const isTerminated = /[.!?…。！？\p{Extended_Pictographic}]\p{Emoji_Component}*$/u.test(sentence);
  return isTerminated && !/\d$/.test(sentence) ? sentence : `${sentence}.`;
}
