import { expect } from "@playwright/test";
import { createUser, listItems, readBody } from "../../server/clients";
import {
  createAcceptedTrade,
  createProposedTrade,
  createTraders,
  proposeSwap,
  publishTestListing,
} from "../../server/scenarios";
import { getButton, getField, getText, openTab, openThread, pressButton } from "../support/actions";
import { test } from "../support/fixtures";

async function getListingStatus(owner, listing) {
  return (await readBody(owner.get(`/listings/${listing.id}`))).status;
}

test("Cash-only rejection", async ({ server, openApp }) => {
  const { ada } = await createTraders(server);
  const page = await openApp(ada);
  await pressButton(page, /^Guitar/);
  await pressButton(page, "Propose Trade");
  await page.getByRole("checkbox", { name: "Guitar" }).uncheck();

  await getField(page, "Cash in GBP").fill("50");
  await pressButton(page, "Send offer");

  await expect(getText(page, "Trades need at least one item or skill.")).toBeVisible();
});

test("Accept cancels overlapping trades", async ({ server, openApp }) => {
  const { ben, guitar } = await createProposedTrade(server);
  const cleo = await createUser(server, { displayName: "Cleo" });
  await proposeSwap(cleo, await publishTestListing(cleo, { title: "Tent" }), guitar);
  await cleo.post("/badges/first_listing/celebrated");
  const benPage = await openApp(ben);
  const cleoPage = await openApp(cleo);
  await openThread(cleoPage, "Ben");
  await openThread(benPage, "Ada");

  await pressButton(benPage, "Accept");

  await expect(getText(cleoPage, "Cancelled")).toBeVisible();
  await expect(getText(cleoPage, /item no longer available/).first()).toBeVisible();
  expect(await getListingStatus(ben, guitar)).toBe("pending");
});

test("Completion and badge", async ({ server, openApp }) => {
  const { ada, ben, bike, guitar } = await createAcceptedTrade(server);
  const adaPage = await openApp(ada);
  const benPage = await openApp(ben);
  await openThread(adaPage, "Ben");
  await openThread(benPage, "Ada");

  await pressButton(adaPage, "Mark Completed");
  await pressButton(benPage, "Mark Completed");

  await expect(getText(adaPage, "New badge: First trade")).toBeVisible();
  await pressButton(adaPage, "Lovely");
  await expect(getText(adaPage, "Trade completed")).toBeVisible();
  expect([await getListingStatus(ada, bike), await getListingStatus(ben, guitar)]).toEqual([
    "traded",
    "traded",
  ]);
  await expect
    .poll(() => listItems(ada, "/badges"))
    .toContainEqual(expect.objectContaining({ code: "first_trade", celebrated: true }));

  await adaPage.reload();
  await openTab(adaPage, "Profile");
  await expect(adaPage.getByRole("img", { name: "Completed trades: 1" })).toBeVisible();
  await expect(adaPage.getByRole("img", { name: "First trade badge: Earned" })).toBeVisible();
  await expect(getButton(adaPage, "Lovely")).toBeHidden();
});
