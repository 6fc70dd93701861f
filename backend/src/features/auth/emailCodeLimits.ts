import type { Transaction } from "../../platform/database";
import { HttpError } from "../../platform/httpError";
import { computeKeyedHash } from "../../platform/keyedHash";
import type { Queries } from "../../platform/queries";
import { DAY_MS, HOUR_MS } from "../../platform/time";

export interface CodeRequester {
  emailHash: string;
  ipHash: string;
}

// The per-address limit exceeds the per-pair limit, so that one IP address cannot lock a user out.
const CODE_LIMITS = {
  request: {
    windowMs: HOUR_MS,
    maxPerPair: 5,
    maxPerEmail: 20,
    maxPerIp: 60,
    message: "You've asked for too many codes. Try again in an hour.",
  },
  failure: {
    windowMs: DAY_MS,
    maxPerPair: 20,
    maxPerEmail: 80,
    maxPerIp: Infinity,
    message: "Too many wrong codes. Try again tomorrow, or use a passkey.",
  },
};

type CodeEventKind = keyof typeof CODE_LIMITS;

export function hashEmail(queries: Queries, email: string): string {
  return computeKeyedHash(queries, "email", email);
}

export function identifyRequester(
  queries: Queries,
  email: string,
  ipAddress: string,
): CodeRequester {
  return {
    emailHash: hashEmail(queries, email),
    ipHash: computeKeyedHash(queries, "ip", ipAddress),
  };
}

export function assertBelowCodeLimit(
  transaction: Transaction,
  kind: CodeEventKind,
  requester: CodeRequester,
): void {
  const limit = CODE_LIMITS[kind];
  const limitReached = transaction.getValue(
    `SELECT total(email_hash = @emailHash AND ip_hash = @ipHash) >= @maxPerPair
       OR total(email_hash = @emailHash) >= @maxPerEmail
       OR total(ip_hash = @ipHash) >= @maxPerIp
     FROM email_code_events
     WHERE (email_hash = @emailHash OR ip_hash = @ipHash) AND kind = @kind AND expires_at > @now`,
    { ...requester, ...limit, kind, now: transaction.now },
  );
  if (limitReached) throw new HttpError(429, "rate_limited", limit.message);
}

export function insertCodeEvent(
  transaction: Transaction,
  kind: CodeEventKind,
  requester: CodeRequester,
): void {
  transaction.execute(
    `INSERT INTO email_code_events (kind, email_hash, ip_hash, expires_at)
     VALUES (@kind, @emailHash, @ipHash, @expiresAt)`,
    { ...requester, kind, expiresAt: transaction.now + CODE_LIMITS[kind].windowMs },
  );
}

export function deleteLatestCodeRequest(queries: Queries, requester: CodeRequester): void {
  queries.execute(
    `DELETE FROM email_code_events WHERE id = (
       SELECT max(id) FROM email_code_events
       WHERE kind = 'request' AND email_hash = @emailHash AND ip_hash = @ipHash)`,
    requester,
  );
}
