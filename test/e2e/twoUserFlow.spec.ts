import { expect } from "@playwright/test";
import {
  choosePhotos,
  completeProfileSetup,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  signInWithCode,
} from "./support/actions";
import { test } from "./support/fixtures";

async function signUpAndPublish(page, server, { name, title, category, emojiName }) {
  await signInWithCode(page, server, `${name.toLowerCase()}@example.com`);
  await completeProfileSetup(page, name);
  await pressButton(page, "Not now");
  await pressButton(page, "Create listing");
  await choosePhotos(page, [emojiName]);
  await getField(page, "Title").fill(title);
  await page.getByRole("radio", { name: category }).click();
  await getButton(page, "Edit photo 1").waitFor();
  await pressButton(page, "Publish");
  await pressButton(page, "Lovely");
  await pressButton(page, "Back");
}

test("two users sign up, list, match and complete a trade that survives a restart", async ({
  server,
  openApp,
}) => {
  const ada = await openApp();
  const ben = await openApp();
  await signUpAndPublish(ada, server, {
    name: "Ada",
    title: "Bike",
    category: "Sports",
    emojiName: "bicycle",
  });
  await signUpAndPublish(ben, server, {
    name: "Ben",
    title: "Guitar",
    category: "Music",
    emojiName: "guitar",
  });

  await openTab(ada, "Discover");
  await pressButton(ada, "Save Guitar");
  await pressButton(ada, "Keep them private");
  await pressButton(ben, "Save Bike");
  await pressButton(ben, "Keep browsing");
  await pressButton(ben, "Keep them private");

  await openTab(ada, "Matches");
  await pressButton(ada, "Propose to Ben");
  await pressButton(ada, "Send offer");
  await openTab(ben, "Trades");
  await pressButton(ben, /^Ada, Guitar for Bike/);
  await pressButton(ben, "Accept");
  await pressButton(ben, "Mark Completed");
  await pressButton(ada, "Mark Completed");
  await expect(getText(ben, "Trade completed")).toBeVisible();
  const celebrationResponse = ada.waitForResponse((response) =>
    response.url().endsWith("first_trade/celebrated"),
  );
  await pressButton(ada, "Lovely");
  await celebrationResponse;

  await server.restart();
  await ada.reload();
  await openTab(ada, "Trades");
  await ada.getByRole("radio", { name: "Completed" }).click();
  await expect(getButton(ada, /^Ben, Bike for Guitar, Completed/)).toBeVisible();
});
