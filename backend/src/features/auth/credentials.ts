import { SOCKET_CLOSE_UNAUTHORIZED } from "@overfence/contract";
import type { Transaction } from "../../platform/database";
import { getProfile } from "../accounts/profile";
import { hashEmail } from "./emailCodeLimits";
import { deleteExpiredSessions } from "./sessions";

export function deleteExpiredCredentials(transaction: Transaction): void {
  const { now } = transaction;
  transaction.execute("DELETE FROM email_codes WHERE expires_at <= @now", { now });
  transaction.execute("DELETE FROM email_code_events WHERE expires_at <= @now", { now });
  transaction.execute("DELETE FROM passkey_challenges WHERE expires_at <= @now", { now });
  deleteExpiredSessions(transaction);
}

/** Removes every way to sign in as `userId`. A suspended user's address cannot sign up again. */
export function revokeCredentials(transaction: Transaction, userId: string): void {
  const { email, status } = getProfile(transaction, userId);
  if (status === "suspended") {
    transaction.execute("REPLACE INTO suspended_emails VALUES (@emailHash)", {
      emailHash: hashEmail(transaction, email),
    });
  }
  transaction.execute("DELETE FROM sessions WHERE user_id = @userId", { userId });
  transaction.execute("DELETE FROM passkeys WHERE user_id = @userId", { userId });
  transaction.closeSockets(userId, SOCKET_CLOSE_UNAUTHORIZED);
}
