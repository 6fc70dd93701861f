import { expect, test } from "vitest";
import { startConfiguredServer } from "./support/fixtures";

const CODES_PER_ADDRESS_AND_IP = 5;

/** Uses up one client's codes, and returns the status for a request with `nextHeader`. */
async function requestCodeAfterLimit({ trustProxy, peerAddress, firstHeader, nextHeader }) {
  const { app } = await startConfiguredServer({ environment: { TRUST_PROXY: trustProxy } });
  // inject opens no connection; remoteAddress only labels the request.
  const requestCode = (forwardedFor) =>
    app.inject({
      method: "POST",
      url: "/auth/email-code",
      payload: { email: "ada@example.com" },
      remoteAddress: peerAddress,
      headers: { "x-forwarded-for": forwardedFor },
    });
  for (let count = 0; count < CODES_PER_ADDRESS_AND_IP; count++) await requestCode(firstHeader);
  return (await requestCode(nextHeader)).statusCode;
}

const TWO_CLIENTS = { firstHeader: "203.0.113.1", nextHeader: "203.0.113.2" };

test.each([
  [undefined, "127.0.0.1"],
  [undefined, "::1"],
  ["loopback, 192.0.2.0/24", "192.0.2.7"],
])("with TRUST_PROXY %s, the peer %s names the client", async (trustProxy, peerAddress) => {
  expect(await requestCodeAfterLimit({ trustProxy, peerAddress, ...TWO_CLIENTS })).toBe(200);
});

test.each([
  [undefined, "192.0.2.7"],
  ["192.0.2.0/24", "127.0.0.1"],
])("with TRUST_PROXY %s, the header of the peer %s is ignored", async (trustProxy, peerAddress) => {
  expect(await requestCodeAfterLimit({ trustProxy, peerAddress, ...TWO_CLIENTS })).toBe(429);
});

test("addresses that a client prepends to X-Forwarded-For are ignored", async () => {
  const statusCode = await requestCodeAfterLimit({
    peerAddress: "127.0.0.1",
    firstHeader: "198.51.100.1, 203.0.113.1",
    nextHeader: "198.51.100.2, 203.0.113.1",
  });

  expect(statusCode).toBe(429);
});
