import { randomUUID } from "node:crypto";
import type { Passkey } from "@overfence/contract";
import type { WebAuthnCredential } from "@simplewebauthn/server";
import type { Transaction } from "../../platform/database";
import { NotFoundError } from "../../platform/httpError";
import type { Queries, StoredRow } from "../../platform/queries";
import { formatTimestamp, MINUTE_MS } from "../../platform/time";

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** Returns the challenge's id. `userId` is null for a sign-in. */
export function insertChallenge(
  transaction: Transaction,
  challenge: string,
  userId: string | null,
): string {
  const challengeId = randomUUID();
  transaction.execute(
    `INSERT INTO passkey_challenges (id, challenge, user_id, expires_at)
     VALUES (@challengeId, @challenge, @userId, @expiresAt)`,
    { challengeId, challenge, userId, expiresAt: transaction.now + CHALLENGE_LIFETIME_MS },
  );
  return challengeId;
}

export function consumeChallenge(
  transaction: Transaction,
  challengeId: string,
  userId: string | null,
): string | undefined {
  return transaction.getValue(
    `DELETE FROM passkey_challenges WHERE id = @challengeId AND user_id IS @userId AND expires_at > @now
     RETURNING challenge`,
    { challengeId, userId, now: transaction.now },
  );
}

export function insertPasskey(
  transaction: Transaction,
  userId: string,
  name: string,
  credential: WebAuthnCredential,
): Passkey {
  const passkeyId = randomUUID();
  transaction.execute(
    `INSERT INTO passkeys (id, credential_id, user_id, name, public_key, counter, created_at)
     VALUES (@passkeyId, @id, @userId, @name, @publicKey, @counter, @now)`,
    { ...credential, passkeyId, userId, name, now: transaction.now },
  );
  return { id: passkeyId, name, createdAt: formatTimestamp(transaction.now) };
}

export function findCredential(
  queries: Queries,
  credentialId: string,
): (WebAuthnCredential & { userId: string }) | undefined {
  return queries.getRow(
    `SELECT credential_id AS id, public_key AS publicKey, counter, user_id AS userId
     FROM passkeys WHERE credential_id = @credentialId`,
    { credentialId },
  );
}

/** Returns false when the passkey no longer exists. */
export function updateSignatureCounter(
  transaction: Transaction,
  credentialId: string,
  counter: number,
): boolean {
  const rowCount = transaction.execute(
    "UPDATE passkeys SET counter = @counter WHERE credential_id = @credentialId",
    { credentialId, counter },
  );
  return rowCount > 0;
}

export function listCredentialIds(queries: Queries, userId: string): string[] {
  return queries.getValues("SELECT credential_id FROM passkeys WHERE user_id = @userId", {
    userId,
  });
}

export function listPasskeys(queries: Queries, userId: string): Passkey[] {
  const rows = queries.getRows<StoredRow<Passkey>>(
    "SELECT id, name, created_at AS createdAt FROM passkeys WHERE user_id = @userId ORDER BY created_at",
    { userId },
  );
  return rows.map((row) => ({ ...row, createdAt: formatTimestamp(row.createdAt) }));
}

export function deletePasskey(transaction: Transaction, userId: string, passkeyId: string): void {
  const rowCount = transaction.execute(
    "DELETE FROM passkeys WHERE id = @passkeyId AND user_id = @userId",
    { passkeyId, userId },
  );
  if (rowCount === 0) throw new NotFoundError("passkey");
}
