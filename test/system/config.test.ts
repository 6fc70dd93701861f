import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";
import { loadConfig, VARIABLE_NAMES } from "../../backend/src/config";

function readProjectFile(filePath) {
  return readFileSync(new URL(`../../${filePath}`, import.meta.url), "utf8");
}

function loadExampleConfig(overrides) {
  return loadConfig({ ...parseEnv(readProjectFile(".env.example")), ...overrides });
}

test.each([
  ["PORT", "0"],
  ["PORT", "65536"],
  ["PORT", "80.5"],
  ["PUBLIC_URL", "swap.example.org"],
  ["SMTP_URL", "https://mail.example.org"],
  ["SMTP_URL", "smtp:mail.example.org"],
  ["MAIL_FROM", "Overfence"],
  ["CONTACT_EMAIL", "nobody"],
  ["CURRENCY", "£"],
  ["LOG_LEVEL", "verbose"],
  ["TRUST_PROXY", "1"],
  ["TRUST_PROXY", "proxy.example.org"],
  ["TRUST_PROXY", "10.0.0.0/33"],
  ["TRUST_PROXY", "0.0.0.0/0"],
  ["TRUST_PROXY", "loopback,"],
  ["MODEL_BASE_URL", "ftp://example.org"],
  ["OLLAMA_URL", "localhost:11434"],
  ["IOS_APP_ID", "app.overfence"],
  ["ANDROID_CERT_FINGERPRINTS", "AB:CD"],
])("rejects %s=%s", (name, value) => {
  expect(() => loadExampleConfig({ [name]: value })).toThrow(`Invalid ${name}: expected`);
});

test("the error for SMTP_URL omits its password", () => {
  expect(() => loadExampleConfig({ SMTP_URL: "imap://user:secret@example.org" })).toThrow(
    /^Invalid SMTP_URL(?!.*secret)/,
  );
});

test.each([
  [{ CURRENCY: " gbp " }, { currency: "GBP" }],
  [{ CURRENCY: "" }, { currency: "USD" }],
  [{ PUBLIC_URL: "https://example.org/" }, { publicUrl: "https://example.org" }],
  [{ MAIL_FROM: "Swap <swap@example.org>" }, { contactEmail: "swap@example.org" }],
])("reads %o as %o", (overrides, expectedConfig) => {
  expect(loadExampleConfig(overrides)).toMatchObject(expectedConfig);
});

test("accepts spaces and lower case in ANDROID_CERT_FINGERPRINTS", () => {
  const fingerprints = ["AB", "CD"].map((octet) => Array(32).fill(octet).join(":"));

  const { passkeys } = loadExampleConfig({
    ANDROID_CERT_FINGERPRINTS: fingerprints.join(", ").toLowerCase(),
  });

  expect(passkeys.androidFingerprints).toEqual(fingerprints);
});

test.each([".env.example", "docs/hosting.md"])("%s names every variable", (filePath) => {
  const words = readProjectFile(filePath).split(/\W+/);

  expect(VARIABLE_NAMES.filter((name) => !words.includes(name))).toEqual([]);
});
