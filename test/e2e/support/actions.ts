import { expect } from "@playwright/test";
import { renderPicture } from "../../../dev/server/seed/pictures";

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

/** Screens beneath the current one stay in the page, so this matches visible text only. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export async function openThread(page, counterpartName) {
  await openTab(page, "Trades");
  await pressButton(page, new RegExp(`^${counterpartName},`));
}

/** Waits until nothing is loading, unless `isLoading` is the expected state, and images are decoded. */
export async function waitForStableScreen(page, { isLoading = false } = {}) {
  // Lists measure their rows over a few frames, and offer no event for it.
  await page.waitForTimeout(200);
  if (!isLoading) await expect(page.getByRole("progressbar")).toHaveCount(0);
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        image.getBoundingClientRect().top > innerHeight ||
        image.getBoundingClientRect().left > innerWidth,
    ),
  );
}

export async function signInWithCode(page, server, email) {
  await pressButton(page, "Continue with e-mail");
  await getField(page, "E-mail address").fill(email);
  await pressButton(page, "Send code");
  await submitEmailCode(page, server, email);
}

export async function submitEmailCode(page, server, email) {
  await getField(page, "Code").waitFor();
  await getField(page, "Code").fill(server.mailbox.findLatestCode(email));
  await pressButton(page, "Sign in");
}

/** Ends at the passkey offer over Discover. */
export async function completeProfileSetup(page, displayName) {
  await getField(page, "Your name").fill(displayName);
  await pressButton(page, "Search a place");
  await getField(page, "Town or neighbourhood").fill("Hackney");
  await getButton(page, /^Hackney/)
    .first()
    .click();
  await page.getByRole("checkbox", { name: "I agree to the community rules" }).click();
  await pressButton(page, "Start swapping");
}

export async function choosePhotos(page, emojiNames) {
  const fileChooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, "Choose photos");
  const files = emojiNames.map(async (name) => ({
    name: `${name}.jpg`,
    mimeType: "image/jpeg",
    buffer: await renderPicture(name),
  }));
  await (await fileChooserPromise).setFiles(await Promise.all(files));
}
