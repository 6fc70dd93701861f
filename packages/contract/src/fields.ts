import { array, boolean, mixed, number, object, setLocale, string } from "yup";
import type { InferType, NumberSchema, Schema, StringSchema } from "yup";

// yup's default message quotes the whole rejected value. A schema reads the locale when it is
// created, so this call is in the module that the other schemas import.
setLocale({ mixed: { notType: "${path} must be of type ${type}." } });

interface TextLimits {
  label: string;
  minLength?: number;
  maxLength: number;
  multiline?: boolean;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Counts code points, so that a single-code-point emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Converts the digits of East Asian, Arabic and Persian keyboards to ASCII. */
export function normalizeDigits(text: string): string {
  // NFKC covers the full-width digits. In the other two ranges, a digit's value is its low four bits.
  return text
    .normalize("NFKC")
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

// Control characters other than whitespace, lone surrogates, zero-width spaces, and bidirectional
// overrides and isolates, which can disguise text.
const UNPRINTABLE_PATTERN = /(?!\s)\p{Cc}|[\p{Cs}\u200B\u202A-\u202E\u2066-\u2069]/gu;
// Joiners and variation selectors belong to words and emoji, but are invisible by themselves.
const BLANK_TEXT_PATTERN = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

function normalizeText(text: string, multiline: boolean): string {
  const printableText = text.replace(UNPRINTABLE_PATTERN, "").normalize("NFC").trim();
  if (BLANK_TEXT_PATTERN.test(printableText)) return "";
  return multiline ? printableText.replace(/\r\n?/g, "\n") : printableText.replace(/\s+/g, " ");
}

/** Creates an optional schema for text that a user types. Lengths apply after normalization. */
export function createTextSchema(limits: TextLimits): StringSchema {
  const { label, minLength = 0, maxLength, multiline = false } = limits;
  const tooShortMessage =
    minLength === 1
      ? `${label} can't be empty.`
      : `${label} needs at least ${minLength} characters.`;
  const tooLongMessage = `${label} can have at most ${maxLength.toLocaleString("en")} characters.`;

  return string()
    .label(label)
    .typeError(`${label} must be text.`)
    .transform((value: unknown) =>
      typeof value === "string" ? normalizeText(value, multiline) : value,
    )
    .test(
      "minLength",
      tooShortMessage,
      (text) => typeof text !== "string" || countCharacters(text) >= minLength,
    )
    .test("maxLength", tooLongMessage, (text) => countCharacters(text ?? "") <= maxLength);
}

/** Creates an optional schema that accepts `values` and returns their union type. */
export function createEnumSchema<Value extends string>(
  values: readonly Value[],
): StringSchema<Value | undefined> {
  return string()
    .transform((value: unknown) => (value === "" ? undefined : value))
    .oneOf(values);
}

export function createRangeSchema(minimum: number, maximum: number, message: string): NumberSchema {
  return number().typeError(message).min(minimum, message).max(maximum, message);
}

/** Creates a schema for an object with arbitrary keys, which validation and serialization keep. */
export function createOpenObjectSchema<Value extends object>(): Schema<Value> {
  return mixed((value): value is Value => typeof value === "object")
    .required()
    .meta({ jsonSchema: { type: "object", additionalProperties: true } });
}

export function createPageSchema<Item>(itemSchema: Schema<Item>): Schema<Page<Item>> {
  return object({ items: array(itemSchema).defined(), nextCursor: string().nullable().defined() });
}

export const idSchema = string().max(64).required();
export const clientIdSchema = string().min(1).max(100);
export const timestampSchema = string().required();
export const pageQuerySchema = object({ cursor: string().max(200) });
export const okSchema = object({ ok: boolean().required() });
export const errorResponseSchema = object({
  code: string().required(),
  message: string().required(),
  /** The request field that `message` concerns, when there is one. */
  field: string(),
});

export type ErrorResponse = InferType<typeof errorResponseSchema>;
