import {
  advanceTime,
  closePicker,
  createPhoto,
  createUser,
  device,
  getField,
  killApp,
  launchApp,
  launchAppAs,
  listRequests,
  openSettings,
  pressAlertButton,
  pressButton,
  pressControl,
  queryButton,
  queryFieldError,
  queryText,
  readLatestCode,
  relaunchApp,
  requestCode,
  screen,
  searchPlace,
  server,
  setNetwork,
  signIn,
  signOut,
  submitCode,
  typeText,
} from "../../../../../test/phone";

const NEW_EMAIL = "cleo@example.com";

async function openProfileSetup() {
  await launchApp();
  await signIn(NEW_EMAIL);
}

async function completeProfileSetup() {
  await typeText("Your name", "Cleo");
  await pressButton("Use my location");
  await pressControl("checkbox", "I agree to the community rules");
  await pressButton("Start swapping");
}

describe("e-mail code", () => {
  test("a returning user lands on Discover, however the address is typed", async () => {
    await createUser(server, { email: "ada@example.com" });
    await launchApp();
    await signIn(" Ada@Example.com ");
    expect(screen.getByRole("tab", { name: "Discover" })).toBeSelected();
  });

  test("a pasted code may contain spaces", async () => {
    await launchApp();
    await requestCode(NEW_EMAIL);
    await submitCode(readLatestCode().replace(/.../, "$& "));
    expect(queryButton("Start swapping")).toBeOnTheScreen();
  });

  test("a wrong code shows an error beneath the field", async () => {
    await launchApp();
    await requestCode(NEW_EMAIL);
    await submitCode(readLatestCode() === "000000" ? "111111" : "000000");
    expect(queryFieldError(/code/)).toBeOnTheScreen();
  });

  test("a new code can be requested after 30 s", async () => {
    await launchApp();
    await requestCode(NEW_EMAIL);
    expect(queryButton(/^Send a new code/)).toBeDisabled();
    await advanceTime(31_000);
    await pressButton("Send a new code");
    expect(server.mailbox.mails).toHaveLength(2);
  });

  test("an unreachable mail server asks the user to try again", async () => {
    await server.mailbox.close();
    await launchApp();
    await requestCode(NEW_EMAIL);
    expect(queryFieldError(/try again/i)).toBeOnTheScreen();
  });

  test("the session survives a relaunch", async () => {
    await openProfileSetup();
    await relaunchApp();
    expect(queryButton("Start swapping")).toBeOnTheScreen();
  });

  test("a token that the Keychain kept across an uninstall is discarded", async () => {
    await launchAppAs(await createUser(server));
    await killApp();
    device.storage.asyncStorage.clear();
    await launchApp();
    expect(queryButton("Continue with e-mail")).toBeOnTheScreen();
    expect(device.storage.secureStore.size).toBe(0);
  });
});

describe("Profile Setup", () => {
  test("requires a name, an area and agreement to the rules", async () => {
    await openProfileSetup();
    await pressButton("Start swapping");
    expect(queryFieldError(/at least 2 characters/)).toBeOnTheScreen();
    expect(queryFieldError("Choose your home area.")).toBeOnTheScreen();
    expect(queryFieldError(/agree to the community rules/)).toBeOnTheScreen();
  });

  test("the device's location leaves the phone only rounded", async () => {
    await openProfileSetup();
    await completeProfileSetup();
    const [update] = listRequests("PATCH /me");
    expect(JSON.parse(update.text)).toMatchObject({ lat: 53.48, lng: -2.25, radiusKm: 10 });
    expect(JSON.stringify(listRequests())).not.toMatch(/53\.479|2\.245/);
  });

  test("location denied leads to place search with the form intact", async () => {
    device.permissions.location = false;
    await openProfileSetup();
    await typeText("Your name", "Cleo");
    await pressButton("Use my location");
    await searchPlace("leeds", "Leeds, UK");
    expect(queryText(/^Leeds/)).toBeOnTheScreen();
    expect(getField("Your name")).toHaveDisplayValue("Cleo");
  });

  test("no fix within 10 s leads to place search", async () => {
    device.position = null;
    await openProfileSetup();
    await pressButton("Use my location");
    await advanceTime(9000);
    expect(queryButton("Use my location")).toBeBusy();
    await advanceTime(1000);
    expect(getField("Town or neighbourhood")).toBeOnTheScreen();
  });

  test("can be completed after the network drops and returns", async () => {
    await openProfileSetup();
    await setNetwork("offline");
    await setNetwork("online");
    expect(queryButton("Start swapping")).toBeEnabled();
  });

  test("a picture from the camera becomes the avatar", async () => {
    await openProfileSetup();
    await pressButton("Change picture");
    await pressAlertButton("Take photo");
    await closePicker([await createPhoto()]);
    await completeProfileSetup();
    const [update] = listRequests("PATCH /me");
    expect(JSON.parse(update.text).avatarUrl).toMatch(/^\/media\//);
  });
});

describe("passkeys", () => {
  test("the passkey offered after the first sign-in signs in with no typing", async () => {
    await openProfileSetup();
    await completeProfileSetup();
    await pressButton("Add a passkey");
    await signOut();
    await pressButton("Sign in with a passkey");
    expect(screen.getByRole("tab", { name: "Discover" })).toBeSelected();
  });

  test("a phone without passkeys is not offered one", async () => {
    device.passkeySupport = "unsupported";
    await openProfileSetup();
    await completeProfileSetup();
    expect(queryButton("Create listing")).toBeOnTheScreen();
    expect(queryButton("Add a passkey")).toBeNull();
  });

  test("cancelling the system's sheet shows no error", async () => {
    device.passkeySupport = "cancelled";
    await launchApp();
    await pressButton("Sign in with a passkey");
    expect(queryText(/didn't work/)).toBeNull();
    expect(queryButton("Sign in with a passkey")).toBeEnabled();
  });

  test("a passkey removed in Settings no longer signs in", async () => {
    await launchAppAs(await createUser(server));
    await openSettings();
    await pressButton("Passkeys");
    await pressButton("Add a passkey");
    await pressButton("Remove passkey Test phone");
    await pressAlertButton("Remove");
    await pressButton("Back");
    await pressButton(/^Sign out/);
    await pressButton("Sign in with a passkey");
    expect(queryText(/passkey didn't work/)).toBeOnTheScreen();
  });
});
