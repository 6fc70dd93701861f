import {
  getAllowedActions,
  getTradeRole,
  type ListingSummary,
  type Trade,
  type TradeState,
} from "@overfence/contract";
import type { LabelStyle } from "./listings";

/** An offer from one user's side. */
export interface ViewerTerms {
  giveListings: ListingSummary[];
  getListings: ListingSummary[];
  cashAmount: number;
  viewerPays: boolean;
}

const TRADE_STATE_STYLES: Record<TradeState, LabelStyle> = {
  proposed: { label: "Proposed", tone: "blue" },
  countered: { label: "Countered", tone: "purple" },
  accepted: { label: "Accepted", tone: "primary" },
  completed: { label: "Completed", tone: "primary" },
  declined: { label: "Declined", tone: "danger" },
  cancelled: { label: "Cancelled", tone: "secondary" },
  expired: { label: "Expired", tone: "secondary" },
};

export function getViewerTerms(trade: Trade, viewerId: string): ViewerTerms {
  const { offer } = trade;
  const ownListingIds = offer.authorId === viewerId ? offer.giveListingIds : offer.getListingIds;
  return {
    giveListings: offer.listings.filter(({ id }) => ownListingIds.includes(id)),
    getListings: offer.listings.filter(({ id }) => !ownListingIds.includes(id)),
    cashAmount: offer.cashAmount,
    viewerPays: offer.cashPayer === getTradeRole(trade, viewerId),
  };
}

/** Returns the state, and whose turn it is when the trade waits for one party. */
export function listTradeTags(trade: Trade, viewerId: string): LabelStyle[] {
  const canAdvanceTrade = (userId: string): boolean =>
    getAllowedActions(trade, userId).some((action) => action === "accept" || action === "complete");
  const stateTag = TRADE_STATE_STYLES[trade.state];
  if (canAdvanceTrade(viewerId) === canAdvanceTrade(trade.counterpart.id)) return [stateTag];
  return [
    stateTag,
    canAdvanceTrade(viewerId)
      ? { label: "Your turn", tone: "orange" }
      : { label: "Their turn", tone: "secondary" },
  ];
}

export function formatCash(amount: number, currency: string): string {
  return amount.toLocaleString("en", {
    style: "currency",
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
}

export function formatTitles(listings: ListingSummary[]): string {
  return listings.map(({ title }) => title).join(" + ");
}

export function formatTermsSummary(terms: ViewerTerms, currency: string): string {
  const cashText = terms.cashAmount > 0 ? formatCash(terms.cashAmount, currency) : "";
  const giveParts = [formatTitles(terms.giveListings), terms.viewerPays && cashText];
  const getParts = [formatTitles(terms.getListings), !terms.viewerPays && cashText];
  return `${giveParts.filter(Boolean).join(" + ")} for ${getParts.filter(Boolean).join(" + ")}`;
}
