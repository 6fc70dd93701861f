import sharp from "sharp";
import { describe, expect } from "vitest";
import {
  createPhotoForm,
  createProposedTrade,
  createUser,
  openSocket,
  readBody,
  test,
} from "../server";
import { sendRouteRequest } from "./support/endpoints";
import { openRawConnection, POLL_OPTIONS, waitForClose } from "./support/network";
import { createRouteInput, getAuthorizedUser } from "./support/routeInputs";
import { createRouteScenario } from "./support/routeScenario";

const MAX_JSON_BYTES = 16 * 1024;
const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;
const RATE_LIMITED = { code: "rate_limited", message: expect.stringContaining("Try again in") };

describe("size limits", () => {
  test.for([
    [MAX_JSON_BYTES, 200],
    [MAX_JSON_BYTES + 1, 413],
  ])("a JSON body of %i bytes gets %i", async ([byteCount, expectedStatus], { server }) => {
    const user = await createUser(server);
    const padding = "x".repeat(byteCount - '{"padding":""}'.length);

    expect((await user.patch("/me", { padding })).statusCode).toBe(expectedStatus);
  });

  test("a frame over 16 KiB closes its socket", async ({ server }) => {
    const { socket } = await openSocket(server, await createUser(server));

    socket.send("x".repeat(MAX_JSON_BYTES + 1));

    expect(await waitForClose(socket)).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
  });

  test.for([
    [2000, "message.new"],
    [2001, "message.rejected"],
  ])("a message of %i characters gets %s", async ([length, expectedType], { server }) => {
    const { ada, trade } = await createProposedTrade(server);
    const socket = await openSocket(server, ada);

    await socket.sendMessage({ threadId: trade.threadId, text: "🚲".repeat(length) });

    expect(await socket.listEvents()).toMatchObject([{ type: expectedType }]);
  });

  test.for(["/media", "/listings/draft"])("%s rejects over 15 MB", async (url, { server }) => {
    const user = await createUser(server);

    const response = await user.post(url, createPhotoForm(Buffer.alloc(MAX_UPLOAD_BYTES + 1)));

    expect(response.statusCode).toBe(413);
    expect(response.body.message).toContain("15 MB");
  });

  test.for(["/media", "/listings/draft"])(
    "%s rejects over 50 megapixels",
    async (url, { server }) => {
      const user = await createUser(server);
      const create = { width: 10_000, height: 5001, channels: 3, background: "white" };
      const photoBytes = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();

      const response = await user.post(url, createPhotoForm(photoBytes));

      expect(response.statusCode).toBe(413);
      expect(response.body.message).toContain("50 megapixels");
    },
  );

  test.for([
    ["/trades", "application/json"],
    ["/media", "multipart/form-data; boundary=b"],
  ])("%s rejects an oversized body before it arrives", async ([url, contentType], { server }) => {
    const { token } = await createUser(server);
    const connection = await openRawConnection(server);

    connection.write(
      `POST ${url} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${token}\r\n` +
        `Content-Type: ${contentType}\r\nContent-Length: 1000000000\r\n\r\n`,
    );

    await expect.poll(connection.getReceivedText, POLL_OPTIONS).toContain("HTTP/1.1 413");
  });
});

describe("per-user limits", () => {
  /** Sends the route's valid request until it is rejected. */
  async function exhaustQuota(scenario, routeName) {
    const user = getAuthorizedUser(routeName, scenario);
    for (let acceptedCount = 0; ; acceptedCount++) {
      const input = await createRouteInput(routeName, scenario);
      const response = await sendRouteRequest(user, routeName, input);
      if (response.statusCode !== 200) return { acceptedCount, ...response };
    }
  }

  // The scenario has already used one upload and one listing.
  test.for([
    ["POST /media", 300 - 1],
    ["POST /listings", 100 - 1],
    ["POST /listings/draft", 120],
    ["POST /trades", 100],
    ["POST /reports", 30],
  ])("%s gets 429 after %i more requests", async ([routeName, acceptedCount], { server }) => {
    const result = await exhaustQuota(await createRouteScenario(server), routeName);

    expect(result).toMatchObject({ acceptedCount, statusCode: 429, body: RATE_LIMITED });
  });

  test("counter-offers share the offer limit", async ({ server }) => {
    const scenario = await createRouteScenario(server);
    await exhaustQuota(scenario, "POST /trades");

    const result = await exhaustQuota(scenario, "POST /trades/:id/counter");

    expect(result).toMatchObject({ acceptedCount: 0, statusCode: 429 });
  });

  test("the 601st request of a minute gets 429, for that user only", async ({ server }) => {
    const user = await createUser(server);
    const otherUser = await createUser(server);
    // Creating the user was the first request.
    for (let requestCount = 1; requestCount < 600; requestCount++) await readBody(user.get("/me"));

    expect(await user.get("/me")).toMatchObject({ statusCode: 429, body: RATE_LIMITED });
    expect(await otherUser.get("/me")).toMatchObject({ statusCode: 200 });
  });

  test("the 61st message of a minute is rejected", async ({ server }) => {
    const { ada, trade } = await createProposedTrade(server);
    const socket = await openSocket(server, ada);

    for (let messageCount = 0; messageCount < 61; messageCount++) {
      await socket.sendMessage({ threadId: trade.threadId, text: "Hello" });
    }

    expect(await socket.listEvents("message.new")).toHaveLength(60);
    expect(await socket.listEvents("message.rejected")).toMatchObject([RATE_LIMITED]);
  });
});
