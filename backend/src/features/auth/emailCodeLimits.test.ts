import { describe, expect } from "vitest";
import { createClient } from "../../../../test/server/clients";
import {
  createEmailAddress,
  createVisitor,
  listMails,
  requestCode,
  signInByEmail,
} from "../../../../test/server/emailSignIn";
import { test } from "../../../../test/server/sharedServer";
import { createErrorResponse } from "../../../../test/server/userActions";
import { DAY_MS, HOUR_MS } from "../../platform/time";

const RATE_LIMITED = createErrorResponse(429, "rate_limited");

/** Sends `requestCount` requests concurrently, and returns the number of each response status. */
async function countStatusCodes(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, sendRequest));
  const counts = {};
  for (const { statusCode } of responses) counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  return counts;
}

function guessCode(visitor, email) {
  return visitor.post("/auth/verify", { email, code: "000000" });
}

async function exhaustFailureLimit(server) {
  const visitor = createVisitor(server);
  const email = createEmailAddress();
  await countStatusCodes(20, () => guessCode(visitor, email));
  return { visitor, email };
}

describe("code requests", () => {
  test("allows 5 per address and IP address", async ({ server }) => {
    const visitor = createVisitor(server);
    const email = createEmailAddress();

    const counts = await countStatusCodes(6, () => visitor.post("/auth/email-code", { email }));

    expect(counts).toEqual({ 200: 5, 429: 1 });
    expect(listMails(server, email)).toHaveLength(5);
  });

  test("allows 20 per address", async ({ server }) => {
    const email = createEmailAddress();
    const sendRequest = () => createVisitor(server).post("/auth/email-code", { email });

    expect(await countStatusCodes(21, sendRequest)).toEqual({ 200: 20, 429: 1 });
  });

  test("allows 60 per IP address", async ({ server }) => {
    const visitor = createVisitor(server);
    const sendRequest = () => visitor.post("/auth/email-code", { email: createEmailAddress() });

    expect(await countStatusCodes(61, sendRequest)).toEqual({ 200: 60, 429: 1 });
  });

  test("counts the addresses of one IPv6 /64 network together", async ({ server }) => {
    const email = createEmailAddress();
    let hostNumber = 0;
    const sendRequest = () =>
      createClient(server, { ipAddress: `2001:db8:ffff::${++hostNumber}` }).post(
        "/auth/email-code",
        { email },
      );

    expect(await countStatusCodes(6, sendRequest)).toEqual({ 200: 5, 429: 1 });
  });

  test("the limit ends after an hour", async ({ server }) => {
    const visitor = createVisitor(server);
    const email = createEmailAddress();
    const sendRequest = () => visitor.post("/auth/email-code", { email });
    await countStatusCodes(5, sendRequest);

    server.clock.advanceTime(HOUR_MS);

    expect((await sendRequest()).statusCode).toBe(200);
  });
});

describe("wrong codes", () => {
  test("allows 20 per address and IP address", async ({ server }) => {
    const visitor = createVisitor(server);
    const email = createEmailAddress();

    const counts = await countStatusCodes(21, () => guessCode(visitor, email));

    expect(counts).toEqual({ 400: 20, 429: 1 });
  });

  test("allows 80 per address", async ({ server }) => {
    const email = createEmailAddress();

    const counts = await countStatusCodes(81, () => guessCode(createVisitor(server), email));

    expect(counts).toEqual({ 400: 80, 429: 1 });
  });

  test("a new code does not reset the count", async ({ server }) => {
    const { visitor, email } = await exhaustFailureLimit(server);

    const code = await requestCode(server, visitor, email);

    expect(await visitor.post("/auth/verify", { email, code })).toMatchObject(RATE_LIMITED);
  });

  test("a restart does not reset the count", async ({ server }) => {
    const { visitor, email } = await exhaustFailureLimit(server);

    await server.restart();

    expect(await guessCode(visitor, email)).toMatchObject(RATE_LIMITED);
  });

  test("one IP address cannot lock the owner of an address out", async ({ server }) => {
    const { email } = await exhaustFailureLimit(server);

    expect((await signInByEmail(server, email)).statusCode).toBe(200);
  });

  test("the limit ends after a day", async ({ server }) => {
    const { visitor, email } = await exhaustFailureLimit(server);

    server.clock.advanceTime(DAY_MS);

    expect((await guessCode(visitor, email)).statusCode).toBe(400);
  });
});
