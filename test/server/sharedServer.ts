import { test as baseTest } from "vitest";
import { startTestServer } from "./testServer";

/**
 * Gives all tests of a file one server, which saves a startup per test. Each test creates its own
 * users, and must not depend on the absence of other users, mails or reports.
 */
export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, runTests) => {
      const server = await startTestServer();
      await runTests(server);
      await server.dispose();
    },
    { scope: "file" },
  ],
});
