import { expect } from "@playwright/test";
import axe from "axe-core";
import { waitForStableScreen } from "./support/actions";
import { test } from "./support/fixtures";
import { SCREEN_TOURS } from "./support/screenTours";
import { STATE_TOURS } from "./support/stateTours";

async function expectNoSeriousViolation(page, screenName, options) {
  await waitForStableScreen(page, options);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ["violations"] }),
  );
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, screenName).toEqual([]);
}

for (const colorScheme of ["light", "dark"]) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: "reduce" } });

    for (const [tourName, runTour] of Object.entries({ ...SCREEN_TOURS, ...STATE_TOURS })) {
      test(`axe finds no serious violation on the ${tourName} screens`, async ({
        server,
        openApp,
      }) => {
        await runTour({ server, openApp, inspect: expectNoSeriousViolation });
      });
    }
  });
}
