import { randomUUID } from "node:crypto";
import { createClient, readBody } from "./clients";

let visitorCount = 0;

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Returns a signed-out client whose injected requests carry an IP address of its own. */
export function createVisitor(server) {
  visitorCount++;
  return createClient(server, { ipAddress: `2001:db8:${visitorCount.toString(16)}::1` });
}

export function listMails(server, email) {
  return server.mailbox.mails.filter(({ to }) => to === email);
}

/** Returns the code that arrives at `email`. */
export async function requestCode(server, visitor, email) {
  await readBody(visitor.post("/auth/email-code", { email }));
  return server.mailbox.findLatestCode(email);
}

/** Returns the response of `POST /auth/verify`. */
export async function signInByEmail(server, email) {
  const visitor = createVisitor(server);
  return visitor.post("/auth/verify", { email, code: await requestCode(server, visitor, email) });
}
