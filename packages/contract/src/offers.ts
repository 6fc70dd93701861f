import { array, number, object, string, type InferType } from "yup";
import {
  createEnumSchema,
  createRangeSchema,
  createTextSchema,
  idSchema,
  normalizeDigits,
  timestampSchema,
} from "./fields";
import { listingSummarySchema } from "./listings";

export const OFFER_NOTE_MAX_LENGTH = 500;
const MAX_CASH_AMOUNT = 5000;
const MAX_LISTINGS_PER_SIDE = 20;
const CASH_MESSAGE = "Cash must be a whole amount up to 5,000.";

const CASH_PAYERS = ["none", "proposer", "responder"] as const;
export type CashPayer = (typeof CASH_PAYERS)[number];

/** Parses whole units with optional thousands separators. Returns NaN for "12.50" and "12,50". */
export function parseCashAmount(text: string): number {
  const amountText = normalizeDigits(text)
    .replace(/^\s*\p{Sc}|\p{Sc}\s*$/gu, "")
    .trim();
  const isWholeAmount = /^(\d*|[1-9]\d{0,2}([, ]\d{3})+)$/.test(amountText);
  return isWholeAmount ? Number(amountText.replace(/\D/g, "")) : NaN;
}

const offerListingIdsSchema = array(idSchema)
  .max(MAX_LISTINGS_PER_SIDE, `Choose at most ${MAX_LISTINGS_PER_SIDE} listings on each side.`)
  .default([]);

/** `give` and `get` are the author's. `findOfferViolation` checks the rules between fields. */
export const offerTermsSchema = object({
  giveListingIds: offerListingIdsSchema,
  getListingIds: offerListingIdsSchema,
  cashAmount: createRangeSchema(0, MAX_CASH_AMOUNT, CASH_MESSAGE)
    .transform((value: unknown, input: unknown) =>
      typeof input === "string" ? parseCashAmount(input) : value,
    )
    .integer(CASH_MESSAGE)
    .default(0),
  cashPayer: createEnumSchema(CASH_PAYERS).default("none"),
  note: createTextSchema({
    label: "Note",
    maxLength: OFFER_NOTE_MAX_LENGTH,
    multiline: true,
  }).nullable(),
});

export const offerSchema = object({
  id: idSchema,
  tradeId: idSchema,
  authorId: idSchema,
  giveListingIds: array(idSchema).required(),
  getListingIds: array(idSchema).required(),
  /** The listings of both sides, each with the title that it had when the offer was made. */
  listings: array(listingSummarySchema).required(),
  cashAmount: number().required(),
  cashPayer: createEnumSchema(CASH_PAYERS).required(),
  note: string().nullable().defined(),
  createdAt: timestampSchema,
});

export type OfferTerms = InferType<typeof offerTermsSchema>;
export type Offer = InferType<typeof offerSchema>;
