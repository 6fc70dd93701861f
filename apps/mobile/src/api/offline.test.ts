import {
  advanceTime,
  blockRoute,
  createProposedTrade,
  DAY_MS,
  device,
  killApp,
  launchApp,
  launchAsAda,
  listRequests,
  openTab,
  openThread,
  pressButton,
  publishTestListing,
  pullToRefresh,
  queryButton,
  queryHeading,
  queryText,
  relaunchApp,
  sendRemoteMessages,
  server,
  setNetwork,
  typeText,
  waitForCacheWrite,
  waitForReconnection,
  waitUntilIdle,
} from "../../../../test/phone";

async function relaunchOffline() {
  await waitForCacheWrite();
  device.network = "offline";
  await relaunchApp();
}

describe("a cold start offline", () => {
  test("shows the cached Discover under the banner", async () => {
    await launchAsAda();
    await relaunchOffline();
    expect(queryText("Offline")).toBeOnTheScreen();
    expect(queryButton(/^Guitar/)).toBeOnTheScreen();
  });

  test("still has its cache on a second one, a week later", async () => {
    await launchAsAda();
    await relaunchOffline();
    await waitForCacheWrite();
    await killApp();
    jest.setSystemTime(Date.now() + 7 * DAY_MS);
    await launchApp();
    expect(queryButton(/^Guitar/)).toBeOnTheScreen();
  });

  test("shows the trades even if their tab was never opened", async () => {
    await launchAsAda(createProposedTrade);
    await relaunchOffline();
    await openTab("Trades");
    expect(queryButton(/^Ben/)).toBeOnTheScreen();
  });

  test("shows a cached thread, with sending disabled", async () => {
    const { ben, trade } = await launchAsAda(createProposedTrade);
    await openThread("Ben");
    await sendRemoteMessages(ben, trade, ["See you at noon"]);
    await relaunchOffline();
    await openThread("Ben");
    await typeText("Message", "On my way");
    expect(queryText("See you at noon")).toBeOnTheScreen();
    expect(queryButton("Send message")).toBeDisabled();
  });

  test("recovers by itself when the network returns", async () => {
    const { ben } = await launchAsAda();
    await relaunchOffline();
    await publishTestListing(ben, { title: "Kettle" });
    await setNetwork("online");
    expect(queryText("Offline")).toBeNull();
    expect(queryButton(/^Kettle/)).toBeOnTheScreen();
  });

  test("without a cache loads once the network returns", async () => {
    device.network = "offline";
    await launchAsAda();
    expect(queryHeading("No connection")).toBeOnTheScreen();
    await setNetwork("online");
    expect(queryButton(/^Guitar/)).toBeOnTheScreen();
  });
});

test("a write made offline is refused, and never sent later", async () => {
  await launchAsAda();
  await setNetwork("offline");
  await pressButton("Save Guitar");
  expect(queryText(/try again/)).toBeOnTheScreen();
  await setNetwork("online");
  expect(listRequests("PUT /saves/:id")).toEqual([]);
});

test("a server that stops responding counts as offline after 10 s", async () => {
  await launchAsAda();
  device.network = "unresponsive";
  await pullToRefresh();
  await advanceTime(10_000);
  expect(queryText("Offline")).toBeOnTheScreen();
});

test("the app recovers from a server restart without a tap", async () => {
  await launchAsAda();
  await server.stop();
  await waitUntilIdle();
  expect(queryText("Offline")).toBeOnTheScreen();
  await server.start();
  await waitForReconnection();
  expect(queryText("Offline")).toBeNull();
});

test("one route that keeps failing is retried no faster than the socket reconnects", async () => {
  await launchAsAda();
  blockRoute("GET /listings");
  await pullToRefresh();
  await advanceTime(5000);
  expect(listRequests("GET /listings").length).toBeLessThan(15);
});

test("an idle screen sends no requests for a minute", async () => {
  await launchAsAda(createProposedTrade);
  await openThread("Ben");
  const requestCount = listRequests().length;
  await advanceTime(60_000);
  expect(listRequests()).toHaveLength(requestCount);
});

test("the token is never written outside the secure store", async () => {
  const { ada } = await launchAsAda();
  await setNetwork("offline");
  await pullToRefresh();
  await waitForCacheWrite();
  expect(JSON.stringify([...device.storage.asyncStorage])).not.toContain(ada.token);
});
