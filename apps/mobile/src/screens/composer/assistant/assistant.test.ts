import {
  advanceTime,
  choosePhotos,
  describeListing,
  FIXED_DRAFT,
  getField,
  holdNextRequest,
  holdNextResponse,
  HttpError,
  listCheckedRadios,
  listNewListings,
  listRequests,
  openComposer,
  pressButton,
  pressRadio,
  queryButton,
  queryHeading,
  queryText,
  readSentPhoto,
  screen,
  server,
  typeText,
} from "../../../../../../test/phone";

const DRAFT_ROUTE = "POST /listings/draft";
const FAILURE_MESSAGE = "Couldn't draft — write it yourself";

let scenario;

function listSentItemNames() {
  return server.draftGenerator.requests.map(({ itemName }) => itemName ?? "");
}

/** Returns a function that delivers the response. */
async function startSlowDraft() {
  const releaseDraft = holdNextResponse(DRAFT_ROUTE);
  await pressButton("Draft with AI");
  return releaseDraft;
}

beforeEach(async () => {
  scenario = await openComposer();
  await choosePhotos();
});

describe("a draft", () => {
  test("fills the title, description and category, and marks them", async () => {
    await pressButton("Draft with AI");
    expect(getField("Title")).toHaveDisplayValue("Sofa");
    expect(getField("Description")).toHaveDisplayValue("Sofa, as pictured.");
    expect(listCheckedRadios()).toEqual(["Item", "Furniture"]);
    expect(screen.getAllByText("Drafted")).toHaveLength(3);
  });

  test("selects Skill when its category is skills", async () => {
    server.draftGenerator.generateDraft = async () => ({ ...FIXED_DRAFT, category: "skills" });
    await pressButton("Draft with AI");
    expect(listCheckedRadios()).toEqual(["Skill", "Skills"]);
  });

  test("is published only by Publish, with aiDrafted", async () => {
    await pressButton("Draft with AI");
    expect(await listNewListings(scenario)).toEqual([]);
    await pressButton("Publish");
    expect(await listNewListings(scenario)).toMatchObject([{ title: "Sofa", aiDrafted: true }]);
  });

  test("with condition n/a shows no condition on Listing Detail", async () => {
    await pressButton("Draft with AI");
    await pressButton("Publish");
    expect(queryHeading("Sofa")).toBeOnTheScreen();
    expect(queryText("Condition")).toBeNull();
  });

  test("suggests what is worth adding for its category", async () => {
    await pressButton("Draft with AI");
    expect(queryText(/Worth adding: measurements/)).toBeOnTheScreen();
  });

  test("is requested with the cover photo, the type and the hint", async () => {
    await choosePhotos([{ width: 102 }]);
    await pressButton("Edit photo 2");
    await pressButton("Make cover");
    await pressRadio("Skill");
    await typeText("Hint", "lessons for kids");
    await pressButton("Draft with AI");
    expect(server.draftGenerator.requests).toMatchObject([
      { type: "skill", hint: "lessons for kids" },
    ]);
    expect(await readSentPhoto(listRequests(DRAFT_ROUTE)[0])).toMatchObject({ width: 102 });
  });

  test("keeps a typed title, which is sent as itemName", async () => {
    await typeText("Title", "Chesterfield");
    await pressButton("Draft with AI");
    expect(getField("Title")).toHaveDisplayValue("Chesterfield");
    expect(listSentItemNames()).toEqual(["Chesterfield"]);
  });

  test("keeps text that was typed while it was pending", async () => {
    const releaseDraft = await startSlowDraft();
    expect(queryButton("Drafting…")).toBeBusy();
    await typeText("Description", "Green velvet.");
    await releaseDraft();
    expect(getField("Title")).toHaveDisplayValue("Sofa");
    expect(getField("Description")).toHaveDisplayValue("Green velvet.");
  });
});

