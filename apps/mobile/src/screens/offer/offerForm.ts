import {
  getOppositeRole,
  offerTermsSchema,
  parseCashAmount,
  type ListingSummary,
  type OfferTerms,
  type TradeRole,
} from "@overfence/contract";
import { object, type AnyObjectSchema } from "yup";
import type { ViewerTerms } from "../../format/trades";

export interface OfferValues {
  giveListings: ListingSummary[];
  getListings: ListingSummary[];
  cashText: string;
  cashPayer: "viewer" | "counterpart";
  note: string;
}

/** Covers the typed fields. The server checks the rules between fields. */
export const offerFormSchema: AnyObjectSchema = object({
  cashText: offerTermsSchema.fields.cashAmount,
  note: offerTermsSchema.fields.note,
});

export function createOfferValues({
  giveListings = [],
  getListings = [],
  cashAmount,
  viewerPays,
}: Partial<ViewerTerms>): OfferValues {
  return {
    giveListings: giveListings.filter(({ status }) => status === "active"),
    getListings: getListings.filter(({ status }) => status === "active"),
    cashText: cashAmount ? String(cashAmount) : "",
    cashPayer: cashAmount && !viewerPays ? "counterpart" : "viewer",
    note: "",
  };
}

export function convertToViewerTerms({
  giveListings,
  getListings,
  cashText,
  cashPayer,
}: OfferValues): ViewerTerms {
  return {
    giveListings,
    getListings,
    cashAmount: parseCashAmount(cashText),
    viewerPays: cashPayer === "viewer",
  };
}

export function convertToOfferTerms(values: OfferValues, viewerRole: TradeRole): OfferTerms {
  return {
    giveListingIds: values.giveListings.map(({ id }) => id),
    getListingIds: values.getListings.map(({ id }) => id),
    cashAmount: parseCashAmount(values.cashText),
    cashPayer: values.cashPayer === "viewer" ? viewerRole : getOppositeRole(viewerRole),
    note: values.note,
  };
}
