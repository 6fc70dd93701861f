import { expect, vi } from "vitest";
import { acceptTrade, createProposedTrade, proposeSwap } from "../../../../test/server";
import { listMails } from "../../../../test/server/emailSignIn";
import { test } from "../../../../test/server/sharedServer";
import {
  createMatch,
  readThread,
  sendText,
  suspendUser,
} from "../../../../test/server/userActions";
import { DAY_MS, MINUTE_MS } from "../../platform/time";

/** Advances the clock, runs the jobs, and returns every mail that `user` has received so far. */
async function listMailsAfter(server, minuteCount, user) {
  server.clock.advanceTime(minuteCount * MINUTE_MS);
  await server.runJobs();
  return listMails(server, user.email);
}

async function runJobsDuringOutage(server, durationMs) {
  const sendMail = vi.spyOn(server.app.context.mailer, "sendMail");
  sendMail.mockRejectedValue(new Error("Connection refused"));
  server.clock.advanceTime(durationMs);
  await server.runJobs();
  sendMail.mockRestore();
}

test("an unseen offer is mailed once, after 15 minutes", async ({ server }) => {
  const { ben } = await createProposedTrade(server);

  expect(await listMailsAfter(server, 14, ben)).toHaveLength(0);
  expect(await listMailsAfter(server, 1, ben)).toHaveLength(1);
  expect(await listMailsAfter(server, 60, ben)).toHaveLength(1);
});

test("one mail names the match, offer and messages, without their texts", async ({ server }) => {
  const { ada, ben, bike, guitar } = await createMatch(server);
  const trade = await proposeSwap(ada, bike, guitar);
  await sendText(server, ada, trade, "Private text");
  await sendText(server, ada, trade, "Private text");

  const [{ text }] = await listMailsAfter(server, 15, ben);

  expect(text.match(/^- .*/gm).sort()).toEqual([
    "- Ada sent you an offer",
    "- It's a match with Ada",
    "- New message from Ada",
  ]);
  expect(text).not.toContain("Private text");
});

test("further messages do not postpone the mail", async ({ server }) => {
  const { ada, ben, trade } = await createProposedTrade(server);
  await sendText(server, ben, trade, "First");
  server.clock.advanceTime(10 * MINUTE_MS);
  await sendText(server, ben, trade, "Second");

  expect(await listMailsAfter(server, 5, ada)).toHaveLength(1);
});

test("a notification that is switched off does not advance another's mail", async ({ server }) => {
  const { ada, ben, trade } = await createProposedTrade(server);
  await ben.patch("/me", { notifyTrades: false });
  server.clock.advanceTime(14 * MINUTE_MS);
  await sendText(server, ada, trade, "Hello");

  expect(await listMailsAfter(server, 1, ben)).toHaveLength(0);
  expect(await listMailsAfter(server, 14, ben)).toHaveLength(1);
});

test.for([
  ["the recipient reads the thread", ({ ben, trade }) => readThread(ben, trade)],
  ["the recipient accepts", ({ ben, trade }) => acceptTrade(ben, trade)],
  ["the recipient switches e-mail off", ({ ben }) => ben.patch("/me", { notifyEmail: false })],
  ["the recipient is suspended", ({ ben }, server) => suspendUser(server, ben)],
  ["the recipient's account is deleted", ({ ben }) => ben.delete("/me")],
])("an offer is not mailed after %s", async ([, applyEvent], { server }) => {
  const scenario = await createProposedTrade(server);

  await applyEvent(scenario, server);

  expect(await listMailsAfter(server, 15, scenario.ben)).toEqual([]);
});

test("a match that has ended is not mailed", async ({ server }) => {
  const { ada, ben, guitar } = await createMatch(server);

  await ada.delete(`/saves/${guitar.id}`);

  expect(await listMailsAfter(server, 15, ben)).toEqual([]);
});

test("a failed mail is retried after a restart", async ({ server }) => {
  const { ben } = await createProposedTrade(server);
  await runJobsDuringOutage(server, 15 * MINUTE_MS);

  await server.restart();

  expect(await listMailsAfter(server, 1, ben)).toHaveLength(1);
});

test("the retries end after a day", async ({ server }) => {
  const { ben } = await createProposedTrade(server);

  await runJobsDuringOutage(server, DAY_MS);

  expect(await listMailsAfter(server, 1, ben)).toEqual([]);
});
