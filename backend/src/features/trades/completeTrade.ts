import type { Trade } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { incrementCompletedTrades } from "../accounts/users";
import { awardBadge, awardTradeCountBadges } from "../badges/badges";
import { changeListingStatus } from "../listings/status";
import { applyTradeUpdate, assertActionAllowed } from "./tradeUpdates";

function finalizeTrade(transaction: Transaction, trade: Trade): void {
  const itemIds = trade.offer.listings.filter(({ type }) => type === "item").map(({ id }) => id);
  const skillIds = trade.offer.listings.filter(({ type }) => type === "skill").map(({ id }) => id);
  changeListingStatus(transaction, itemIds, { tradingStatus: "traded" });
  changeListingStatus(transaction, skillIds, { tradingStatus: "active" });

  for (const userId of [trade.proposerId, trade.responderId]) {
    incrementCompletedTrades(transaction, userId);
    awardTradeCountBadges(transaction, userId);
    if (skillIds.length > 0) awardBadge(transaction, userId, "skill_sharer");
  }
}

/** Records the confirmation of `userId`. The second party's confirmation completes the trade. */
export function completeTrade(transaction: Transaction, userId: string, trade: Trade): void {
  const isRepeatedRequest = trade.completedBy.includes(userId) && trade.state !== "cancelled";
  if (isRepeatedRequest) return;
  assertActionAllowed(trade, userId, "complete");

  transaction.execute("UPDATE trades SET completed_by = @completedBy WHERE id = @tradeId", {
    tradeId: trade.id,
    completedBy: JSON.stringify([...trade.completedBy, userId]),
  });
  const confirmation = { actorId: userId, actionText: "marked your trade completed" };
  if (trade.completedBy.length === 0) {
    applyTradeUpdate(transaction, trade.id, {
      ...confirmation,
      notice: "Marked completed by one of you",
    });
  } else {
    finalizeTrade(transaction, trade);
    applyTradeUpdate(transaction, trade.id, {
      ...confirmation,
      state: "completed",
      notice: "Trade completed",
    });
  }
}
