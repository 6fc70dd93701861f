import {
  getAllowedActions,
  type Trade,
  type TradeAction,
  type TradeState,
} from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { HttpError } from "../../platform/httpError";
import { isBlocked } from "../accounts/blocks";
import { postNotice } from "../chat/messages";
import { createNotification } from "../notifications/notifications";
import { getTrade, getTradeRecord } from "./tradeQueries";

export interface TradeUpdate {
  state?: TradeState;
  /** The party who made the change, or null when the system or a third user caused it. */
  actorId: string | null;
  notice: string;
  /** Follows the actor's name in the notification's title. Without it, the title is `notice`. */
  actionText?: string;
}

/** Stores the new state, posts the notice, and informs both parties. */
export function applyTradeUpdate(
  transaction: Transaction,
  tradeId: string,
  update: TradeUpdate,
): void {
  const { state = null, actorId, notice, actionText } = update;
  transaction.execute(
    "UPDATE trades SET state = coalesce(@state, state), updated_at = @now WHERE id = @tradeId",
    {
      tradeId,
      state,
      now: transaction.now,
    },
  );
  postNotice(transaction, tradeId, notice, actorId);

  const { proposerId, responderId } = getTradeRecord(transaction, tradeId);
  for (const userId of [proposerId, responderId]) {
    const trade = getTrade(transaction, userId, tradeId);
    transaction.emitEvent(userId, { type: "trade.updated", data: trade });
    if (userId === actorId || isBlocked(transaction, proposerId, responderId)) continue;
    createNotification(transaction, userId, {
      kind: "trade",
      actorId,
      targetId: tradeId,
      title: actionText ? `${trade.counterpart.displayName} ${actionText}` : notice,
      body: trade.offer.listings.map(({ title }) => title).join(", "),
    });
  }
}

export function assertActionAllowed(trade: Trade, userId: string, action: TradeAction): void {
  if (getAllowedActions(trade, userId).includes(action)) return;

  if (trade.state !== "proposed" && trade.state !== "countered") {
    throw new HttpError(409, "invalid_state", `This trade is already ${trade.state}.`);
  }
  const message =
    action === "complete"
      ? "The offer has to be accepted first."
      : "It's their turn to answer your offer.";
  throw new HttpError(409, "invalid_state", message);
}
