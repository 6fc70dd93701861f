import type { Trade } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { DAY_MS } from "../../platform/time";
import { listActiveOffers } from "../listings/activeOffers";
import { changeListingStatus } from "../listings/status";
import { applyTradeUpdate, assertActionAllowed, type TradeUpdate } from "./tradeUpdates";

const EXPIRY_DAYS = 14;
// Bounds the duration of one run's transaction. The next run expires the remaining trades.
const EXPIRY_BATCH_SIZE = 200;

function applyCancellation(transaction: Transaction, tradeId: string, update: TradeUpdate): void {
  const pendingListingIds = transaction.getValues<string>(
    `SELECT CAST(listing_id AS TEXT) FROM trades JOIN offer_listings ON offer_id = current_offer_id
     WHERE trades.id = @tradeId AND state = 'accepted'`,
    { tradeId },
  );
  changeListingStatus(transaction, pendingListingIds, { tradingStatus: "active" });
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

/** Cancels the active trades whose current offer includes `listingId`, except `excludedTradeId`. */
export function cancelTradesWithListing(
  transaction: Transaction,
  listingId: string,
  actorId: TradeUpdate["actorId"],
  excludedTradeId?: string,
): void {
  const notice = "Trade cancelled: item no longer available";
  for (const { tradeId } of listActiveOffers(transaction, listingId)) {
    if (tradeId !== excludedTradeId) applyCancellation(transaction, tradeId, { actorId, notice });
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
  for (const tradeId of tradeIds) {
    applyCancellation(transaction, tradeId, { actorId: userId, notice: "Trade cancelled" });
  }
}

export function expireInactiveTrades(transaction: Transaction): void {
  const tradeIds = transaction.getValues<string>(
    `SELECT trades.id FROM trades CROSS JOIN offers ON offers.id = current_offer_id
     WHERE state IN ('proposed', 'countered')
       AND trades.created_at <= @cutoff AND offers.created_at <= @cutoff
       AND NOT EXISTS (
         SELECT 1 FROM messages
         WHERE thread_id = trades.id AND sender_id IS NOT NULL AND created_at > @cutoff)
     LIMIT ${EXPIRY_BATCH_SIZE}`,
    { cutoff: transaction.now - EXPIRY_DAYS * DAY_MS },
  );
  const notice = `Offer expired after ${EXPIRY_DAYS} quiet days`;
  for (const tradeId of tradeIds) {
    applyTradeUpdate(transaction, tradeId, { state: "expired", actorId: null, notice });
  }
}
