import {
  createTraders,
  createUser,
  dropNextResponse,
  failNextRequest,
  holdNextRequest,
  holdNextResponse,
  launchAppAs,
  launchAsAda,
  listImageUris,
  listItems,
  listLabels,
  openTab,
  pressAndroidBackButton,
  pressButton,
  pullToRefresh,
  queryButton,
  queryHeading,
  queryModal,
  queryText,
  readBody,
  runRemotely,
  screen,
  server,
  testOnAndroid,
  waitForReconnection,
} from "../../../../../test/phone";

const SAVE_ROUTE = "PUT /saves/:id";

/** Both users have answered the question about showing saves. */
function createPrivateTraders() {
  return createTraders(server, { showSaves: false });
}

async function createOneSidedSave({ showSaves }) {
  const scenario = await createTraders(server, { showSaves });
  await readBody(scenario.ben.put(`/saves/${scenario.bike.id}`));
  return scenario;
}

const createPrivateSave = () => createOneSidedSave({ showSaves: false });
const createVisibleSave = () => createOneSidedSave({ showSaves: true });

describe("the heart", () => {
  test("fills before the server responds", async () => {
    await launchAsAda(createPrivateTraders);
    holdNextRequest(SAVE_ROUTE);
    await pressButton("Save Guitar");
    expect(queryButton("Unsave Guitar")).toBeOnTheScreen();
  });

  test.each([
    [4, 0],
    [5, 1],
  ])("tapped %i times during one request leaves %i saves", async (tapCount, expectedCount) => {
    const { ada } = await launchAsAda(createPrivateTraders);
    const releaseSave = holdNextRequest(SAVE_ROUTE);
    for (let tap = 0; tap < tapCount; tap++) await pressButton(/^(Save|Unsave) Guitar/);
    await releaseSave();
    expect(await listItems(ada, "/saves")).toHaveLength(expectedCount);
    expect(listLabels("button", "Unsave Guitar")).toHaveLength(expectedCount);
  });

  test("rolls back with the server's message", async () => {
    await launchAsAda(createPrivateTraders);
    failNextRequest(SAVE_ROUTE, "The server is busy.");
    await pressButton("Save Guitar");
    expect(queryButton("Save Guitar")).toBeOnTheScreen();
    expect(queryText("The server is busy.")).toBeOnTheScreen();
  });

  test("agrees with the server after a lost response", async () => {
    await launchAsAda(createPrivateTraders);
    dropNextResponse(SAVE_ROUTE);
    await pressButton("Save Guitar");
    await waitForReconnection();
    expect(queryButton("Unsave Guitar")).toBeOnTheScreen();
  });

  test("follows a change from the user's other phone after a refresh", async () => {
    const { ada, guitar } = await launchAsAda(createPrivateTraders);
    await pressButton("Save Guitar");
    await runRemotely(ada.delete(`/saves/${guitar.id}`));
    await pullToRefresh();
    expect(queryButton("Save Guitar")).toBeOnTheScreen();
  });

  test("is not emptied by a response that predates the tap", async () => {
    await launchAsAda(createPrivateTraders);
    const releaseListings = holdNextResponse("GET /listings");
    await pullToRefresh();
    await pressButton("Save Guitar");
    await releaseListings();
    expect(queryButton("Unsave Guitar")).toBeOnTheScreen();
  });

  test("is the same on Listing Detail, Discover and Saved", async () => {
    await launchAsAda(createPrivateTraders);
    await pressButton(/^Guitar/);
    await pressButton("Save");
    expect(queryButton("Unsave")).toBeOnTheScreen();
    await pressButton("Back");
    expect(queryButton("Unsave Guitar")).toBeOnTheScreen();
    await pressButton("Saved");
    expect(queryButton("Unsave Guitar")).toBeOnTheScreen();
  });

  test("emptied on Saved keeps its row, so that the tap can be undone", async () => {
    await launchAsAda(createPrivateTraders);
    await pressButton("Save Guitar");
    await pressButton("Saved");
    await pressButton("Unsave Guitar");
    expect(queryButton("Save Guitar")).toBeOnTheScreen();
  });
});

