import { afterAll, describe, expect, test } from "vitest";
import { listItems, openSocket, readBody, startTestServer } from "../server";
import { suspendUser } from "../server/userActions";
import { ACCESS_RULES } from "./support/accessRules";
import { createDataVersionReader } from "./support/databaseFile";
import { ROUTE_NAMES, sendRouteRequest } from "./support/endpoints";
import { createRouteInput, getAuthorizedUser } from "./support/routeInputs";
import { createRouteScenario } from "./support/routeScenario";

// Each case has its own users, so the cases share one server.
const server = await startTestServer();
afterAll(() => server.dispose());

/** Each function puts a user into its role, and returns that user. */
const CALLER_FACTORIES = {
  authorized: (_scenario, authorizedUser) => authorizedUser,
  unauthenticated: ({ visitor }) => visitor,
  unrelated: ({ cleo }) => cleo,
  async blocked({ ada, ben }) {
    await readBody(ada.put(`/blocks/${ben.id}`));
    return ben;
  },
  async suspended(_scenario, authorizedUser) {
    await suspendUser(server, authorizedUser);
    return authorizedUser;
  },
};

/** Returns what no other user may see of `user`, as it would appear in JSON. */
function listPrivateValues({ email, token, listing }) {
  const point = listing && [`"lat":${listing.lat},"lng":${listing.lng}`, `"${listing.geohash}"`];
  return [email, token, ...(point ?? [])];
}

function listLeakedValues({ body }, caller, { ada, ben, cleo, moderator }) {
  // A sign-in response belongs to the user whose credential it verified.
  const recipientId = body.token ? body.user.id : caller.id;
  return [ada, ben, cleo, moderator]
    .filter(({ id }) => id !== recipientId)
    .flatMap(listPrivateValues)
    .filter((value) => JSON.stringify(body).includes(value));
}

test("every endpoint of the contract has an access rule", () => {
  expect(Object.keys(ACCESS_RULES).sort()).toEqual(ROUTE_NAMES);
});

describe.each(Object.entries(ACCESS_RULES))("%s", (routeName, rule) => {
  test.each(Object.entries(rule))("%s: %i", async (role, expectedStatus) => {
    const scenario = await createRouteScenario(server);
    const input = await createRouteInput(routeName, scenario);
    const caller = await CALLER_FACTORIES[role](scenario, getAuthorizedUser(routeName, scenario));
    const readDataVersion = createDataVersionReader(server.dataDirectory);
    const initialDataVersion = readDataVersion();

    const response = await sendRouteRequest(caller, routeName, input);

    expect(response.statusCode, JSON.stringify(response.body)).toBe(expectedStatus);
    expect(response.body.code === "suspended").toBe(role === "suspended" && expectedStatus === 403);
    expect(listLeakedValues(response, caller, scenario)).toEqual([]);
    if (expectedStatus !== 200) expect(readDataVersion()).toBe(initialDataVersion);
  });
});

test.each([
  ["unauthenticated", 401],
  ["suspended", 403],
])("the socket rejects the %s user with %i", async (role, expectedStatus) => {
  const scenario = await createRouteScenario(server);
  const caller = await CALLER_FACTORIES[role](scenario, scenario.ben);

  await expect(openSocket(server, caller)).rejects.toThrow(`response: ${expectedStatus}`);
});

test.each([
  ["unrelated", "not_found"],
  ["blocked", "thread_closed"],
])("message.send of the %s user is rejected with %s", async (role, expectedCode) => {
  const scenario = await createRouteScenario(server);
  const socket = await openSocket(server, await CALLER_FACTORIES[role](scenario));

  await socket.sendMessage({ threadId: scenario.trade.threadId, text: "Hello" });

  expect(await socket.listEvents()).toMatchObject([
    { type: "message.rejected", data: { code: expectedCode } },
  ]);
});

test("a user cannot mark another user's notification delivered", async () => {
  const { ada, cleo, notificationId } = await createRouteScenario(server);

  await cleo.post(`/notifications/${notificationId}/delivered`);

  expect((await listItems(ada, "/notifications")).map(({ id }) => id)).toContain(notificationId);
});

test("a blocked user cannot remove the block", async () => {
  const scenario = await createRouteScenario(server);
  const blockedUser = await CALLER_FACTORIES.blocked(scenario);

  await blockedUser.delete(`/blocks/${scenario.ada.id}`);

  expect(await listItems(scenario.ada, "/blocks")).toMatchObject([{ id: blockedUser.id }]);
});

test("the leak check detects another user's profile", async () => {
  const scenario = await createRouteScenario(server);

  const leakedValues = listLeakedValues(await scenario.ada.get("/me"), scenario.ben, scenario);

  expect(leakedValues).toHaveLength(3);
});
