import { randomInt } from "node:crypto";
import { EMAIL_CODE_LENGTH, type SignInResult } from "@overfence/contract";
import type { AppContext } from "../../context";
import type { Transaction } from "../../platform/database";
import { HttpError } from "../../platform/httpError";
import { computeKeyedHash } from "../../platform/keyedHash";
import { MINUTE_MS } from "../../platform/time";
import { findOrCreateUser } from "../accounts/users";
import {
  assertBelowCodeLimit,
  deleteLatestCodeRequest,
  identifyRequester,
  insertCodeEvent,
  type CodeRequester,
} from "./emailCodeLimits";
import { createSession, createSuspendedError } from "./sessions";

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export async function sendEmailCode(
  context: AppContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  const { database, mailer, logger, clock } = context;
  const requester = identifyRequester(database, email, ipAddress);
  database.runTransaction((transaction) => {
    assertBelowCodeLimit(transaction, "request", requester);
    insertCodeEvent(transaction, "request", requester);
  });

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, "0");
  try {
    await mailer.sendMail({
      to: email,
      subject: "Your Overfence sign-in code",
      text: `Your Overfence code is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes.\nIf you didn't ask for it, you can ignore this e-mail.\n`,
    });
  } catch (error) {
    logger.error({ err: error }, "Sending a sign-in code through SMTP_URL failed");
    // An outage must not use up the user's quota.
    deleteLatestCodeRequest(database, requester);
    throw new HttpError(
      503,
      "mail_unavailable",
      "We couldn't send the e-mail. Check the address and try again in a moment.",
    );
  }

  database.execute(
    "REPLACE INTO email_codes (email_hash, code_hash, expires_at) VALUES (@emailHash, @codeHash, @expiresAt)",
    {
      emailHash: requester.emailHash,
      codeHash: computeKeyedHash(database, "code", code),
      expiresAt: clock.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS,
    },
  );
}

/** Returns false instead of throwing, because a rollback would discard the recorded failure. */
function consumeEmailCode(
  transaction: Transaction,
  requester: CodeRequester,
  code: string,
): boolean {
  assertBelowCodeLimit(transaction, "failure", requester);
  const deletedRowCount = transaction.execute(
    `DELETE FROM email_codes WHERE email_hash = @emailHash AND code_hash = @codeHash
       AND expires_at > @now AND attempt_count < ${MAX_ATTEMPT_COUNT}`,
    { ...requester, codeHash: computeKeyedHash(transaction, "code", code), now: transaction.now },
  );
  if (deletedRowCount > 0) return true;

  transaction.execute(
    "UPDATE email_codes SET attempt_count = attempt_count + 1 WHERE email_hash = @emailHash",
    requester,
  );
  insertCodeEvent(transaction, "failure", requester);
  return false;
}

export function signInWithEmailCode(
  { database, config }: AppContext,
  { email, code }: { email: string; code: string },
  ipAddress: string,
): SignInResult {
  const requester = identifyRequester(database, email, ipAddress);
  const signInResult = database.runTransaction((transaction) => {
    if (!consumeEmailCode(transaction, requester, code)) return undefined;
    const isSuspended = transaction.getValue(
      "SELECT 1 FROM suspended_emails WHERE email_hash = @emailHash",
      requester,
    );
    if (isSuspended) throw createSuspendedError();
    return createSession(transaction, findOrCreateUser(transaction, email), config.currency);
  });
  if (!signInResult) {
    throw new HttpError(
      400,
      "invalid_code",
      "That code is wrong or has expired. Check it, or ask for a new one.",
      "code",
    );
  }
  return signInResult;
}
