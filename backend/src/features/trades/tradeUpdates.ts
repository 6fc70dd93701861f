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
import { listThreadMemberIds } from "../chat/threads";
import { createNotification, deleteNotification } from "../notifications/notifications";
import { getTrade } from "./tradeQueries";

export interface TradeUpdate {
  state?: TradeState;
  /** The user who caused the change, who need not be a party. Null for an expiry or a moderator. */
  actorId: string | null;
  notice: string;
  /** Follows the actor's name in the notification's title. Without it, the title is `notice`. */
  actionText?: string;
}

/** Sends both parties the trade as it is after the commit, without notifying them. */
export function emitTradeUpdate(transaction: Transaction, tradeId: string): void {
  for (const userId of listThreadMemberIds(transaction, tradeId)) {
    transaction.emitEvent(userId, () => ({
      type: "trade.updated",
      data: getTrade(transaction, userId, tradeId),
    }));
  }
}

function notifyParty(
  transaction: Transaction,
  userId: string,
  tradeId: string,
  { notice, actionText }: TradeUpdate,
): void {
  const { counterpart, offer } = getTrade(transaction, userId, tradeId);
  if (isBlocked(transaction, userId, counterpart.id)) return;
  createNotification(transaction, userId, {
    kind: "trade",
    counterpartId: counterpart.id,
    targetId: tradeId,
    title: actionText ? `${counterpart.displayName} ${actionText}` : notice,
    body: offer.listings.map(({ title }) => title).join(", "),
  });
}

/** Stores the new state, posts the notice, and informs both parties. */
export function applyTradeUpdate(
  transaction: Transaction,
  tradeId: string,
  update: TradeUpdate,
): void {
  const { state = null, actorId, notice } = update;
  transaction.execute(
    "UPDATE trades SET state = coalesce(@state, state), updated_at = @now WHERE id = @tradeId",
    { tradeId, state, now: transaction.now },
  );
  postNotice(transaction, tradeId, notice, actorId);
  emitTradeUpdate(transaction, tradeId);

  for (const userId of listThreadMemberIds(transaction, tradeId)) {
    if (userId === actorId) {
      // The actor's earlier notification describes a state that this update has replaced.
      deleteNotification(transaction, userId, { kind: "trade", targetId: tradeId });
    } else {
      notifyParty(transaction, userId, tradeId, update);
    }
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
