import nodemailer from "nodemailer";
import type { Config } from "../config";
import type { Mailer } from "../platform/mailer";

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

// Covers the whole delivery. Shorter than the app's request timeout, so that the user sees the
// mail error.
const SMTP_TIMEOUT_MS = 8000;
const PRE_RECIPIENT_COMMAND_PATTERN = /^(EHLO|HELO|STARTTLS|AUTH|MAIL FROM)/;

/** Returns an error that is safe to log: a reply may quote the recipient or the mail's text. */
function redactError({ message, code, command = "", response, responseCode }: SmtpError): Error {
  const isNetworkError = command === "CONN" && !response;
  const isMessageSafe = isNetworkError || PRE_RECIPIENT_COMMAND_PATTERN.test(command);
  const detail = isMessageSafe ? message : `reply code ${responseCode ?? "missing"}`;
  return new Error(`SMTP delivery failed with ${code} at ${command}: ${detail}`);
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    async sendMail(mail) {
      const signal = AbortSignal.timeout(SMTP_TIMEOUT_MS);
      // An address object is not parsed, so no character in it can add a recipient.
      const recipient = { name: "", address: mail.to };
      await transport
        .sendMail({ ...mail, from: mailFrom, to: recipient, signal })
        .catch((error: SmtpError) => {
          if (signal.aborted) throw new Error(`SMTP delivery exceeded ${SMTP_TIMEOUT_MS} ms`);
          throw redactError(error);
        });
    },
  };
}
