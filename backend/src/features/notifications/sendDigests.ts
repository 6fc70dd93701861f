import type { AppContext } from "../../context";
import type { Mail } from "../../platform/mailer";
import type { Queries } from "../../platform/queries";
import { DAY_MS, MINUTE_MS } from "../../platform/time";
import { getProfile } from "../accounts/profile";
import { createUnsubscribeUrl } from "./unsubscribePage";

const DIGEST_DELAY_MS = 15 * MINUTE_MS;
// Ends the retries for an address that the SMTP server keeps rejecting.
const DIGEST_RETRY_PERIOD_MS = DAY_MS;

interface DigestEntry {
  title: string;
  queuedAt: number;
}

/** Lists titles only, so that message texts stay out of mail. */
function composeDigest(email: string, entries: DigestEntry[], unsubscribeUrl: string): Mail {
  const lines = new Set(entries.map(({ title }) => `- ${title}`));
  return {
    to: email,
    subject: "Your neighbours are waiting on Overfence",
    text: [
      "While you were away:",
      [...lines].join("\n"),
      "Open Overfence to reply.",
      `Unsubscribe from these e-mails:\n${unsubscribeUrl}\n`,
    ].join("\n\n"),
    headers: {
      "List-Unsubscribe": `<${unsubscribeUrl}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
  };
}

/** Removes from the digest queue the notifications of `userId` that were queued by `cutoff`. */
function dequeueNotifications(queries: Queries, userId: string, cutoff: number): void {
  queries.execute(
    `UPDATE notifications SET digest_queued_at = NULL
     WHERE user_id = @userId AND digest_queued_at <= @cutoff`,
    { userId, cutoff },
  );
}

async function sendUserDigest(context: AppContext, userId: string): Promise<void> {
  const { database, clock, mailer, logger } = context;
  const now = clock.getTime();
  const { email, notifyEmail, status } = getProfile(database, userId);
  const entries = database.getRows<DigestEntry>(
    `SELECT title, digest_queued_at AS queuedAt FROM current_notifications
     WHERE user_id = @userId AND digest_queued_at IS NOT NULL AND enabled AND kind <> 'moderation'
     ORDER BY created_at`,
    { userId },
  );
  const isDue = entries.some(({ queuedAt }) => queuedAt <= now - DIGEST_DELAY_MS);
  if (!isDue || !notifyEmail || status !== "active") {
    return dequeueNotifications(database, userId, now - DIGEST_DELAY_MS);
  }

  try {
    await mailer.sendMail(composeDigest(email, entries, createUnsubscribeUrl(context, userId)));
  } catch (error) {
    logger.error({ err: error, userId }, "Sending a digest through SMTP_URL failed");
    return dequeueNotifications(database, userId, now - DIGEST_RETRY_PERIOD_MS);
  }
  dequeueNotifications(database, userId, now);
}

/** Sends one e-mail to each user with a notification that is unseen after DIGEST_DELAY_MS. */
export async function sendDigests(context: AppContext): Promise<void> {
  const userIds = context.database.getValues<string>(
    `SELECT DISTINCT user_id FROM notifications INDEXED BY notifications_awaiting_digest
     WHERE digest_queued_at <= @cutoff`,
    { cutoff: context.clock.getTime() - DIGEST_DELAY_MS },
  );
  for (const userId of userIds) await sendUserDigest(context, userId);
}
