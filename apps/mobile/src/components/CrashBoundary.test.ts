import Bugsnag from "@bugsnag/expo";
import {
  device,
  launchApp,
  launchAsAda,
  pressButton,
  queryButton,
  queryHeading,
  stubNextResponse,
} from "../../../../test/phone";

/** A listing without its fields makes Listing Detail throw while it renders. */
async function crashListingDetail() {
  stubNextResponse("GET /listings/:id", 200, {});
  await pressButton(/^Guitar/);
  // React logs each error that a boundary catches.
  console.error.mockClear();
}

test("a crashed screen offers a way back", async () => {
  await launchAsAda();
  await crashListingDetail();
  expect(queryHeading("Something went wrong")).toBeOnTheScreen();
  await pressButton("Back");
  expect(queryButton(/^Guitar/)).toBeOnTheScreen();
});

test("Try again loads a crashed screen afresh", async () => {
  await launchAsAda();
  await crashListingDetail();
  await pressButton("Try again");
  expect(queryButton("Propose Trade")).toBeOnTheScreen();
});

test("with a key, Bugsnag receives the crash and the user's id", async () => {
  device.buildSettings.bugsnagApiKey = "test-key";
  const { ada } = await launchAsAda();
  await crashListingDetail();
  expect(Bugsnag.setUser).toHaveBeenLastCalledWith(ada.id);
  expect(Bugsnag.notify).toHaveBeenCalledWith(expect.any(TypeError));
});

test("Bugsnag records no breadcrumbs that carry coordinates", async () => {
  device.buildSettings.bugsnagApiKey = "test-key";
  await launchApp();
  const [{ enabledBreadcrumbTypes }] = Bugsnag.start.mock.lastCall;
  expect(enabledBreadcrumbTypes).not.toContain("request");
  expect(enabledBreadcrumbTypes).not.toContain("log");
});

test("without a key, Bugsnag is never called", async () => {
  await launchAsAda();
  await crashListingDetail();
  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});
