import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import type { ReceivedMail } from "../devApi";

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  /** Returns the sign-in code in the latest mail to `email`. */
  findLatestCode(email: string): string | undefined;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every mail in memory. */
export async function startMailbox(onMail?: (mail: ReceivedMail) => void): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        const mail = {
          to: session.envelope.rcptTo.map(({ address }) => address).join(", "),
          subject,
          text,
        };
        mails.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  // A sender that is killed in the middle of a mail resets its connection.
  smtpServer.on("error", (error: NodeJS.ErrnoException) => {
    if (error.code !== "ECONNRESET" && error.code !== "EPIPE") throw error;
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    mails,
    findLatestCode: (email) => mails.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0],
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
