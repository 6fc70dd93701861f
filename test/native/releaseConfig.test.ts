import { expect, test } from "vitest";
import { EXPO_CLI_PATH, RELEASE_DIRECTORY, runNodeScript } from "./expoCli";

const SERVER_URL = "https://swap.example";

/** Returns the configuration that a build embeds in the app. */
async function readPublicConfig(variables: Record<string, string | undefined>) {
  const cliArguments = [EXPO_CLI_PATH, "config", "--type", "public", "--json"];
  return JSON.parse(await runNodeScript(cliArguments, RELEASE_DIRECTORY, variables));
}

test.each([undefined, "http://swap.example", "swap.example"])(
  "rejects SERVER_URL %s",
  async (value) => {
    await expect(readPublicConfig({ SERVER_URL: value })).rejects.toThrow(
      `Invalid SERVER_URL: a release build needs an https:// URL, received "${value ?? ""}"`,
    );
  },
);

test.each([
  ["APP_ID", "org.my-town.swap"],
  ["BUILD_NUMBER", "1.2"],
])("rejects %s %s", async (name, value) => {
  await expect(readPublicConfig({ SERVER_URL, [name]: value })).rejects.toThrow(`Invalid ${name}`);
});

test("embeds SERVER_URL in canonical form", async () => {
  const { extra } = await readPublicConfig({ SERVER_URL: " HTTPS://Swap.Example/ " });

  expect(extra.serverUrl).toBe(SERVER_URL);
});

test("embeds the Bugsnag key", async () => {
  const { extra } = await readPublicConfig({ SERVER_URL, BUGSNAG_API_KEY: "bugsnag-key" });

  expect(extra.bugsnagApiKey).toBe("bugsnag-key");
});

test.each([
  { key: "", expected: false },
  { key: "maps-key", expected: true },
])("sets hasGoogleMapsKey to $expected for the key $key", async ({ key, expected }) => {
  const { extra } = await readPublicConfig({ SERVER_URL, GOOGLE_MAPS_ANDROID_KEY: key });

  expect(extra.hasGoogleMapsKey).toBe(expected);
});
