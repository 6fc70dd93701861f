import { waitForStableScreen } from "../e2e/support/actions";
import { test } from "../e2e/support/fixtures";
import { SCREEN_TOURS } from "../e2e/support/screenTours";
import { STATE_TOURS } from "../e2e/support/stateTours";

const DEVICES = [
  { viewport: { width: 320, height: 693 }, insets: { top: 44, bottom: 28 } },
  { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
];
const CELEBRATION_DURATION_MS = 1100;
const HIDE_DEV_MENU_STYLE = '[aria-label="Dev menu"] { display: none }';

for (const { viewport, insets } of DEVICES) {
  for (const colorScheme of ["light", "dark"]) {
    const variantName = `${viewport.width}-${colorScheme}`;

    test.describe(variantName, () => {
      test.use({ viewport, colorScheme, safeAreaInsets: insets, deviceScaleFactor: 2 });

      for (const [tourName, runTour] of Object.entries({ ...SCREEN_TOURS, ...STATE_TOURS })) {
        async function saveScreenshot(page, screenName, options) {
          await waitForStableScreen(page, options);
          if (screenName.endsWith("celebration"))
            await page.waitForTimeout(CELEBRATION_DURATION_MS);
          await page.screenshot({
            path: `screenshots/${variantName}/${tourName}.${screenName}.png`,
            style: HIDE_DEV_MENU_STYLE,
          });
        }

        test(tourName, ({ server, openApp }) =>
          runTour({ server, openApp, inspect: saveScreenshot }),
        );
      }
    });
  }
}
