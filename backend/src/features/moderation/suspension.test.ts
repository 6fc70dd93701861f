import { SOCKET_CLOSE_SUSPENDED } from "@overfence/contract";
import { expect } from "vitest";
import {
  createProposedTrade,
  createTraders,
  createUser,
  openSocket,
  proposeSwap,
  readBody,
} from "../../../../test/server";
import { signInByEmail } from "../../../../test/server/emailSignIn";
import { test } from "../../../../test/server/sharedServer";
import {
  captureCloseCode,
  createErrorResponse,
  listIds,
  listNotificationTitles,
  sendText,
  suspendUser,
} from "../../../../test/server/userActions";

async function createSuspendedOwner(server) {
  const traders = await createTraders(server);
  return { ...traders, applyAction: await suspendUser(server, traders.ada) };
}

test.for(["/listings", "/trades"])(
  "POST %s gets 403 with code suspended",
  async (url, { server }) => {
    const { ada } = await createSuspendedOwner(server);

    expect(await ada.post(url, {})).toMatchObject(createErrorResponse(403, "suspended"));
  },
);

test("a new sign-in shows the suspension", async ({ server }) => {
  const { ada } = await createSuspendedOwner(server);

  const { user } = await readBody(signInByEmail(server, ada.email));

  expect(user).toMatchObject({ id: ada.id, status: "suspended" });
});

test("closes the user's socket and rejects a new one", async ({ server }) => {
  const user = await createUser(server);

  const closeCode = await captureCloseCode(server, user, () => suspendUser(server, user));

  expect(closeCode).toBe(SOCKET_CLOSE_SUSPENDED);
  await expect(openSocket(server, user)).rejects.toThrow("403");
});

test("the user's listings are not visible", async ({ server }) => {
  const { ben, bike } = await createSuspendedOwner(server);

  expect(await listIds(ben, "/listings")).not.toContain(bike.id);
  expect((await ben.get(`/listings/${bike.id}`)).statusCode).toBe(404);
});

test("the user's listings cannot be offered for", async ({ server }) => {
  const { ben, bike, guitar } = await createSuspendedOwner(server);

  await expect(proposeSwap(ben, guitar, bike)).rejects.toThrow("not_found");
});

test("a counterpart is notified of the cancellation only", async ({ server }) => {
  const { ada, ben, trade } = await createProposedTrade(server);
  await sendText(server, ada, trade, "Spam");

  await suspendUser(server, ada);

  expect(await listNotificationTitles(ben)).toEqual(["Trade cancelled"]);
});

test("a reinstated user can trade again", async ({ server }) => {
  const { ada, bike, guitar, applyAction } = await createSuspendedOwner(server);

  await applyAction("reinstate");

  expect((await proposeSwap(ada, bike, guitar)).state).toBe("proposed");
});

test("the address cannot sign up again after an account deletion", async ({ server }) => {
  const { ada } = await createSuspendedOwner(server);
  await readBody(ada.delete("/me"));
  await server.runJobs();

  const response = await signInByEmail(server, ada.email);

  expect(response).toMatchObject(createErrorResponse(403, "suspended"));
});

test("a reinstatement does not restore a deleted account", async ({ server }) => {
  const { ada, ben, applyAction } = await createSuspendedOwner(server);
  await readBody(ada.delete("/me"));

  await applyAction("reinstate");

  expect((await ben.get(`/users/${ada.id}/listings`)).statusCode).toBe(404);
});