test("Saved shows the status of a listing that is gone", async () => {
  const { ben, guitar } = await launchAsAda(createPrivateTraders);
  await pressButton("Save Guitar");
  await runRemotely(ben.post(`/listings/${guitar.id}/pause`));
  await pressButton("Saved");
  expect(queryButton("Guitar, Music, Paused")).toBeOnTheScreen();
});

test("the first save asks once whether owners may see saves", async () => {
  const { ada } = await launchAsAda();
  await pressButton("Save Guitar");
  await pressButton("Show my saves");
  await pressButton("Unsave Guitar");
  await pressButton("Save Guitar");
  expect(queryButton("Show my saves")).toBeNull();
  expect(await readBody(ada.get("/me"))).toMatchObject({ showSaves: true });
});

describe("completing a match", () => {
  test("shows the match moment with both photos", async () => {
    const { bike, guitar } = await launchAsAda(createPrivateSave);
    await pressButton("Save Guitar");
    expect(queryHeading("It's a match")).toBeOnTheScreen();
    expect(listImageUris(queryModal())).toEqual([
      server.url + bike.thumbUrl,
      server.url + guitar.thumbUrl,
    ]);
  });

  test("on Listing Detail shows the match moment there", async () => {
    await launchAsAda(createPrivateSave);
    await pressButton(/^Guitar/);
    await pressButton("Save");
    await pressButton("Keep browsing");
    expect(queryButton("Propose Trade")).toBeOnTheScreen();
  });

  test("leads to an offer with both items ticked", async () => {
    await launchAsAda(createPrivateSave);
    await pressButton("Save Guitar");
    await pressButton("Propose");
    expect(screen.getByRole("checkbox", { name: "Bike" })).toBeChecked();
    expect(screen.getByRole("checkbox", { name: "Guitar" })).toBeChecked();
  });

  test("a second time shows no match moment", async () => {
    await launchAsAda(createPrivateSave);
    await pressButton("Save Guitar");
    await pressButton("Keep browsing");
    await pressButton("Unsave Guitar");
    await pressButton("Save Guitar");
    expect(queryModal()).toBeNull();
  });

  testOnAndroid("shows a match moment that the back button closes", async () => {
    await launchAsAda(createPrivateSave);
    await pressButton("Save Guitar");
    await pressAndroidBackButton();
    expect(queryModal()).toBeNull();
  });
});

describe("Matches", () => {
  test("gains and loses a row live", async () => {
    const { ben, bike } = await launchAsAda(createPrivateTraders);
    await pressButton("Save Guitar");
    await openTab("Matches");
    await runRemotely(ben.put(`/saves/${bike.id}`));
    expect(queryButton("Propose to Ben")).toBeOnTheScreen();
    await runRemotely(ben.delete(`/saves/${bike.id}`));
    expect(queryButton("Propose to Ben")).toBeNull();
  });

  test("suggests someone who shows their save, and a heart there completes the match", async () => {
    await launchAsAda(createVisibleSave);
    await openTab("Matches");
    await pressButton("Save Guitar");
    await pressButton("Keep browsing");
    expect(queryButton("Propose to Ben")).toBeOnTheScreen();
    expect(queryText("One save away")).toBeNull();
  });

  test("does not reveal a private save", async () => {
    await launchAsAda(createPrivateSave);
    await openTab("Matches");
    expect(queryHeading("No matches yet")).toBeOnTheScreen();
    expect(queryText(/Wants your/)).toBeNull();
  });

  test("tells someone without listings that a match needs one", async () => {
    await launchAppAs(await createUser(server));
    await openTab("Matches");
    expect(queryHeading("A match needs a listing of yours")).toBeOnTheScreen();
  });
});

test("Discover tags the listings of someone who shows their save", async () => {
  await launchAsAda(createVisibleSave);
  expect(queryButton(/^Guitar.*Wants your bike/)).toBeOnTheScreen();
});