describe("Undo", () => {
  test("empties the drafted fields and keeps the edited ones", async () => {
    await pressButton("Draft with AI");
    await typeText("Description", "Green velvet.");
    await pressButton("Undo draft");
    expect(getField("Title")).toHaveDisplayValue("");
    expect(getField("Description")).toHaveDisplayValue("Green velvet.");
  });

  test("clears aiDrafted", async () => {
    await pressButton("Draft with AI");
    await pressButton("Undo draft");
    await describeListing();
    await pressButton("Publish");
    expect(await listNewListings(scenario)).toMatchObject([{ aiDrafted: false }]);
  });
});

describe("a correction", () => {
  test("by an alternative replaces the drafted text in one tap", async () => {
    await pressButton("Draft with AI");
    expect(queryText("Not a sofa?")).toBeOnTheScreen();
    server.draftGenerator.generateDraft = async ({ itemName }) => ({
      ...FIXED_DRAFT,
      title: itemName,
    });
    await pressButton("Armchair");
    expect(getField("Title")).toHaveDisplayValue("Armchair");
  });

  test("is sent on every redraft", async () => {
    await pressButton("Draft with AI");
    await pressButton("Armchair");
    await pressButton("Draft with AI");
    expect(listSentItemNames()).toEqual(["", "Armchair", "Armchair"]);
  });

  test("by Something else takes any text", async () => {
    await pressButton("Draft with AI");
    await pressButton("Something else");
    await typeText("What is it?", "chaise longue");
    await pressButton("Redraft");
    expect(listSentItemNames()).toEqual(["", "chaise longue"]);
  });
});

describe("a failure", () => {
  test("shows the message and changes no field", async () => {
    server.draftGenerator.error = new Error("The worker exited");
    await pressButton("Draft with AI");
    expect(queryText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(getField("Title")).toHaveDisplayValue("");
  });

  test("leaves Publish working with typed text", async () => {
    server.draftGenerator.error = new Error("The worker exited");
    await pressButton("Draft with AI");
    await describeListing();
    await pressButton("Publish");
    expect(await listNewListings(scenario)).toMatchObject([
      { title: "Oak table", aiDrafted: false },
    ]);
  });

  test.each([
    [422, "unclear"],
    [422, "prohibited"],
    [503, "draft_unavailable"],
  ])("with %i %s shows the reason and asks what it is", async (statusCode, code) => {
    server.draftGenerator.error = new HttpError(statusCode, code, "The server's reason.");
    await pressButton("Draft with AI");
    expect(queryText("The server's reason.")).toBeOnTheScreen();
    expect(getField("What is it?")).toBeOnTheScreen();
  });

  test("is shown after 15 s without a response", async () => {
    await startSlowDraft();
    await advanceTime(14_500);
    expect(queryText(FAILURE_MESSAGE)).toBeNull();
    await advanceTime(500);
    expect(queryText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });
});

describe("a response is ignored", () => {
  test("after the timeout", async () => {
    const releaseDraft = await startSlowDraft();
    await advanceTime(15_000);
    await releaseDraft();
    expect(getField("Title")).toHaveDisplayValue("");
  });

  test("after the cover photo changed", async () => {
    await choosePhotos();
    const releaseDraft = await startSlowDraft();
    await pressButton("Edit photo 2");
    await pressButton("Make cover");
    await releaseDraft();
    expect(getField("Title")).toHaveDisplayValue("");
    expect(queryText(FAILURE_MESSAGE)).toBeNull();
  });

  test("after the type changed", async () => {
    const releaseDraft = await startSlowDraft();
    await pressRadio("Skill");
    await releaseDraft();
    expect(getField("Title")).toHaveDisplayValue("");
  });

  test("after Publish, so that no unseen text is published", async () => {
    const releaseUpload = holdNextRequest("POST /media");
    await choosePhotos();
    await describeListing();
    const releaseDraft = await startSlowDraft();
    await pressButton("Publish");
    await releaseDraft();
    await releaseUpload();
    expect(await listNewListings(scenario)).toMatchObject([{ description: "", aiDrafted: false }]);
  });
});
