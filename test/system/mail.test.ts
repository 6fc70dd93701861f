import { expect, test } from "vitest";
import { createClient, createUser } from "../server";
import { findFreePort } from "../server/serverProcess";
import { startConfiguredServer } from "./support/fixtures";
import { startSilentServer, startSmtpServer } from "./support/network";

const MAIL_UNAVAILABLE = {
  statusCode: 503,
  body: { code: "mail_unavailable", message: expect.stringMatching(/try again/i) },
};
const SLOW_REPLY_DELAY_MS = 5000;

function requestCode(server) {
  return createClient(server).post("/auth/email-code", { email: "ada@example.com" });
}

function startServerWithSmtp(smtpUrl) {
  return startConfiguredServer({ environment: { SMTP_URL: smtpUrl } });
}

test("an unreachable SMTP server causes a 503 and a log line with the cause", async () => {
  const server = await startServerWithSmtp(`smtp://127.0.0.1:${await findFreePort()}`);

  expect(await requestCode(server)).toMatchObject(MAIL_UNAVAILABLE);
  expect(server.logLines.join("")).toContain("ECONNREFUSED");
});

test("a silent SMTP server fails only the request that sends mail", async () => {
  const server = await startServerWithSmtp(`smtp://127.0.0.1:${await startSilentServer()}`);
  const user = await createUser(server);

  const codeResponse = requestCode(server);
  const firstResponse = await Promise.race([codeResponse, user.patch("/me", { radiusKm: 20 })]);

  expect(firstResponse.body).toMatchObject({ radiusKm: 20 });
  expect(await codeResponse).toMatchObject(MAIL_UNAVAILABLE);
});

test("the SMTP timeout covers the whole delivery, not each reply", async () => {
  const replySlowly = (_address, _session, reply) => setTimeout(reply, SLOW_REPLY_DELAY_MS);
  const smtpUrl = await startSmtpServer({ onMailFrom: replySlowly, onRcptTo: replySlowly });

  expect(await requestCode(await startServerWithSmtp(smtpUrl))).toMatchObject(MAIL_UNAVAILABLE);
});

test("mail works without a restart after an outage", async () => {
  let outageError = new Error("Try later");
  const smtpUrl = await startSmtpServer({ onConnect: (_session, reply) => reply(outageError) });
  const server = await startServerWithSmtp(smtpUrl);
  expect(await requestCode(server)).toMatchObject(MAIL_UNAVAILABLE);

  outageError = undefined;

  expect((await requestCode(server)).statusCode).toBe(200);
});

test("the percent-encoded credentials in SMTP_URL reach the SMTP server", async () => {
  const logins = [];
  const smtpUrl = await startSmtpServer({
    disabledCommands: ["STARTTLS"],
    onAuth({ username, password }, _session, reply) {
      logins.push({ username, password });
      reply(null, { user: username });
    },
  });

  await requestCode(await startServerWithSmtp(smtpUrl.replace("//", "//a%40b.org:p%2Fw@")));

  expect(logins).toEqual([{ username: "a@b.org", password: "p/w" }]);
});

test("requireTLS in SMTP_URL refuses a server without STARTTLS", async () => {
  const server = await startServerWithSmtp(`${await startSmtpServer()}?requireTLS=true`);

  expect(await requestCode(server)).toMatchObject(MAIL_UNAVAILABLE);
});
