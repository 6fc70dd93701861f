import { expect } from "@playwright/test";
import { createUser } from "../server/clients";
import { choosePhotos, getButton, getField, pressButton } from "./support/actions";
import { test } from "./support/fixtures";

test("a draft written offline is published with its photo after a reload", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server));
  await pressButton(page, "Create listing");
  await server.stop();
  await choosePhotos(page, ["bicycle"]);
  await getButton(page, "Retry photo 1").waitFor();
  await getField(page, "Title").fill("City bike");
  await page.getByRole("radio", { name: "Sports" }).click();
  await pressButton(page, "Back");
  await server.start();
  await page.reload();

  await pressButton(page, "Create listing");
  await pressButton(page, "Resume City bike");
  await pressButton(page, "Publish");

  await pressButton(page, "Lovely");
  await expect(page.getByRole("heading", { name: "City bike" })).toBeVisible();
});
