import { chmodSync, readdirSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { getDatabasePath } from "../../backend/src/paths";
import { runServerUntilExit } from "./support/commands";
import { createTestDirectory, deployServer } from "./support/fixtures";
import { startSilentServer } from "./support/network";

async function expectStartupError(overrides, expectedText) {
  expect(await runServerUntilExit(overrides)).toMatchObject({
    exitCode: 1,
    errorLines: [expect.stringContaining(expectedText)],
  });
}

test.each(["PORT", "HOST", "PUBLIC_URL", "DATA_DIR", "SMTP_URL", "MAIL_FROM"])(
  "a missing %s stops startup with one line that names it",
  (name) => expectStartupError({ [name]: undefined }, `Missing environment variable ${name}`),
);

test.each([
  ["PORT", "eighty"],
  ["TRUST_PROXY", "true"],
])("%s=%s stops startup with one line that names it", (name, value) =>
  expectStartupError({ [name]: value }, `Invalid ${name}`),
);

test("every invalid variable is reported at once", async () => {
  const { errorLines } = await runServerUntilExit({ HOST: "", CURRENCY: "coins" });

  expect(errorLines.sort()).toEqual([
    'Invalid CURRENCY: expected an ISO 4217 code, received "coins"',
    "Missing environment variable HOST",
  ]);
});

test("a busy port stops startup with one line that names it", async () => {
  const port = await startSilentServer();

  await expectStartupError({ PORT: String(port) }, `PORT ${port}`);
});

test("a DATA_DIR that is a file stops startup", async () => {
  const filePath = path.join(createTestDirectory(), "file");
  writeFileSync(filePath, "");

  await expectStartupError({ DATA_DIR: filePath }, `DATA_DIR ${filePath}`);
});

// File modes do not restrict root.
test.skipIf(process.getuid?.() === 0)("a read-only DATA_DIR stops startup", async () => {
  const dataDirectory = createTestDirectory();
  chmodSync(dataDirectory, 0o500);

  await expectStartupError({ DATA_DIR: dataDirectory }, `DATA_DIR ${dataDirectory}`);
});

test("a database file in another format stops startup", async () => {
  const dataDirectory = createTestDirectory();
  writeFileSync(getDatabasePath(dataDirectory), "plain text ".repeat(100));

  await expectStartupError(
    { DATA_DIR: dataDirectory },
    `DATA_DIR ${dataDirectory}: file is not a database`,
  );
});

test("only the server's user can read the files that it creates", async () => {
  const { dataDirectory } = await deployServer();

  const sharedFileNames = readdirSync(dataDirectory).filter(
    (fileName) => statSync(path.join(dataDirectory, fileName)).mode & 0o077,
  );

  expect(sharedFileNames).toEqual([]);
});
