import { array, boolean, number, object, string, type InferType } from "yup";
import { publicUserSchema } from "./accounts";
import { defineEndpoint } from "./endpoint";
import {
  clientIdSchema,
  createEnumSchema,
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from "./fields";
import { meetupSchema } from "./meetups";
import { offerSchema, offerTermsSchema } from "./offers";

const TRADE_STATES = [
  "proposed",
  "countered",
  "accepted",
  "completed",
  "declined",
  "cancelled",
  "expired",
] as const;
const TRADE_TABS = ["active", "completed", "closed"] as const;

export type TradeState = (typeof TRADE_STATES)[number];
export type TradeTab = (typeof TRADE_TABS)[number];

const tradeSchema = object({
  id: idSchema,
  proposerId: idSchema,
  responderId: idSchema,
  state: createEnumSchema(TRADE_STATES).required(),
  currentOfferId: idSchema,
  completedBy: array(idSchema).required(),
  threadId: idSchema,
  offer: offerSchema,
  counterpart: publicUserSchema,
  counterpartDeleted: boolean().required(),
  meetup: meetupSchema.nullable().defined(),
  unreadCount: number().required(),
  canMessage: boolean().required(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const tradeProposalSchema = offerTermsSchema.shape({
  responderId: idSchema,
  clientId: clientIdSchema,
});
const offerReferenceSchema = object({ offerId: string().max(64).required() });

export type Trade = InferType<typeof tradeSchema>;
export type TradeProposal = InferType<typeof tradeProposalSchema>;

export const proposeTradeEndpoint = defineEndpoint({
  method: "POST",
  url: "/trades",
  summary: "Propose a trade; a repeated clientId returns the first one",
  access: "authenticated",
  bodySchema: tradeProposalSchema,
  responseSchema: tradeSchema,
});

export const listTradesEndpoint = defineEndpoint({
  method: "GET",
  url: "/trades",
  summary: "List the caller's trades in one tab, or all of them, by latest activity",
  access: "authenticated",
  querySchema: pageQuerySchema.shape({ tab: createEnumSchema(TRADE_TABS) }),
  responseSchema: createPageSchema(tradeSchema),
});

export const getTradeEndpoint = defineEndpoint({
  method: "GET",
  url: "/trades/:id",
  summary: "Get one of the caller's trades",
  access: "authenticated",
  responseSchema: tradeSchema,
});

export const acceptOfferEndpoint = defineEndpoint({
  method: "POST",
  url: "/trades/:id/accept",
  summary: "Accept the current offer; 409 when offerId is stale",
  access: "authenticated",
  bodySchema: offerReferenceSchema,
  responseSchema: tradeSchema,
});

export const declineOfferEndpoint = defineEndpoint({
  method: "POST",
  url: "/trades/:id/decline",
  summary: "Decline the current offer; 409 when offerId is stale",
  access: "authenticated",
  bodySchema: offerReferenceSchema,
  responseSchema: tradeSchema,
});

export const counterOfferEndpoint = defineEndpoint({
  method: "POST",
  url: "/trades/:id/counter",
  summary: "Replace the current offer; give and get are the caller's",
  access: "authenticated",
  bodySchema: offerTermsSchema.concat(offerReferenceSchema),
  responseSchema: tradeSchema,
});

export const cancelTradeEndpoint = defineEndpoint({
  method: "POST",
  url: "/trades/:id/cancel",
  summary: "Cancel a trade and release its pending listings",
  access: "authenticated",
  responseSchema: tradeSchema,
});

export const completeTradeEndpoint = defineEndpoint({
  method: "POST",
  url: "/trades/:id/complete",
  summary: "Confirm the exchange; the trade completes when both parties have",
  access: "authenticated",
  responseSchema: tradeSchema,
});
