import type { ExpectedMeetup, Meetup, MeetupProposal, Trade } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { HttpError, NotFoundError } from "../../platform/httpError";
import { formatTimestamp } from "../../platform/time";
import { applyTradeUpdate, assertActionAllowed } from "./tradeUpdates";

function assertTimeInFuture(transaction: Transaction, time: string): void {
  const isInFuture = Date.parse(time) > transaction.now;
  if (!isInFuture) throw new HttpError(422, "invalid_time", "Choose a time in the future.", "time");
}

function storeMeetup(transaction: Transaction, trade: Trade, meetup: Meetup): void {
  transaction.execute(
    `REPLACE INTO meetups (trade_id, place_label, lat, lng, approximate, starts_at, proposed_by, agreed)
     VALUES (@tradeId, @placeLabel, @lat, @lng, @approximate, @startsAt, @proposedBy, @agreed)`,
    {
      ...meetup,
      startsAt: Date.parse(meetup.time),
      approximate: Number(meetup.approximate),
      agreed: Number(meetup.agreed),
    },
  );
  for (const userId of [trade.proposerId, trade.responderId]) {
    transaction.emitEvent(userId, { type: "meetup.updated", data: meetup });
  }
}

/** Compares only the fields that `expected` has. */
function matchesMeetup(meetup: Meetup, expected: ExpectedMeetup): boolean {
  const { placeLabel, lat, lng, time } = { ...meetup, ...expected };
  return (
    placeLabel === meetup.placeLabel &&
    lat === meetup.lat &&
    lng === meetup.lng &&
    Date.parse(time) === Date.parse(meetup.time)
  );
}

export function proposeMeetup(
  transaction: Transaction,
  userId: string,
  trade: Trade,
  proposal: MeetupProposal,
): Meetup {
  assertActionAllowed(trade, userId, "arrangeMeetup");
  assertTimeInFuture(transaction, proposal.time);
  if (trade.meetup && matchesMeetup(trade.meetup, proposal)) return trade.meetup;

  const meetup: Meetup = {
    approximate: false,
    ...proposal,
    time: formatTimestamp(Date.parse(proposal.time)),
    tradeId: trade.id,
    proposedBy: userId,
    agreed: false,
  };
  storeMeetup(transaction, trade, meetup);
  const notice = trade.meetup ? "Meetup changed" : "Meetup suggested";
  applyTradeUpdate(transaction, trade.id, {
    actorId: userId,
    notice,
    actionText: "suggested a meetup",
  });
  return meetup;
}

export function agreeToMeetup(
  transaction: Transaction,
  userId: string,
  trade: Trade,
  expected: ExpectedMeetup,
): Meetup {
  assertActionAllowed(trade, userId, "arrangeMeetup");
  if (!trade.meetup) throw new NotFoundError("meetup");
  if (!matchesMeetup(trade.meetup, expected)) {
    throw new HttpError(409, "stale_meetup", "This meetup has changed. Take another look.");
  }
  if (trade.meetup.proposedBy === userId) {
    throw new HttpError(409, "invalid_state", "It's their turn to agree to your meetup.");
  }
  if (trade.meetup.agreed) return trade.meetup;
  assertTimeInFuture(transaction, trade.meetup.time);

  const meetup = { ...trade.meetup, agreed: true };
  storeMeetup(transaction, trade, meetup);
  applyTradeUpdate(transaction, trade.id, {
    actorId: userId,
    notice: "Meetup agreed",
    actionText: "agreed to your meetup",
  });
  return meetup;
}

export function eraseUserMeetups(transaction: Transaction, userId: string): void {
  transaction.execute(
    "DELETE FROM meetups WHERE trade_id IN (SELECT thread_id FROM thread_members WHERE user_id = @userId)",
    { userId },
  );
}
