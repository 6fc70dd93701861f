import { setBackgroundColorAsync } from "expo-system-ui";
import { StatusBar, Switch } from "react-native";
import {
  createProposedTrade,
  DAY_MS,
  device,
  failNextRequest,
  getField,
  launchAsAda,
  listDocumentFiles,
  openComposer,
  openSettings,
  openTab,
  openThread,
  pressAlertButton,
  pressButton,
  pressRadio,
  pullToRefresh,
  queryButton,
  queryHeading,
  queryText,
  readBody,
  relaunchApp,
  screen,
  sendEvent,
  server,
  setAppState,
  setNetwork,
  signIn,
  signOut,
  typeText,
  waitForCacheWrite,
} from "../../../../../test/phone";
import { darkPalette } from "../../theme/palettes";

async function openSettingsAsAda() {
  const scenario = await launchAsAda();
  await openSettings();
  return scenario;
}

function getStatusBarStyle() {
  return screen.UNSAFE_getByType(StatusBar).props.barStyle;
}

/** A native switch takes its name only from accessibilityLabel. */
function getSwitch(accessibilityLabel) {
  return screen
    .UNSAFE_getAllByType(Switch)
    .find(({ props }) => props.accessibilityLabel === accessibilityLabel);
}

function serializeKeyValueStorage() {
  return JSON.stringify([...device.storage.asyncStorage, ...device.storage.secureStore]);
}

describe("appearance", () => {
  test("Dark applies at once to the screen, the status bar and system controls", async () => {
    await openSettingsAsAda();
    await pressRadio("Dark");
    expect(queryHeading("Settings")).toHaveStyle({ color: darkPalette.heading });
    expect(getStatusBarStyle()).toBe("light-content");
    expect(device.colorSchemeOverride).toBe("dark");
  });

  test("Dark is the only theme rendered at the next launch, even offline", async () => {
    await openSettingsAsAda();
    await setNetwork("offline");
    await pressRadio("Dark");
    setBackgroundColorAsync.mockClear();
    await relaunchApp();
    expect(setBackgroundColorAsync.mock.calls).toEqual([[darkPalette.canvas]]);
  });

  test("System follows the phone again after an explicit choice", async () => {
    device.systemColorScheme = "dark";
    await openSettingsAsAda();
    await pressRadio("Light");
    await pressRadio("System");
    expect(getStatusBarStyle()).toBe("light-content");
  });
});

describe("switches", () => {
  test.each([
    ["Messages", "notifyMessages", false],
    ["Owners see my saves", "showSaves", true],
  ])("%s sets %s to %s", async (label, setting, value) => {
    const { ada } = await openSettingsAsAda();
    await sendEvent(getSwitch(label), "valueChange", value);
    expect(await readBody(ada.get("/me"))).toMatchObject({ [setting]: value });
  });

  test("a failed change switches back with a message", async () => {
    await openSettingsAsAda();
    failNextRequest("PATCH /me", "The server is busy.");
    await sendEvent(getSwitch("Matches"), "valueChange", false);
    expect(getSwitch("Matches").props.value).toBe(true);
    expect(queryText("The server is busy.")).toBeOnTheScreen();
  });
});

test("the notification permission is checked again on resume", async () => {
  device.permissions.notifications = false;
  await openSettingsAsAda();
  await pressButton(/^Allow notifications/);
  await setAppState("background");
  device.permissions.notifications = true;
  await setAppState("active");
  expect(queryButton(/^Allow notifications/)).toBeNull();
});

test("an edited name shows on Profile", async () => {
  await launchAsAda();
  await openTab("Profile");
  await pressButton("Edit profile");
  await typeText("Your name", "Ada L");
  await pressButton("Save changes");
  expect(queryText("Ada L")).toBeOnTheScreen();
});

describe("signing out", () => {
  test("ends the server's session", async () => {
    const { ada } = await launchAsAda();
    await signOut();
    expect(await ada.get("/me")).toMatchObject({ statusCode: 401 });
  });

  test("removes the token and the cached data from the phone, even offline", async () => {
    const { ada } = await launchAsAda();
    await waitForCacheWrite();
    expect(serializeKeyValueStorage()).toContain("Guitar");
    await setNetwork("offline");
    await signOut();
    await waitForCacheWrite();
    expect(serializeKeyValueStorage()).not.toContain("Guitar");
    expect(serializeKeyValueStorage()).not.toContain(ada.token);
  });

  test("leaves nothing for the next user to see", async () => {
    const { ben } = await launchAsAda(createProposedTrade);
    await typeText("Search listings", "guitar");
    await openThread("Ben");
    await typeText("Message", "Unsent words");
    await pressButton("Back");
    await signOut();
    await signIn(ben.email);
    expect(getField("Search listings")).toHaveDisplayValue("");
    await openThread("Ada");
    expect(getField("Message")).toHaveDisplayValue("");
  });

  test("happens by itself on a 401", async () => {
    await launchAsAda();
    server.clock.advanceTime(32 * DAY_MS);
    await pullToRefresh();
    expect(queryButton("Continue with e-mail")).toBeOnTheScreen();
  });
});

describe("deleting the account", () => {
  test("says what goes, and can be cancelled", async () => {
    const { ada } = await openSettingsAsAda();
    await pressButton(/^Delete my account/);
    expect(device.alert.message).toMatch(/profile, listings, photos/);
    await pressAlertButton("Cancel");
    expect(await ada.get("/me")).toMatchObject({ statusCode: 200 });
  });

  test("signs out and erases the drafts", async () => {
    const { ada } = await openComposer();
    await typeText("Title", "Oak table");
    await pressButton("Back");
    await openSettings();
    await pressButton(/^Delete my account/);
    await pressAlertButton("Delete everything");
    expect(await ada.get("/me")).toMatchObject({ statusCode: 401 });
    expect(queryButton("Continue with e-mail")).toBeOnTheScreen();
    expect(listDocumentFiles()).toEqual([]);
  });
});
