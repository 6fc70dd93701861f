import {
  createProposedTrade,
  createTraders,
  createUser,
  launchAppAs,
  launchAsAda,
  listItems,
  openSettings,
  openTab,
  openThread,
  pressAlertButton,
  pressButton,
  pressNotification,
  pressRadio,
  queryButton,
  queryHeading,
  queryText,
  readBody,
  runRemotely,
  sendRemoteMessages,
  server,
  typeText,
} from "../../../../../test/phone";

function createModerator() {
  return createUser(server, { displayName: "Mo", isModerator: true });
}

async function listReportGroups() {
  return listItems(await createModerator(), "/moderation/reports");
}

async function sendReport() {
  await pressRadio("Scam");
  await typeText("Details", "Asked for a deposit");
  await pressButton("Send report");
}

async function blockGuitarOwner() {
  await launchAsAda();
  await pressButton(/^Guitar/);
  await pressButton("Block owner");
  await pressAlertButton("Block");
}

function reportListing(reporter, { id }) {
  return readBody(
    reporter.post("/reports", { targetType: "listing", targetId: id, reason: "scam" }),
  );
}

async function moderateBike({ ben, bike }, action) {
  await reportListing(ben, bike);
  const moderator = await createModerator();
  const [{ id }] = await listItems(moderator, "/moderation/reports");
  await runRemotely(moderator.post(`/moderation/reports/${id}/${action}`));
}

async function openModerationQueue() {
  const scenario = await createTraders(server);
  await reportListing(scenario.ada, scenario.guitar);
  await launchAppAs(await createModerator());
  await openSettings();
  await pressButton("Moderation Queue");
  return scenario;
}

describe("blocking", () => {
  test("a listing's owner returns to a Discover without their listings", async () => {
    await blockGuitarOwner();
    expect(queryText(/^Nothing nearby yet/)).toBeOnTheScreen();
  });

  test("is undone in Settings", async () => {
    await blockGuitarOwner();
    await openSettings();
    await pressButton("Blocked users");
    await pressButton("Unblock Ben");
    await pressButton("Back");
    await pressButton("Back");
    await openTab("Discover");
    expect(queryButton(/^Guitar/)).toBeOnTheScreen();
  });

  test("from a thread cancels the trade and closes the conversation", async () => {
    await launchAsAda(createProposedTrade);
    await openThread("Ben");
    await pressButton("Report or block Ben");
    await pressAlertButton("Block");
    await pressAlertButton("Block");
    expect(queryText("Cancelled")).toBeOnTheScreen();
    expect(queryButton("Send message")).toBeNull();
  });

  test("by the other user closes the open conversation", async () => {
    const { ada, ben } = await launchAsAda(createProposedTrade);
    await openThread("Ben");
    await runRemotely(ben.put(`/blocks/${ada.id}`));
    expect(queryText("This conversation is closed.")).toBeOnTheScreen();
  });
});

describe("a report", () => {
  test("of a listing reaches the moderators with its reason and detail", async () => {
    const { guitar } = await launchAsAda();
    await pressButton(/^Guitar/);
    await pressButton("Report");
    await sendReport();
    expect(await listReportGroups()).toMatchObject([
      { targetId: guitar.id, reports: [{ reason: "scam", detail: "Asked for a deposit" }] },
    ]);
    expect(queryHeading("Guitar")).toBeOnTheScreen();
  });

  test("of a person is made from the thread", async () => {
    const { ben } = await launchAsAda(createProposedTrade);
    await openThread("Ben");
    await pressButton("Report or block Ben");
    await pressAlertButton("Report");
    await sendReport();
    expect(await listReportGroups()).toMatchObject([{ targetType: "user", targetId: ben.id }]);
  });

  test("of one message is made from its bubble", async () => {
    const { ben, trade } = await launchAsAda(createProposedTrade);
    await sendRemoteMessages(ben, trade, ["Pay first"]);
    await openThread("Ben");
    await pressButton(/^Pay first/);
    await pressAlertButton("Report message");
    await sendReport();
    expect(await listReportGroups()).toMatchObject([{ content: { text: "Pay first" } }]);
  });
});

describe("the Moderation Queue", () => {
  test("is not offered to a trader", async () => {
    await launchAsAda();
    await openSettings();
    expect(queryButton("Moderation Queue")).toBeNull();
  });

  test("empties on Dismiss", async () => {
    await openModerationQueue();
    await pressButton("Dismiss");
    expect(queryHeading("All clear")).toBeOnTheScreen();
  });

  test("hides a listing until that is undone", async () => {
    const { ada, guitar } = await openModerationQueue();
    await pressButton("Hide listing");
    expect(await ada.get(`/listings/${guitar.id}`)).toMatchObject({ statusCode: 404 });
    await pressRadio("Actioned");
    await pressButton("Undo hide");
    expect(await ada.get(`/listings/${guitar.id}`)).toMatchObject({ statusCode: 200 });
  });

  test("suspends a user until that is undone", async () => {
    const { ben } = await openModerationQueue();
    await pressButton("Suspend user");
    await pressAlertButton("Suspend");
    expect(await readBody(ben.get("/me"))).toMatchObject({ status: "suspended" });
    await pressRadio("Actioned");
    await pressButton("Undo suspension");
    expect(await readBody(ben.get("/me"))).toMatchObject({ status: "active" });
  });
});

test("the owner of a hidden listing is notified, and sees it marked", async () => {
  await moderateBike(await launchAsAda(), "hide");
  await pressNotification();
  expect(queryText("Only you can see this listing")).toBeOnTheScreen();
});

test("a suspension shows its notice at once, even over an unsaved form", async () => {
  const scenario = await launchAsAda();
  await pressButton(/^Area and radius/);
  await pressRadio("25 km");
  await moderateBike(scenario, "suspend");
  expect(queryText("This account is suspended")).toBeOnTheScreen();
});

test("a partner who deletes their account becomes Deleted user, without their messages", async () => {
  const { ben, trade } = await launchAsAda(createProposedTrade);
  await sendRemoteMessages(ben, trade, ["I live at number 9"]);
  await openThread("Ben");
  await runRemotely(ben.delete("/me"));
  expect(queryHeading("Deleted user")).toBeOnTheScreen();
  expect(queryText("I live at number 9")).toBeNull();
});
