import { expect } from "@playwright/test";
import { createUser, listItems, openSocket } from "../../server/clients";
import { createProposedTrade, createTraders } from "../../server/scenarios";
import { getButton, getText, openTab, openThread, pressButton } from "../support/actions";
import { test } from "../support/fixtures";

test("Blocking", async ({ server, openApp }) => {
  const { ada, ben, trade } = await createProposedTrade(server);
  const adaPage = await openApp(ada);
  const benPage = await openApp(ben);
  await openThread(benPage, "Ada");
  await openThread(adaPage, "Ben");

  await pressButton(adaPage, "Report or block Ben");
  await pressButton(adaPage, "Block");
  await pressButton(adaPage.getByRole("alertdialog", { name: "Block Ben?" }), "Block");

  for (const page of [adaPage, benPage]) {
    await expect(getText(page, "Cancelled")).toBeVisible();
    await expect(getButton(page, "Send message")).toBeHidden();
    await pressButton(page, "Back");
    await openTab(page, "Discover");
    await expect(getText(page, /^Nothing nearby yet/)).toBeVisible();
  }
  const benSocket = await openSocket(server, ben);
  await benSocket.sendMessage({ threadId: trade.threadId, text: "Hello?" });
  expect(await benSocket.listEvents("message.rejected")).toHaveLength(1);
});

test("Report threshold", async ({ server, openApp }) => {
  const { ada, guitar } = await createTraders(server);
  for (const reporter of [await createUser(server), await createUser(server)]) {
    await reporter.post("/reports", { targetType: "listing", targetId: guitar.id, reason: "scam" });
  }
  const page = await openApp(ada);
  await pressButton(page, /^Guitar/);

  await pressButton(page, "Report");
  await page.getByRole("radio", { name: "Scam" }).click();
  await pressButton(page, "Send report");

  await expect(getText(page, "No longer here")).toBeVisible();
  expect(await listItems(ada, "/listings")).toEqual([]);
  const moderatorPage = await openApp(await createUser(server, { isModerator: true }));
  await openTab(moderatorPage, "Profile");
  await pressButton(moderatorPage, "Settings");
  await pressButton(moderatorPage, "Moderation Queue");
  await expect(getText(moderatorPage, "Guitar")).toBeVisible();
  await expect(getText(moderatorPage, "Hidden")).toBeVisible();
});
