import { test as baseTest } from "vitest";
import { startTestServer } from "./testServer";

export * from "./clients";
export * from "./photos";
export * from "./scenarios";
export * from "./testServer";

/** Gives each test that names `server` its own server and database. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  server: async ({}, runTest) => {
    const server = await startTestServer();
    await runTest(server);
    await server.dispose();
  },
});
