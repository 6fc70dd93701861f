import { expect } from "@playwright/test";
import { FIXED_DRAFT } from "../../fakes/fakeDraftGenerator";
import { createUser, HOME_AREA, listItems, readBody } from "../../server/clients";
import { createTraders, publishTestListing } from "../../server/scenarios";
import {
  choosePhotos,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
} from "../support/actions";
import { test } from "../support/fixtures";

async function getOnlyListing(owner) {
  const [card] = await listItems(owner, `/users/${owner.id}/listings`);
  return readBody(owner.get(`/listings/${card.id}`));
}

function waitForPush(page, title) {
  return page.waitForEvent("console", (message) => message.text() === `Push: ${title}`);
}

test("New account empty state", async ({ server, openApp }) => {
  const page = await openApp(await createUser(server));

  await expect(
    getText(page, "Nothing nearby yet — widen your radius or list something."),
  ).toBeVisible();
  await expect(getButton(page, "List something")).toBeVisible();
});

test("AI draft", async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp(user);

  // These three taps and Publish are the four that a listing takes.
  await pressButton(page, "Create listing");
  await choosePhotos(page, ["couch-and-lamp"]);
  await pressButton(page, "Draft with AI");

  await expect(getField(page, "Title")).toHaveValue(FIXED_DRAFT.title);
  await expect(getField(page, "Title")).toBeEditable();
  await expect(getField(page, "Description")).toHaveValue(FIXED_DRAFT.description);
  await expect(getField(page, "Description")).toBeEditable();
  await expect(page.getByRole("radio", { name: "Furniture" })).toBeChecked();
  await pressButton(page, "Publish");
  await pressButton(page, "Lovely");
  expect(await getOnlyListing(user)).toMatchObject({ title: FIXED_DRAFT.title, aiDrafted: true });
});

test("AI failure", async ({ server, openApp }) => {
  server.draftGenerator.error = new Error("Injected generator failure");
  const user = await createUser(server);
  const page = await openApp(user);
  await pressButton(page, "Create listing");
  await choosePhotos(page, ["couch-and-lamp"]);

  await pressButton(page, "Draft with AI");

  await expect(getText(page, "Couldn't draft — write it yourself")).toBeVisible();
  await expect(getField(page, "Title")).toHaveValue("");
  await expect(getField(page, "Description")).toHaveValue("");
  await getField(page, "Title").fill("Blue sofa");
  await page.getByRole("radio", { name: "Furniture" }).click();
  await pressButton(page, "Publish");
  await pressButton(page, "Lovely");
  expect(await getOnlyListing(user)).toMatchObject({ title: "Blue sofa", aiDrafted: false });
});

test("Radius filter", async ({ server, openApp }) => {
  await publishTestListing(await createUser(server, { lat: HOME_AREA.lat + 0.11 }));
  const page = await openApp(await createUser(server, { radiusKm: 10 }));
  await expect(getButton(page, "List something")).toBeVisible();

  await pressButton(page, /^Area and radius/);
  await getField(page, /^Radius in km/).fill("15");
  await pressButton(page, "Save changes");

  await expect(getButton(page, /^Bike/)).toContainText("12 km");
});

test("Mutual match", async ({ server, openApp }) => {
  const { ada, ben, guitar } = await createTraders(server, { showSaves: false });
  await ada.put(`/saves/${guitar.id}`);
  const adaPage = await openApp(ada);
  const benPage = await openApp(ben);
  const pushes = [
    waitForPush(adaPage, "It's a match with Ben"),
    waitForPush(benPage, "It's a match with Ada"),
  ];

  await pressButton(benPage, "Save Bike");

  await Promise.all(pushes);
  await pressButton(benPage, "Keep browsing");
  for (const page of [adaPage, benPage]) {
    await openTab(page, "Matches");
    await expect(getButton(page, /^Propose to/)).toHaveCount(1);
    await expect(getButton(page, "Bike")).toBeVisible();
    await expect(getButton(page, "Guitar")).toBeVisible();
  }
});
