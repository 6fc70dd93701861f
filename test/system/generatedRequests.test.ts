import { messageInputSchema } from "@overfence/contract";
import fc from "fast-check";
import { expect, vi } from "vitest";
import { createJpeg, createProposedTrade, openSocket, test } from "../server";
import {
  applyMutation,
  createFieldsArbitrary,
  generateMutations,
  generateSamples,
  valueArbitrary,
} from "./support/arbitraries";
import { createDataVersionReader } from "./support/databaseFile";
import { buildUrl, ENDPOINTS, ROUTE_NAMES } from "./support/endpoints";
import { expectErrorFormat } from "./support/errorFormat";
import { createRouteInput, getAuthorizedUser } from "./support/routeInputs";
import { createRouteScenario } from "./support/routeScenario";

// A failed sign-in is recorded, so that guesses are counted and a challenge is single-use.
const RECORDED_FAILURE_CODES = ["invalid_code", "invalid_passkey"];
// A success on these routes leaves their valid input valid.
const REPEATABLE_ROUTE_PATTERN = /^(PATCH |PUT |POST \/(listings|media|trades)$)/;

vi.setConfig({ testTimeout: 180_000 });

async function createValidRequest(server, routeName) {
  const scenario = await createRouteScenario(server);
  const { token } = getAuthorizedUser(routeName, scenario);
  return { token, input: await createRouteInput(routeName, scenario) };
}

/** Unlike the test client, this sends any JSON value as the body. */
function injectRequest(server, routeName, token, input) {
  const isForm = input.body instanceof FormData;
  return server.app.inject({
    method: ENDPOINTS[routeName].method,
    url: buildUrl(routeName, input),
    headers: {
      authorization: `Bearer ${token}`,
      ...(!isForm && { "content-type": "application/json" }),
    },
    payload: isForm ? input.body : JSON.stringify(input.body),
  });
}

test.for(ROUTE_NAMES)("%s accepts or cleanly rejects each input", async (routeName, { server }) => {
  const readDataVersion = createDataVersionReader(server.dataDirectory);
  let validRequest = await createValidRequest(server, routeName);

  for (const mutation of generateMutations(ENDPOINTS[routeName], await createJpeg())) {
    const input = applyMutation(validRequest.input, mutation);
    const initialDataVersion = readDataVersion();

    const response = await injectRequest(server, routeName, validRequest.token, input);

    const hasChangedData = readDataVersion() !== initialDataVersion;
    const description = `${JSON.stringify(mutation)} returned ${response.body}`;
    if (response.statusCode !== 200) {
      expect(response.statusCode, description).toBeLessThan(500);
      expectErrorFormat(response.json(), description);
      if (hasChangedData)
        expect(response.json().code, description).toBeOneOf(RECORDED_FAILURE_CODES);
    }
    // A closed trade or a used-up quota would reject the later inputs before they are examined.
    const isInputStale = hasChangedData && !REPEATABLE_ROUTE_PATTERN.test(routeName);
    if (isInputStale || response.statusCode === 429) {
      validRequest = await createValidRequest(server, routeName);
    }
  }
});

function generateFrames(threadId) {
  const dataArbitrary = createFieldsArbitrary(messageInputSchema, valueArbitrary).map((fields) => ({
    threadId,
    text: "Hello",
    ...fields,
  }));
  const eventArbitrary = fc.oneof(
    fc.record({ type: fc.constant("message.send"), data: dataArbitrary }),
    fc.record({ type: fc.constant("message.send"), data: valueArbitrary }),
    fc.record({ type: valueArbitrary, data: dataArbitrary }),
  );
  return [
    ...generateSamples(eventArbitrary, 200).map((event) => JSON.stringify(event)),
    ...generateSamples(fc.oneof(fc.json(), fc.string(), fc.uint8Array()), 100),
  ];
}

test("the socket stores or cleanly rejects each frame", async ({ server }) => {
  const { ada, trade } = await createProposedTrade(server);
  const { socket, listEvents } = await openSocket(server, ada);
  const readDataVersion = createDataVersionReader(server.dataDirectory);

  for (const [frameIndex, frame] of generateFrames(trade.threadId).entries()) {
    const initialDataVersion = readDataVersion();

    socket.send(frame);

    const replies = (await listEvents()).slice(frameIndex);
    expect(replies, frame).toMatchObject([{ type: expect.stringMatching(/^message\./) }]);
    if (replies[0].type === "message.new") continue;
    const { clientId: _clientId, ...error } = replies[0].data;
    expectErrorFormat(error, frame);
    expect(error.code, frame).not.toBe("internal_error");
    expect(readDataVersion(), frame).toBe(initialDataVersion);
  }
});
