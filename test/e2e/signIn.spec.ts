import { expect } from "@playwright/test";
import { seedIfEmpty } from "../../dev/server/seed/seedNeighbourhood";
import {
  completeProfileSetup,
  getButton,
  getText,
  openTab,
  pressButton,
  signInWithCode,
} from "./support/actions";
import { test } from "./support/fixtures";

async function addVirtualAuthenticator(_page, devtools) {
  await devtools.send("WebAuthn.enable");
  await devtools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test("a passkey added after sign-up signs in without typing", async ({ server, openApp }) => {
  const page = await openApp(undefined, { preparePage: addVirtualAuthenticator });
  await signInWithCode(page, server, "ada@example.com");
  await completeProfileSetup(page, "Ada");
  await pressButton(page, "Add a passkey");
  await getText(page, "Passkey added.").waitFor();
  await openTab(page, "Profile");
  await pressButton(page, "Settings");
  await pressButton(page, /^Sign out/);

  await pressButton(page, "Sign in with a passkey");

  await openTab(page, "Profile");
  await expect(getText(page, "Ada")).toBeVisible();
});

test("the dev menu signs in as a seeded user", async ({ server, openApp }) => {
  await seedIfEmpty(server.app);
  const page = await openApp();

  await pressButton(page, "Dev menu");
  await pressButton(page, "Maya");

  await openTab(page, "Matches");
  await expect(getButton(page, "Propose to Tom")).toBeVisible();
});
