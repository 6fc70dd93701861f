import path from "node:path";
import fastifyStatic from "@fastify/static";
import { test as baseTest, expect } from "@playwright/test";
import fastify from "fastify";
import { allowPreviewOrigins, registerDevRoutes } from "../../../dev/server/devRoutes";
import { DEV_DIRECTORY } from "../../../dev/server/expoCli";
import { startTestServer } from "../../server/testServer";

// Chromium logs each failed request by itself; the app handles those.
const NETWORK_ERROR_PATTERN = /Failed to load resource|WebSocket connection/;

export const test = baseTest.extend({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, runTests) => {
      const staticServer = fastify({ forceCloseConnections: true }).register(fastifyStatic, {
        root: path.join(DEV_DIRECTORY, "dist"),
      });
      const address = await staticServer.listen({ host: "127.0.0.1", port: 0 });
      // Passkeys need a host name.
      await runTests(address.replace("127.0.0.1", "localhost"));
      await staticServer.close();
    },
    { scope: "worker" },
  ],

  server: async ({ previewUrl }, runTest) => {
    const server = await startTestServer({
      environment: { PUBLIC_URL: previewUrl, CURRENCY: "GBP" },
      async configureApp(app, { mailbox }) {
        await allowPreviewOrigins(app, [previewUrl]);
        registerDevRoutes(app, mailbox);
      },
    });
    await runTest(server);
    await server.dispose();
  },

  safeAreaInsets: [{}, { option: true }],

  /** `openApp(user?, {preparePage}?)` opens the app on a new device. A console error fails the test. */
  openApp: async ({ browser, previewUrl, server, safeAreaInsets }, runTest) => {
    const contexts = [];
    const errors = [];
    await runTest(async (user, { preparePage } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => errors.push(error.stack));
      page.on("console", (message) => {
        if (message.type() === "error" && !NETWORK_ERROR_PATTERN.test(message.text()))
          errors.push(message.text());
      });
      const devtools = await context.newCDPSession(page);
      await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
      await preparePage?.(page, devtools);
      if (user) {
        await page.goto(`${previewUrl}/metadata.json`);
        await page.evaluate(
          (json) => sessionStorage.setItem("session", json),
          JSON.stringify({ token: user.token, userId: user.id }),
        );
      }
      await page.goto(`${previewUrl}/?apiPort=${server.port}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
