import { expect } from "@playwright/test";
import sharp from "sharp";
import { createUser } from "../../server/clients";
import { createProposedTrade } from "../../server/scenarios";
import { getButton, getField, getText, openTab, openThread, pressButton } from "../support/actions";
import { test } from "../support/fixtures";

const LIGHT_CANVAS_COLOR = "#F7F8FA";
const DARK_CANVAS_COLOR = "#0B1219";

/** Returns the rendered colour of the screen's left gutter. */
async function readCanvasColor(page) {
  const screenshot = await page.screenshot({ clip: { x: 0, y: 10, width: 1, height: 1 } });
  const pixel = await sharp(screenshot).removeAlpha().raw().toBuffer();
  return `#${pixel.toString("hex").toUpperCase()}`;
}

test("Offline", async ({ server, openApp }) => {
  const { ada, trade } = await createProposedTrade(server);
  const page = await openApp(ada);
  await openTab(page, "Trades");
  await page.waitForFunction((tradeId) => JSON.stringify(localStorage).includes(tradeId), trade.id);
  // The page itself needs the network to reload, so the server stops first.
  await server.stop();
  await page.reload({ waitUntil: "networkidle" });
  await page.context().setOffline(true);

  await openThread(page, "Ben");
  await getField(page, "Message").fill("Are you there?");

  await expect(getText(page, "You give Bike")).toBeVisible();
  await expect(getText(page, "Offline")).toBeVisible();
  await expect(getButton(page, "Send message")).toBeDisabled();
});

test("Appearance", async ({ server, openApp }) => {
  const page = await openApp(await createUser(server));
  await openTab(page, "Profile");
  await pressButton(page, "Settings");
  expect(await readCanvasColor(page)).toBe(LIGHT_CANVAS_COLOR);

  await page.getByRole("radio", { name: "Dark" }).click();

  expect(await readCanvasColor(page)).toBe(DARK_CANVAS_COLOR);
  await pressButton(page, "Back");
  for (const tabName of ["Discover", "Matches", "Trades", "Profile"]) {
    await openTab(page, tabName);
    expect(await readCanvasColor(page)).toBe(DARK_CANVAS_COLOR);
  }
  await page.reload();
  await getButton(page, "List something").waitFor();
  expect(await readCanvasColor(page)).toBe(DARK_CANVAS_COLOR);
});
