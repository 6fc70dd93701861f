import { readdirSync } from "node:fs";
import { expect } from "vitest";
import { createUser, test } from "../server";
import { runAdminCommand } from "./support/commands";
import { runPragma } from "./support/databaseFile";
import { createTestDirectory } from "./support/fixtures";

function createFailureMatcher(expectedText) {
  return { exitCode: 1, stdout: "", errorLines: [expect.stringContaining(expectedText)] };
}

test("grant-moderator takes effect in the running server", async ({ server }) => {
  const user = await createUser(server, { email: "ada@example.com" });

  await runAdminCommand(server.dataDirectory, "grant-moderator", " Ada@Example.com ");

  expect((await user.get("/moderation/reports")).statusCode).toBe(200);
});

test("revoke-moderator takes effect in the running server", async ({ server }) => {
  const moderator = await createUser(server, { isModerator: true });

  await runAdminCommand(server.dataDirectory, "revoke-moderator", moderator.email);

  expect((await moderator.get("/moderation/reports")).statusCode).toBe(403);
});

test.for([
  [[], "Usage:"],
  [["backup"], "Usage:"],
  [["promote", "ada@example.com"], "Usage:"],
  [["grant-moderator", "ada@example.com", "ben@example.com"], "Usage:"],
  [["grant-moderator", "ada"], "Invalid EMAIL"],
  [["grant-moderator", "nobody@example.com"], "No account has the e-mail address"],
])("the arguments %j fail with %s", async ([commandArguments, expectedText], { server }) => {
  const result = await runAdminCommand(server.dataDirectory, ...commandArguments);

  expect(result).toEqual(createFailureMatcher(expectedText));
});

test("a DATA_DIR without a database is rejected and stays empty", async () => {
  const dataDirectory = createTestDirectory();

  const result = await runAdminCommand(dataDirectory, "grant-moderator", "ada@example.com");

  expect(result).toEqual(createFailureMatcher("Invalid DATA_DIR"));
  expect(readdirSync(dataDirectory)).toEqual([]);
});

test("grant-moderator does not migrate the database of an older server", async ({ server }) => {
  const user = await createUser(server);
  runPragma(server.dataDirectory, "user_version = 1");

  const result = await runAdminCommand(server.dataDirectory, "grant-moderator", user.email);

  expect(result).toEqual(createFailureMatcher("has pending migrations"));
});
