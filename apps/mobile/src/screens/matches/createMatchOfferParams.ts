import type { Match } from "@overfence/contract";
import type { StackParamList } from "../../navigation/routes";

/** Opens the offer with every listing of the match selected. */
export function createMatchOfferParams(match: Match): StackParamList["Offer"] {
  return {
    counterpart: match.counterpart,
    terms: { giveListings: match.ownListings, getListings: match.counterpartListings },
  };
}
