// Each tour navigates through screens and calls `inspect(page, name)` on every one. The
// accessibility tests and `npm run screenshots` share them.
import { seedIfEmpty } from "../../../dev/server/seed/seedNeighbourhood";
import { createUser } from "../../server/clients";
import {
  choosePhotos,
  completeProfileSetup,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  submitEmailCode,
} from "./actions";

/** Keeps notification toasts from covering the screens. */
export const SILENT_PROFILE = { notifyMatches: false, notifyTrades: false, notifyMessages: false };

async function openSeededApp({ server, openApp }) {
  await seedIfEmpty(server.app);
  return openApp(
    await createUser(server, {
      email: "maya@example.com",
      displayName: "Maya",
      isModerator: true,
      ...SILENT_PROFILE,
    }),
  );
}

async function visitSignInScreens({ server, openApp, inspect }) {
  const page = await openApp();
  await getButton(page, "Continue with e-mail").waitFor();
  await inspect(page, "welcome");
  await pressButton(page, "Continue with e-mail");
  await getField(page, "E-mail address").fill("ada@example.com");
  await inspect(page, "email");
  await pressButton(page, "Send code");
  await getField(page, "Code").fill("123");
  await inspect(page, "code");
  await submitEmailCode(page, server, "ada@example.com");
  await getField(page, "Your name").waitFor();
  await inspect(page, "profile-setup");
  await completeProfileSetup(page, "Ada");
  await getButton(page, "Not now").waitFor();
  await inspect(page, "passkey-offer");
}

async function visitBrowsingScreens(fixtures) {
  const { inspect } = fixtures;
  const page = await openSeededApp(fixtures);
  await getButton(page, "Show map").waitFor();
  await inspect(page, "discover");
  await pressButton(page, "Show map");
  await getButton(page, /^Pin:/).last().click();
  await inspect(page, "discover-map");
  await pressButton(page, "Saved");
  await inspect(page, "saved");
  await getButton(page, /^Electric guitar/).click();
  await inspect(page, "listing");
  await pressButton(page, "View photo 1");
  await inspect(page, "photo-viewer");
  await pressButton(page, "Back");
  await getButton(page, "Block owner").scrollIntoViewIfNeeded();
  await inspect(page, "listing-end");
  await pressButton(page, "Report");
  await inspect(page, "report");
  for (let screenCount = 0; screenCount < 3; screenCount++) await pressButton(page, "Back");
  await openTab(page, "Matches");
  await inspect(page, "matches");
  await pressButton(page, "Save Kitchen radio");
  await getButton(page, "Keep browsing").waitFor();
  await inspect(page, "match-celebration");
  await pressButton(page, "Propose");
  await getField(page, "Cash in GBP").fill("20");
  await inspect(page, "offer");
}

async function visitComposerScreens({ server, openApp, inspect }) {
  const page = await openApp(await createUser(server));
  await pressButton(page, "Create listing");
  await inspect(page, "create");
  await choosePhotos(page, ["couch-and-lamp", "chair"]);
  await pressButton(page, "Edit photo 2");
  await pressButton(page, "Draft with AI");
  await getButton(page, "Undo draft").waitFor();
  await inspect(page, "create-drafted");
  await page.getByRole("radio", { name: "Like new" }).scrollIntoViewIfNeeded();
  await inspect(page, "create-details");
  await page.getByText("Others only ever see").scrollIntoViewIfNeeded();
  await inspect(page, "create-location");
  await pressButton(page, "Publish");
  await getButton(page, "Lovely").waitFor();
  await inspect(page, "badge-celebration");
  await pressButton(page, "Lovely");
  await inspect(page, "own-listing");
}

async function visitTradeScreens(fixtures) {
  const { inspect } = fixtures;
  const page = await openSeededApp(fixtures);
  await openTab(page, "Trades");
  await inspect(page, "trades");
  await pressButton(page, /^Priya/);
  await inspect(page, "thread");
  await pressButton(page, "Accept");
  await getButton(page, "Mark Completed").waitFor();
  await pressButton(page, "Plan a meetup");
  await getField(page, "Meeting place").fill("Outside the library");
  await getField(page, "Town or neighbourhood").fill("Hackney");
  await getButton(page, /^Hackney/)
    .first()
    .click();
  await inspect(page, "meetup");
  await pressButton(page, "Suggest meetup");
  await getText(page, "Not agreed yet").waitFor();
  await inspect(page, "thread-accepted");
}

async function visitAccountScreens(fixtures) {
  const { inspect } = fixtures;
  const page = await openSeededApp(fixtures);
  await openTab(page, "Profile");
  await inspect(page, "profile");
  await pressButton(page, "Edit profile");
  await inspect(page, "edit-profile");
  await pressButton(page, "Back");
  await pressButton(page, "Settings");
  await inspect(page, "settings");
  for (const screenTitle of ["Area and radius", "Moderation Queue", "Passkeys", "Blocked users"]) {
    await pressButton(page, new RegExp(`^${screenTitle}`));
    await inspect(page, screenTitle.toLowerCase().replaceAll(" ", "-"));
    await pressButton(page, "Back");
  }
  await page.getByText("GeoNames").scrollIntoViewIfNeeded();
  await inspect(page, "settings-end");
}

export const SCREEN_TOURS = {
  "sign-in": visitSignInScreens,
  browsing: visitBrowsingScreens,
  composer: visitComposerScreens,
  trade: visitTradeScreens,
  account: visitAccountScreens,
};
