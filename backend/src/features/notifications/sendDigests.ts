import type { AppContext } from "../../context";
import type { Mail } from "../../platform/mailer";
import { DAY_MS, MINUTE_MS } from "../../platform/time";
import { getProfile } from "../accounts/profile";
import { createUnsubscribeUrl } from "./unsubscribePage";

const DIGEST_DELAY_MS = 15 * MINUTE_MS;
// Ends the retries for an address that the SMTP server keeps rejecting.
const DIGEST_RETRY_PERIOD_MS = DAY_MS;

interface DigestEntry {
  id: string;
  title: string;
  createdAt: number;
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

async function sendUserDigest(context: AppContext, userId: string): Promise<void> {
  const { database, clock, mailer, logger } = context;
  const { email, notifyEmail, status } = getProfile(database, userId);
  const pendingIds = database.getValues<string>(
    "SELECT id FROM notifications WHERE user_id = @userId AND digested_at IS NULL",
    { userId },
  );
  const entries = database.getRows<DigestEntry>(
    `SELECT id, title, created_at AS createdAt FROM current_notifications
     WHERE user_id = @userId AND digested_at IS NULL AND enabled AND kind <> 'moderation'
     ORDER BY seq`,
    { userId },
  );

  if (entries.length > 0 && notifyEmail && status === "active") {
    try {
      await mailer.sendMail(composeDigest(email, entries, createUnsubscribeUrl(context, userId)));
    } catch (error) {
      logger.error({ err: error, userId }, "Sending a digest through SMTP_URL failed");
      if (entries.some(({ createdAt }) => clock.getTime() - createdAt < DIGEST_RETRY_PERIOD_MS))
        return;
    }
  }
  database.execute(
    "UPDATE notifications SET digested_at = @now WHERE id IN (SELECT value FROM json_each(@ids))",
    {
      ids: JSON.stringify(pendingIds),
      now: clock.getTime(),
    },
  );
}

/** Sends one e-mail to each user with a notification that is unseen after DIGEST_DELAY_MS. */
export async function sendDigests(context: AppContext): Promise<void> {
  const userIds = context.database.getValues<string>(
    `SELECT DISTINCT user_id FROM notifications INDEXED BY notifications_awaiting_digest
     WHERE digested_at IS NULL AND created_at <= @cutoff`,
    { cutoff: context.clock.getTime() - DIGEST_DELAY_MS },
  );
  for (const userId of userIds) await sendUserDigest(context, userId);
}
