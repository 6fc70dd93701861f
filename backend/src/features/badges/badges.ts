import type { Badge, BadgeCode } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { NotFoundError } from "../../platform/httpError";
import type { Queries, StoredRow } from "../../platform/queries";
import { formatTimestamp } from "../../platform/time";
import { getCompletedTradeCount } from "../accounts/users";

const TRADE_COUNT_BADGES: { code: BadgeCode; threshold: number }[] = [
  { code: "first_trade", threshold: 1 },
  { code: "five_trades", threshold: 5 },
  { code: "twenty_trades", threshold: 20 },
];

/** Does nothing when `userId` already has the badge. */
export function awardBadge(transaction: Transaction, userId: string, code: BadgeCode): void {
  const insertedRowCount = transaction.execute(
    `INSERT INTO badges (user_id, code, earned_at) VALUES (@userId, @code, @now)
     ON CONFLICT DO NOTHING`,
    { userId, code, now: transaction.now },
  );
  if (insertedRowCount === 0) return;
  const badge = { userId, code, earnedAt: formatTimestamp(transaction.now), celebrated: false };
  transaction.emitEvent(userId, { type: "badge.earned", data: badge });
}

export function awardTradeCountBadges(transaction: Transaction, userId: string): void {
  const tradeCount = getCompletedTradeCount(transaction, userId);
  for (const { code, threshold } of TRADE_COUNT_BADGES) {
    if (tradeCount >= threshold) awardBadge(transaction, userId, code);
  }
}

export function listBadges(queries: Queries, userId: string): Badge[] {
  const rows = queries.getRows<StoredRow<Badge>>(
    `SELECT user_id AS userId, code, earned_at AS earnedAt, celebrated
     FROM badges WHERE user_id = @userId ORDER BY earned_at, code`,
    { userId },
  );
  return rows.map((row) => ({
    ...row,
    earnedAt: formatTimestamp(row.earnedAt),
    celebrated: Boolean(row.celebrated),
  }));
}

export function markBadgeCelebrated(transaction: Transaction, userId: string, code: string): void {
  const rowCount = transaction.execute(
    "UPDATE badges SET celebrated = 1 WHERE user_id = @userId AND code = @code",
    { userId, code },
  );
  if (rowCount === 0) throw new NotFoundError("badge");
}

export function eraseUserBadges(transaction: Transaction, userId: string): void {
  transaction.execute("DELETE FROM badges WHERE user_id = @userId", { userId });
}
