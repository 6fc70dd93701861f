import { ScrollView } from "react-native";
import {
  advanceTime,
  createProposedTrade,
  createTraders,
  createUser,
  device,
  holdNextRequest,
  killApp,
  launchAppAs,
  launchAppFromNotification,
  launchAsAda,
  listLabels,
  listNotificationTitles,
  openTab,
  openThread,
  pressButton,
  pressNotification,
  proposeSwap,
  publishTestListing,
  queryButton,
  readBody,
  relaunchApp,
  runRemotely,
  sendRemoteMessages,
  server,
  setAppState,
  signOut,
  waitUntilIdle,
} from "../../../../test/phone";

const MATCH_TITLE = expect.stringContaining("a match with Ben");

async function createSavedGuitar() {
  const scenario = await createTraders(server);
  await readBody(scenario.ada.put(`/saves/${scenario.guitar.id}`));
  return scenario;
}

function completeMatchRemotely({ ben, bike }) {
  return runRemotely(ben.put(`/saves/${bike.id}`));
}

test.each(["active", "background"])("a match notifies an app that is %s", async (appState) => {
  const scenario = await launchAsAda(createSavedGuitar);
  await setAppState(appState);
  await completeMatchRemotely(scenario);
  expect(listNotificationTitles()).toEqual([MATCH_TITLE]);
});

test("a match made while the app was closed notifies at the next launch only", async () => {
  const scenario = await createSavedGuitar();
  await completeMatchRemotely(scenario);
  await launchAppAs(scenario.ada);
  expect(listNotificationTitles()).toEqual([MATCH_TITLE]);
  device.notifications.clear();
  await relaunchApp();
  expect(listNotificationTitles()).toEqual([]);
});

test("with notifications denied, only the tab's count shows a match", async () => {
  device.permissions.notifications = false;
  await completeMatchRemotely(await launchAsAda(createSavedGuitar));
  expect(listNotificationTitles()).toEqual([]);
  expect(listLabels("tab", /^Matches/)).toEqual(["Matches, 1 new"]);
});

test("looking at Matches clears its count", async () => {
  await completeMatchRemotely(await launchAsAda(createSavedGuitar));
  await openTab("Matches, 1 new");
  expect(listLabels("tab", /^Matches/)).toEqual(["Matches"]);
});

test.each(["active", "background"])(
  "a tap opens the match in an app that is %s",
  async (appState) => {
    await completeMatchRemotely(await launchAsAda(createSavedGuitar));
    await pressButton("Saved");
    await setAppState(appState);
    await pressNotification();
    expect(queryButton("Propose to Ben")).toBeOnTheScreen();
  },
);

test("a tap opens the match from a cold start", async () => {
  await completeMatchRemotely(await launchAsAda(createSavedGuitar));
  await killApp();
  await launchAppFromNotification();
  expect(queryButton("Propose to Ben")).toBeOnTheScreen();
});

test("a newer match does not scroll the list back to the tapped one", async () => {
  const { ada, ben, bike } = await launchAsAda(createSavedGuitar);
  await completeMatchRemotely({ ben, bike });
  await pressNotification();
  await advanceTime(1000);
  ScrollView.prototype.scrollTo.mockClear();
  const cleo = await createUser(server, { displayName: "Cleo" });
  const kettle = await publishTestListing(cleo, { title: "Kettle" });
  await runRemotely(ada.put(`/saves/${kettle.id}`));
  await runRemotely(cleo.put(`/saves/${bike.id}`));
  expect(queryButton("Propose to Cleo")).toBeOnTheScreen();
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test("a tap on an offer opens its thread", async () => {
  const { ben, bike, guitar } = await launchAsAda();
  await proposeSwap(ben, guitar, bike);
  await waitUntilIdle();
  await pressNotification();
  expect(queryButton("Accept")).toBeOnTheScreen();
});

test("a message in the thread being read does not notify", async () => {
  const { ben, trade } = await launchAsAda(createProposedTrade);
  await openThread("Ben");
  holdNextRequest("POST /threads/:id/read");
  await sendRemoteMessages(ben, trade, ["Hello"]);
  expect(listNotificationTitles()).toEqual([]);
});

test("a message in a thread opened over another one does not notify", async () => {
  const { bike } = await launchAsAda(createProposedTrade);
  await openThread("Ben");
  const cleo = await createUser(server, { displayName: "Cleo" });
  const trade = await proposeSwap(cleo, await publishTestListing(cleo), bike);
  await waitUntilIdle();
  await pressNotification();
  holdNextRequest("POST /threads/:id/read");
  await sendRemoteMessages(cleo, trade, ["Hello"]);
  expect(listNotificationTitles()).toEqual([]);
});

test("a message in the open thread notifies an app in the background", async () => {
  const { ben, trade } = await launchAsAda(createProposedTrade);
  await openThread("Ben");
  await setAppState("background");
  await sendRemoteMessages(ben, trade, ["Hello"]);
  expect(listNotificationTitles()).toEqual(["New message from Ben"]);
});

test("signing out clears the notification tray", async () => {
  await completeMatchRemotely(await launchAsAda(createSavedGuitar));
  await signOut();
  expect(listNotificationTitles()).toEqual([]);
});
