import nodemailer from "nodemailer";
import type { Config } from "../config";
import type { Mailer } from "../platform/mailer";

// Shorter than the app's request timeout, so that the user sees the mail error.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      // An address object is not parsed, so no character in it can add a recipient.
      await transport.sendMail({ ...mail, from: mailFrom, to: { name: "", address: mail.to } });
    },
  };
}
