import {
  advanceTime,
  createProposedTrade,
  device,
  dropSocket,
  getField,
  getVisibleList,
  holdNextResponse,
  launchAppAs,
  launchAsAda,
  listItems,
  listLabels,
  openTab,
  openThread,
  pressButton,
  queryButton,
  queryFieldError,
  queryText,
  readBody,
  relaunchApp,
  screen,
  scrollToRow,
  sendRemoteMessages,
  server,
  setAppState,
  setNetwork,
  typeText,
  waitForReconnection,
} from "../../../../../test/phone";

async function openThreadAsAda() {
  const scenario = await launchAsAda(createProposedTrade);
  await openThread("Ben");
  return scenario;
}

async function sendMessage(text) {
  await typeText("Message", text);
  await pressButton("Send message");
}

async function listStoredTexts({ ben, trade }) {
  const messages = await listItems(ben, `/threads/${trade.threadId}/messages`);
  return messages.filter(({ senderId }) => senderId).map(({ text }) => text);
}

/** Leaves out the notices. */
function listShownTexts() {
  const { data } = getVisibleList().props;
  return data.filter(({ senderId }) => senderId !== null).map(({ text }) => text);
}

function createTexts(count) {
  return Array.from({ length: count }, (_, index) => `Line ${index + 1}`);
}

test("a sent message reaches the server and clears the field", async () => {
  const scenario = await openThreadAsAda();
  await sendMessage("Is Saturday good?");
  expect(await listStoredTexts(scenario)).toEqual(["Is Saturday good?"]);
  expect(getField("Message")).toHaveDisplayValue("");
  expect(screen.getByText("Is Saturday good?")).toBeOnTheScreen();
});

test("a reply appears live", async () => {
  const { ben, trade } = await openThreadAsAda();
  await sendRemoteMessages(ben, trade, ["Saturday works"]);
  expect(queryText("Saturday works")).toBeOnTheScreen();
});

test("a message over the limit cannot be sent", async () => {
  await openThreadAsAda();
  await typeText("Message", "a".repeat(2001));
  expect(queryFieldError(/too long/)).toBeOnTheScreen();
  expect(queryButton("Send message")).toBeDisabled();
});

test("typed text survives a kill", async () => {
  await openThreadAsAda();
  await typeText("Message", "Half a thou");
  await relaunchApp();
  await openThread("Ben");
  expect(getField("Message")).toHaveDisplayValue("Half a thou");
});

test("an unacknowledged message survives a kill", async () => {
  const scenario = await openThreadAsAda();
  device.network = "unresponsive";
  await sendMessage("Hello?");
  device.network = "online";
  await relaunchApp();
  await openThread("Ben");
  await pressButton("Send again");
  expect(await listStoredTexts(scenario)).toEqual(["Hello?"]);
});

test("a rejected message stays, with the server's reason", async () => {
  const { ben, trade } = await openThreadAsAda();
  await typeText("Message", "Wait!");
  // The app has not yet handled the cancellation's event when Send is tapped.
  await readBody(ben.post(`/trades/${trade.id}/cancel`));
  await pressButton("Send message");
  expect(queryText("Wait!")).toBeOnTheScreen();
  expect(queryFieldError(/closed/)).toBeOnTheScreen();
});

test("older messages load on scrolling to the top", async () => {
  const { ada, ben, trade } = await createProposedTrade(server);
  await sendRemoteMessages(ben, trade, createTexts(55));
  await launchAppAs(ada);
  await openThread("Ben");
  await scrollToRow(45);
  expect(listShownTexts()).toHaveLength(50);
  await scrollToRow(0);
  expect(listShownTexts()).toEqual(createTexts(55));
});

describe("a dropped connection", () => {
  test("disables sending until the socket reconnects, and keeps the text", async () => {
    await openThreadAsAda();
    await typeText("Message", "Still there?");
    await dropSocket();
    expect(queryButton("Send message")).toBeDisabled();
    await waitForReconnection();
    expect(queryButton("Send message")).toBeEnabled();
    expect(getField("Message")).toHaveDisplayValue("Still there?");
  });

  test("with a reply just before the own message shows each once, in order", async () => {
    const { ben, trade } = await openThreadAsAda();
    await dropSocket();
    await sendRemoteMessages(ben, trade, ["Theirs"]);
    const releaseMissedMessages = holdNextResponse("GET /threads/:id/messages");
    await waitForReconnection();
    await sendMessage("Mine");
    await releaseMissedMessages();
    expect(listShownTexts()).toEqual(["Theirs", "Mine"]);
  });

  test("catches up on more than a page of messages", async () => {
    const { ben, trade } = await openThreadAsAda();
    await dropSocket();
    await sendRemoteMessages(ben, trade, createTexts(55));
    await waitForReconnection();
    expect(listShownTexts()).toEqual(createTexts(55));
  });

  test("is restored at once when the app resumes", async () => {
    const { ben, trade } = await openThreadAsAda();
    await setAppState("background");
    await dropSocket();
    await sendRemoteMessages(ben, trade, ["While you were away"]);
    await setAppState("active");
    expect(queryText("While you were away")).toBeOnTheScreen();
  });

  test("that loses a message leaves it for the user to send again", async () => {
    const scenario = await openThreadAsAda();
    await setNetwork("unresponsive");
    await sendMessage("Hello?");
    await setNetwork("offline");
    await setNetwork("online");
    expect(await listStoredTexts(scenario)).toEqual([]);
    await pressButton("Send again");
    expect(await listStoredTexts(scenario)).toEqual(["Hello?"]);
  });
});

describe("the unread count", () => {
  test("shows on the tab and on the trade's row", async () => {
    const { ben, trade } = await launchAsAda(createProposedTrade);
    await openTab("Trades");
    await sendRemoteMessages(ben, trade, ["Hello", "Anyone?"]);
    expect(listLabels("tab", /^Trades/)).toEqual(["Trades, 2 new"]);
    expect(queryButton(/^Ben.*2 unread$/)).toBeOnTheScreen();
  });

  test("is 0 after the thread was opened without scrolling, also after a relaunch", async () => {
    const { ben, trade } = await launchAsAda(createProposedTrade);
    await sendRemoteMessages(ben, trade, ["Hello"]);
    await openThread("Ben");
    await pressButton("Back");
    expect(queryButton(/unread$/)).toBeNull();
    await relaunchApp();
    expect(listLabels("tab", /^Trades/)).toEqual(["Trades"]);
  });

  test("includes a message that reaches the open thread in the background", async () => {
    const { ada, ben, trade } = await openThreadAsAda();
    await setAppState("background");
    await sendRemoteMessages(ben, trade, ["Hello"]);
    // iOS runs timers for a few more seconds before it suspends the app.
    await advanceTime(1000);
    expect(await listItems(ada, "/trades")).toMatchObject([{ unreadCount: 1 }]);
  });
});
