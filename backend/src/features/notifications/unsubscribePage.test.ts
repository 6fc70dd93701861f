import { expect } from "vitest";
import { createProposedTrade, readBody } from "../../../../test/server";
import { listMails } from "../../../../test/server/emailSignIn";
import { test } from "../../../../test/server/sharedServer";
import { MINUTE_MS } from "../../platform/time";

/** Returns the recipient of a digest, and its unsubscribe link on the test server's port. */
async function receiveUnsubscribeLink(server) {
  const { ada, ben } = await createProposedTrade(server);
  server.clock.advanceTime(15 * MINUTE_MS);
  await server.runJobs();
  const [{ text }] = listMails(server, ben.email);
  const { pathname, search } = new URL(text.match(/http\S+/)[0]);
  return { ada, ben, link: new URL(pathname + search, server.url) };
}

async function isSubscribed(user) {
  return (await readBody(user.get("/me"))).notifyEmail;
}

test("opening the link only asks for confirmation", async ({ server }) => {
  const { ben, link } = await receiveUnsubscribeLink(server);

  const response = await fetch(link);

  expect(await response.text()).toContain('<form method="post">');
  expect(await isSubscribed(ben)).toBe(true);
});

test("submitting the form unsubscribes without a sign-in", async ({ server }) => {
  const { ben, link } = await receiveUnsubscribeLink(server);

  await fetch(link, { method: "POST", body: new URLSearchParams() });

  expect(await isSubscribed(ben)).toBe(false);
});

test("a mail client's multipart one-click request unsubscribes", async ({ server }) => {
  const { ben, link } = await receiveUnsubscribeLink(server);
  const body = new FormData();
  body.append("List-Unsubscribe", "One-Click");

  await fetch(link, { method: "POST", body });

  expect(await isSubscribed(ben)).toBe(false);
});

test("a link does not work for another user", async ({ server }) => {
  const { ada, link } = await receiveUnsubscribeLink(server);
  link.searchParams.set("userId", ada.id);

  const response = await fetch(link, { method: "POST" });

  expect(response.status).toBe(404);
  expect(await isSubscribed(ada)).toBe(true);
});
