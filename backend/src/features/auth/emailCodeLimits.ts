import ipaddr from "ipaddr.js";
import type { Transaction } from "../../platform/database";
import { HttpError } from "../../platform/httpError";
import { computeKeyedHash } from "../../platform/keyedHash";
import type { Queries } from "../../platform/queries";
import { DAY_MS, HOUR_MS } from "../../platform/time";

export interface CodeRequester {
  emailHash: string;
  ipHash: string;
}

type CodeEventKind = "request" | "failure";

interface CodeLimit {
  windowMs: number;
  /** The maximum number of events that may match each SQL condition within `windowMs`. */
  quotas: { condition: string; maxCount: number }[];
  message: string;
}

const SAME_EMAIL = "email_hash = @emailHash";
const SAME_IP = "ip_hash = @ipHash";

// The quota per address exceeds the quota per pair, so that one IP address cannot lock a user out.
const CODE_LIMITS: Record<CodeEventKind, CodeLimit> = {
  request: {
    windowMs: HOUR_MS,
    quotas: [
      { condition: `${SAME_EMAIL} AND ${SAME_IP}`, maxCount: 5 },
      { condition: SAME_EMAIL, maxCount: 20 },
      { condition: SAME_IP, maxCount: 60 },
    ],
    message: "You've asked for too many codes. Try again in an hour.",
  },
  failure: {
    windowMs: DAY_MS,
    quotas: [
      { condition: `${SAME_EMAIL} AND ${SAME_IP}`, maxCount: 20 },
      { condition: SAME_EMAIL, maxCount: 80 },
    ],
    message: "Too many wrong codes. Try again tomorrow, or use a passkey.",
  },
};

export function hashEmail(queries: Queries, email: string): string {
  return computeKeyedHash(queries, "email", email);
}

/** An IPv6 subscriber controls a whole /64 network, so all its addresses count as one. */
function getNetworkAddress(ipAddress: string): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.IPv6.parse(ipAddress);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, 4).join(":");
}

export function identifyRequester(
  queries: Queries,
  email: string,
  ipAddress: string,
): CodeRequester {
  return {
    emailHash: hashEmail(queries, email),
    ipHash: computeKeyedHash(queries, "ip", getNetworkAddress(ipAddress)),
  };
}

export function assertBelowCodeLimit(
  transaction: Transaction,
  kind: CodeEventKind,
  requester: CodeRequester,
): void {
  const { quotas, message } = CODE_LIMITS[kind];
  for (const { condition, maxCount } of quotas) {
    const isExhausted = transaction.getValue(
      `SELECT count(*) >= @maxCount FROM email_code_events
       WHERE ${condition} AND kind = @kind AND expires_at > @now`,
      { ...requester, maxCount, kind, now: transaction.now },
    );
    if (isExhausted) throw new HttpError(429, "rate_limited", message);
  }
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
