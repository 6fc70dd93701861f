import { hash, randomBytes } from "node:crypto";
import { SOCKET_CLOSE_UNAUTHORIZED, type SignInResult, type User } from "@overfence/contract";
import type { AppContext } from "../../context";
import type { Transaction } from "../../platform/database";
import { HttpError } from "../../platform/httpError";
import { DAY_MS, HOUR_MS } from "../../platform/time";
import { getProfile } from "../accounts/profile";

const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
// Bounds how often a read request causes a write.
const SESSION_RENEWAL_INTERVAL_MS = HOUR_MS;
const TOKEN_BYTE_COUNT = 32;

export interface Session {
  tokenHash: string;
  userId: string;
  status: User["status"];
  isModerator: number;
  lastUsedAt: number;
}

export function createSuspendedError(): HttpError {
  return new HttpError(403, "suspended", "This account is suspended.");
}

function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

export function createSession(
  transaction: Transaction,
  userId: string,
  currency: string,
): SignInResult {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
  transaction.execute(
    "INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES (@tokenHash, @userId, @now)",
    { tokenHash: hashToken(token), userId, now: transaction.now },
  );
  return { token, user: { ...getProfile(transaction, userId), currency } };
}

export function findSession({ database, clock }: AppContext, token: string): Session | undefined {
  return database.getRow(
    `SELECT token_hash AS tokenHash, user_id AS userId, status, is_moderator AS isModerator,
       last_used_at AS lastUsedAt
     FROM sessions JOIN users ON users.id = user_id
     WHERE token_hash = @tokenHash AND last_used_at > @cutoff`,
    { tokenHash: hashToken(token), cutoff: clock.getTime() - SESSION_IDLE_TIMEOUT_MS },
  );
}

export function renewSession(
  { database, clock, logger }: AppContext,
  { tokenHash, lastUsedAt }: Session,
): void {
  const now = clock.getTime();
  if (now - lastUsedAt < SESSION_RENEWAL_INTERVAL_MS) return;
  try {
    database.execute("UPDATE sessions SET last_used_at = @now WHERE token_hash = @tokenHash", {
      tokenHash,
      now,
    });
  } catch (error) {
    // Read requests must still succeed when the disk is full.
    logger.error({ err: error }, "Session renewal failed");
  }
}

export function deleteSession(transaction: Transaction, userId: string, tokenHash: string): void {
  transaction.execute("DELETE FROM sessions WHERE token_hash = @tokenHash", { tokenHash });
  transaction.closeSockets(userId, SOCKET_CLOSE_UNAUTHORIZED, tokenHash);
}

export function deleteExpiredSessions(transaction: Transaction): void {
  const sessions = transaction.getRows<Pick<Session, "userId" | "tokenHash">>(
    "SELECT user_id AS userId, token_hash AS tokenHash FROM sessions WHERE last_used_at <= @cutoff",
    { cutoff: transaction.now - SESSION_IDLE_TIMEOUT_MS },
  );
  for (const { userId, tokenHash } of sessions) deleteSession(transaction, userId, tokenHash);
}
