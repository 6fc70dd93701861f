import {
  TRADE_STATES_BY_TAB,
  type Meetup,
  type Page,
  type Trade,
  type TradeTab,
} from "@overfence/contract";
import { NotFoundError } from "../../platform/httpError";
import { mapPage, selectPage } from "../../platform/pagination";
import type { Queries, StoredRow } from "../../platform/queries";
import { formatTimestamp } from "../../platform/time";
import { findUserStatus, getPublicUser } from "../accounts/users";
import { canSendMessage, getThreadMember } from "../chat/threads";
import { getOffer } from "./offerQueries";

interface TradeRow extends Pick<Trade, "proposerId" | "responderId" | "state" | "currentOfferId"> {
  /** A JSON array of user ids. */
  completedBy: string;
  createdAt: number;
  updatedAt: number;
}

type MeetupRow = StoredRow<Omit<Meetup, "time">> & { time: number };

function findMeetup(queries: Queries, tradeId: string): Meetup | null {
  const row = queries.getRow<MeetupRow>(
    `SELECT trade_id AS tradeId, place_label AS placeLabel, lat, lng, approximate, starts_at AS time,
       proposed_by AS proposedBy, agreed
     FROM meetups WHERE trade_id = @tradeId`,
    { tradeId },
  );
  if (!row) return null;
  return {
    ...row,
    time: formatTimestamp(row.time),
    agreed: Boolean(row.agreed),
    approximate: Boolean(row.approximate),
  };
}

/** Throws a 404 unless `userId` is a party to the trade. */
export function getTrade(queries: Queries, userId: string, tradeId: string): Trade {
  const row = queries.getRow<TradeRow>(
    `SELECT proposer_id AS proposerId, responder_id AS responderId, state,
       current_offer_id AS currentOfferId, completed_by AS completedBy, created_at AS createdAt,
       updated_at AS updatedAt
     FROM trades WHERE id = @tradeId`,
    { tradeId },
  );
  if (!row) throw new NotFoundError("trade");
  const member = getThreadMember(queries, tradeId, userId);
  return {
    ...row,
    id: tradeId,
    threadId: member.threadId,
    completedBy: JSON.parse(row.completedBy),
    offer: getOffer(queries, userId, row.currentOfferId),
    meetup: findMeetup(queries, tradeId),
    counterpart: getPublicUser(queries, member.counterpartId),
    counterpartDeleted: findUserStatus(queries, member.counterpartId) === "deleting",
    unreadCount: member.unreadCount,
    canMessage: canSendMessage(queries, member),
    createdAt: formatTimestamp(row.createdAt),
    updatedAt: formatTimestamp(row.updatedAt),
  };
}

export function listTrades(
  queries: Queries,
  userId: string,
  tab?: TradeTab,
  cursor?: string,
): Page<Trade> {
  const states = tab ? TRADE_STATES_BY_TAB[tab] : Object.values(TRADE_STATES_BY_TAB).flat();
  const page = selectPage(
    queries,
    `SELECT thread_id AS id, thread_members.updated_at AS sortKey
     FROM thread_members CROSS JOIN trades ON trades.id = thread_id
     WHERE user_id = @userId AND state IN (SELECT value FROM json_each(@states))`,
    { userId, states: JSON.stringify(states) },
    cursor,
  );
  return mapPage(page, ({ id }) => getTrade(queries, userId, id));
}
