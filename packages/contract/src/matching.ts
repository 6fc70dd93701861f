import { array, boolean, object, string, type InferType } from "yup";
import { publicUserSchema } from "./accounts";
import { defineEndpoint } from "./endpoint";
import {
  createOpenObjectSchema,
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from "./fields";
import { listingCardSchema, listingSummarySchema } from "./listings";

const matchSchema = object({
  id: string().required(),
  userIds: array(idSchema).required(),
  /** Maps each user's id to the listings that they own and the other user saved. */
  listingIdsByUser: createOpenObjectSchema<Record<string, string[]>>(),
  counterpart: publicUserSchema,
  ownListings: array(listingSummarySchema).required(),
  counterpartListings: array(listingSummarySchema).required(),
  updatedAt: timestampSchema,
});

const matchSuggestionSchema = object({
  user: publicUserSchema,
  /** The titles of the viewer's listings that `user` saved. */
  savedTitles: array(string().required()).required(),
  listings: array(listingCardSchema).required(),
});

const saveResultSchema = object({
  saved: boolean().required(),
  /** The match that this save completed, unless it was announced before. */
  newMatch: matchSchema.nullable().defined(),
});

export type Match = InferType<typeof matchSchema>;
export type MatchSuggestion = InferType<typeof matchSuggestionSchema>;
export type SaveResult = InferType<typeof saveResultSchema>;

export const saveListingEndpoint = defineEndpoint({
  method: "PUT",
  url: "/saves/:listingId",
  summary: "Save another user's active listing",
  access: "authenticated",
  responseSchema: saveResultSchema,
});

export const unsaveListingEndpoint = defineEndpoint({
  method: "DELETE",
  url: "/saves/:listingId",
  summary: "Remove a save",
  access: "authenticated",
  responseSchema: saveResultSchema,
});

export const listSavesEndpoint = defineEndpoint({
  method: "GET",
  url: "/saves",
  summary: "List saved listings with their status, most recently saved first",
  access: "authenticated",
  querySchema: pageQuerySchema,
  responseSchema: createPageSchema(listingCardSchema),
});

export const listMatchesEndpoint = defineEndpoint({
  method: "GET",
  url: "/matches",
  summary: "List matches, newest first",
  access: "authenticated",
  querySchema: pageQuerySchema,
  responseSchema: createPageSchema(matchSchema),
});

export const listMatchSuggestionsEndpoint = defineEndpoint({
  method: "GET",
  url: "/matches/suggestions",
  summary: "List unmatched users who saved one of the caller's listings and show their saves",
  access: "authenticated",
  querySchema: pageQuerySchema,
  responseSchema: createPageSchema(matchSuggestionSchema),
});
