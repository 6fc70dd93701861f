import type { Trade } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { DAY_MS } from "../../platform/time";
import { changeListingStatus } from "../listings/status";
import { listActiveTradeIds } from "../listings/writeListing";
import { getTradeRecord } from "./tradeQueries";
import { applyTradeUpdate, assertActionAllowed, type TradeUpdate } from "./tradeUpdates";

const EXPIRY_DAYS = 14;

function applyCancellation(transaction: Transaction, tradeId: string, update: TradeUpdate): void {
  const { state, offer } = getTradeRecord(transaction, tradeId);
  if (state === "accepted") {
    const listingIds = offer.listings.map(({ id }) => id);
    changeListingStatus(transaction, listingIds, { tradingStatus: "active" });
  }
  applyTradeUpdate(transaction, tradeId, { ...update, state: "cancelled" });
}

export function cancelTrade(transaction: Transaction, userId: string, trade: Trade): void {
  if (trade.state === "cancelled") return;
  assertActionAllowed(trade, userId, "cancel");
  applyCancellation(transaction, trade.id, {
    actorId: userId,
    notice: "Trade cancelled",
    actionText: "cancelled your trade",
  });
}

export function cancelTradesWithListing(
  transaction: Transaction,
  listingId: string,
  excludedTradeId?: string,
): void {
  for (const tradeId of listActiveTradeIds(transaction, listingId)) {
    if (tradeId === excludedTradeId) continue;
    applyCancellation(transaction, tradeId, {
      actorId: null,
      notice: "Trade cancelled: item no longer available",
    });
  }
}

/** Cancels the active trades of `userId`: all of them, or those with `counterpartId`. */
export function cancelUserTrades(
  transaction: Transaction,
  userId: string,
  counterpartId: string | null = null,
): void {
  const tradeIds = transaction.getValues<string>(
    `SELECT trades.id FROM thread_members CROSS JOIN trades ON trades.id = thread_id
     WHERE user_id = @userId AND (@counterpartId IS NULL OR counterpart_id = @counterpartId)
       AND state IN ('proposed', 'countered', 'accepted')`,
    { userId, counterpartId },
  );
  // The notice gives no cause, so that it reveals neither a block nor a suspension.
  for (const tradeId of tradeIds)
    applyCancellation(transaction, tradeId, { actorId: null, notice: "Trade cancelled" });
}

export function expireInactiveTrades(transaction: Transaction): void {
  const tradeIds = transaction.getValues<string>(
    `SELECT trades.id FROM trades CROSS JOIN offers ON offers.id = current_offer_id
     WHERE state IN ('proposed', 'countered')
       AND trades.created_at <= @cutoff AND offers.created_at <= @cutoff
       AND NOT EXISTS (
         SELECT 1 FROM messages
         WHERE thread_id = trades.id AND sender_id IS NOT NULL AND created_at > @cutoff)
     LIMIT 200`,
    { cutoff: transaction.now - EXPIRY_DAYS * DAY_MS },
  );
  const notice = `Offer expired after ${EXPIRY_DAYS} quiet days`;
  for (const tradeId of tradeIds)
    applyTradeUpdate(transaction, tradeId, { state: "expired", actorId: null, notice });
}
