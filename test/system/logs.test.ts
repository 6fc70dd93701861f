import { text } from "node:stream/consumers";
import { expect } from "vitest";
import { WebSocket } from "ws";
import { HOUR_MS } from "../../backend/src/platform/time";
import {
  createClient,
  createProposedTrade,
  createUser,
  openSocket,
  readBody,
  test,
} from "../server";
import { requestCode } from "../server/emailSignIn";
import { startConfiguredServer } from "./support/fixtures";
import { startSmtpServer, waitForClose } from "./support/network";

const EMAIL = "ada.private@example.com";
const POINT_QUERY = "lat=48.8566&lng=2.3522";

function startLoggingServer(environment = {}) {
  return startConfiguredServer({
    environment,
    configureApp(app) {
      app.log.level = app.context.logger.level = "debug";
    },
  });
}

function expectLogToOmit(server, privateValues) {
  // Timestamps and durations are removed, because their digits could equal a code or a coordinate.
  const logText = server.logLines.join("").replace(/"(time|pid|responseTime)":[\d.]+/g, "");

  expect(logText).not.toBe("");
  expect(privateValues.filter((value) => logText.includes(value))).toEqual([]);
}

test("signing in logs no address, code or token", async () => {
  const server = await startLoggingServer();
  const visitor = createClient(server);

  const code = await requestCode(server, visitor, EMAIL);
  const { token } = await readBody(visitor.post("/auth/verify", { email: EMAIL, code }));

  expectLogToOmit(server, [EMAIL, code, token]);
});

test.for([
  ["a search", `/listings?${POINT_QUERY}`],
  ["an invalid request", `/listings?${POINT_QUERY}&radiusKm=0`],
  ["an unknown path", `/unknown?${POINT_QUERY}&email=${EMAIL}`],
  ["an unknown path that holds the values", `/users/${EMAIL}&${POINT_QUERY}`],
  ["an unknown photo", `/media/unknown.jpg?${POINT_QUERY}`],
  ["an undecodable path", `/listings/%E0%A4%A?${POINT_QUERY}`],
])("%s logs no token, address or coordinate", async ([, url]) => {
  const server = await startLoggingServer();
  const user = await createUser(server);

  await user.get(url);

  expectLogToOmit(server, [user.token, EMAIL, "48.8", "2.35"]);
});

test("malformed JSON logs nothing of the body", async () => {
  const server = await startLoggingServer();

  await fetch(`${server.url}/auth/verify`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: EMAIL,
  });

  expectLogToOmit(server, ["ada.priv"]);
});

test("an unexpected failure logs no coordinate", async () => {
  const server = await startLoggingServer();
  const user = await createUser(server);
  server.app.context.database.execute("PRAGMA query_only = ON");

  const { statusCode } = await user.patch("/me", { lat: 48.8566, lng: 2.3522 });

  expect(statusCode).toBe(500);
  expectLogToOmit(server, [user.token, "48.8", "2.35"]);
});

test("a socket logs no token or message, even when it fails", async () => {
  const server = await startLoggingServer();
  const { ada, trade } = await createProposedTrade(server);
  const { socket, sendMessage } = await openSocket(server, ada);

  await sendMessage({ threadId: trade.threadId, text: "12 Elm Street" });
  socket.send("12 Elm Street".repeat(2000));
  await waitForClose(socket);

  expectLogToOmit(server, [ada.token, "Elm Street"]);
});

test.for(["/ws/", "/health", "/me"])("a socket request for %s logs no token", async (pathName) => {
  const server = await startLoggingServer();
  const { token } = await createUser(server);

  await waitForClose(new WebSocket(`${server.url}${pathName}?token=${token}`));

  expectLogToOmit(server, [token]);
});

const rejectRecipient = ({ address }, _session, reply) => reply(new Error(`No user ${address}`));
const rejectMail = async (stream, _session, reply) => reply(new Error(await text(stream)));

test.for([
  ["the recipient", { onRcptTo: rejectRecipient }],
  ["the mail", { onData: rejectMail }],
])("an SMTP reply that quotes %s is not logged", async ([, handlers]) => {
  const server = await startLoggingServer({ SMTP_URL: await startSmtpServer(handlers) });

  await createClient(server).post("/auth/email-code", { email: EMAIL });

  expect(server.logLines.join("")).toContain("reply code");
  expectLogToOmit(server, [EMAIL, "code is"]);
});

test("a rejected digest logs no address", async () => {
  const smtpUrl = await startSmtpServer({ onRcptTo: rejectRecipient });
  const server = await startLoggingServer({ SMTP_URL: smtpUrl });
  const { ben } = await createProposedTrade(server);

  server.clock.advanceTime(HOUR_MS);
  await server.runJobs();

  expect(server.logLines.join("")).toContain("reply code 550");
  expectLogToOmit(server, [ben.email]);
});
