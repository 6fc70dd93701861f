import {
  choosePhotos,
  createAcceptedTrade,
  createUser,
  describeListing,
  device,
  dropNextResponse,
  getField,
  holdNextResponse,
  HOME_AREA,
  launchAppAs,
  launchAsAda,
  listNewListings,
  openComposer,
  openTab,
  pressAlertButton,
  pressAndroidBackButton,
  pressButton,
  pressButtonTwice,
  pressMap,
  pressRadio,
  queryButton,
  queryFieldError,
  queryHeading,
  queryText,
  readBody,
  runRemotely,
  screen,
  searchPlace,
  server,
  testOnAndroid,
  typeText,
} from "../../../../../test/phone";

async function fillComposer(title = undefined) {
  const scenario = await openComposer();
  await choosePhotos();
  await describeListing(title);
  return scenario;
}

async function openOwnListing(createScenario = undefined) {
  const scenario = await launchAsAda(createScenario);
  await openTab("Profile");
  await pressButton(/^Bike/);
  return scenario;
}

async function editTitle() {
  const scenario = await openOwnListing();
  await pressButton("Edit");
  await typeText("Title", "Road bike");
  return scenario;
}

describe("publishing", () => {
  test("stores every field, at the home area by default", async () => {
    const scenario = await fillComposer();
    await typeText("Description", "Seats six.\nOne scratch.");
    await pressRadio("Fair");
    await typeText("Looking for", "A desk");
    await pressButton("Publish");
    expect(await listNewListings(scenario)).toMatchObject([
      {
        ...HOME_AREA,
        type: "item",
        title: "Oak table",
        description: "Seats six.\nOne scratch.",
        category: "furniture",
        condition: "fair",
        lookingFor: "A desk",
        aiDrafted: false,
      },
    ]);
  });

  test("a skill has the Skills category and no condition", async () => {
    const scenario = await fillComposer("Carpentry lessons");
    await pressRadio("Good");
    await pressRadio("Skill");
    await pressButton("Publish");
    expect(await listNewListings(scenario)).toMatchObject([
      { type: "skill", category: "skills", condition: "n/a" },
    ]);
  });

  test.each(["🎸🎸🎸", "자전거"])("the title %s is published as typed", async (title) => {
    await fillComposer(title);
    await pressButton("Publish");
    expect(queryHeading(title)).toBeOnTheScreen();
  });

  test("a first listing's badge is celebrated on Listing Detail", async () => {
    await launchAppAs(await createUser(server));
    await pressButton("Create listing");
    await choosePhotos();
    await describeListing();
    await pressButton("Publish");
    expect(queryHeading("New badge: First listing")).toBeOnTheScreen();
  });

  test("List another opens an empty form", async () => {
    await fillComposer();
    await pressButton("Publish");
    await pressButton("List another");
    expect(getField("Title")).toHaveDisplayValue("");
    expect(queryButton(/^(Edit photo|Resume)/)).toBeNull();
  });

  test("an empty form shows an error beneath each required field", async () => {
    await openComposer();
    await pressButton("Publish");
    expect(queryFieldError("Add at least one photo.")).toBeOnTheScreen();
    expect(queryFieldError("Title needs at least 3 characters.")).toBeOnTheScreen();
    expect(queryFieldError("Choose a category.")).toBeOnTheScreen();
  });

  test("errors clear as the fields are filled", async () => {
    await openComposer();
    await pressButton("Publish");
    await choosePhotos();
    await pressButton("Draft with AI");
    expect(screen.queryAllByRole("alert")).toHaveLength(0);
  });

  test("a title over the limit is counted and rejected, never truncated", async () => {
    await fillComposer("a".repeat(81));
    await pressButton("Publish");
    expect(queryText("81/80")).toBeOnTheScreen();
    expect(queryFieldError("Title can have at most 80 characters.")).toBeOnTheScreen();
  });

  test("a prohibited word is named beneath its field", async () => {
    await fillComposer("Old pistol");
    await pressButton("Publish");
    expect(queryFieldError(/pistol/)).toBeOnTheScreen();
  });

  test("a rejected listing can be corrected and published", async () => {
    const scenario = await fillComposer("Old pistol");
    await pressButton("Publish");
    await typeText("Title", "Glue gun");
    await pressButton("Publish");
    expect(await listNewListings(scenario)).toMatchObject([{ title: "Glue gun" }]);
  });

  test("Publish tapped twice makes one listing", async () => {
    const scenario = await fillComposer();
    await pressButtonTwice("Publish");
    expect(await listNewListings(scenario)).toHaveLength(1);
    expect(queryButton("List another")).toBeOnTheScreen();
  });

  test("Publish after a lost response makes one listing, with the latest text", async () => {
    const scenario = await fillComposer();
    dropNextResponse("POST /listings");
    await pressButton("Publish");
    await typeText("Title", "Pine table");
    await pressButton("Publish");
    expect(await listNewListings(scenario)).toMatchObject([{ title: "Pine table" }]);
  });

  test.each([
    ["paused", (ada, id) => ada.post(`/listings/${id}/pause`)],
    ["deleted", (ada, id) => ada.delete(`/listings/${id}`)],
  ])("Publish loses nothing when the first attempt's listing was %s", async (_status, change) => {
    const scenario = await fillComposer();
    dropNextResponse("POST /listings");
    await pressButton("Publish");
    const [{ id }] = await listNewListings(scenario);
    await runRemotely(change(scenario.ada, id));
    await typeText("Title", "Pine table");
    await pressButton("Publish");
    expect(await listNewListings(scenario)).toMatchObject([{ title: "Pine table" }]);
  });
});

describe("location", () => {
  test("place search changes the listing's area", async () => {
    const scenario = await fillComposer();
    await pressButton("Search a place");
    await searchPlace("leeds", "Leeds, UK");
    await pressButton("Publish");
    expect(await listNewListings(scenario)).toMatchObject([{ lat: 53.8, lng: -1.55 }]);
  });

  test("a tap on the map moves the area to the rounded point", async () => {
    const scenario = await fillComposer();
    await pressMap("Map of Hackney", 51.53621, -0.10334);
    await pressButton("Publish");
    expect(await listNewListings(scenario)).toMatchObject([{ lat: 51.54, lng: -0.1 }]);
  });

  test("a slow location fix does not replace a place chosen meanwhile", async () => {
    await openComposer();
    const releaseLabel = holdNextResponse("GET /places/nearby");
    await pressButton("Use my location");
    await pressButton("Search a place");
    await searchPlace("leeds", "Leeds, UK");
    await releaseLabel();
    expect(screen.getByLabelText(/^Map of Leeds/)).toBeOnTheScreen();
  });
});

describe("an own listing", () => {
  test("an edit shows in the list after going back", async () => {
    await editTitle();
    await pressButton("Save changes");
    await pressButton("Back");
    expect(queryButton("Road bike, Sports, Active")).toBeOnTheScreen();
  });

  test("an edit can add a photo to the published ones", async () => {
    const { ada, bike } = await editTitle();
    await choosePhotos();
    await pressButton("Save changes");
    const { photoUrls } = await readBody(ada.get(`/listings/${bike.id}`));
    expect(photoUrls).toEqual([bike.photoUrls[0], expect.any(String)]);
  });

  test("Keep editing keeps an unsaved edit", async () => {
    await editTitle();
    await pressButton("Back");
    await pressAlertButton("Keep editing");
    expect(getField("Title")).toHaveDisplayValue("Road bike");
  });

  test("Discard leaves the listing unchanged", async () => {
    await editTitle();
    await pressButton("Back");
    await pressAlertButton("Discard");
    expect(queryHeading("Bike")).toBeOnTheScreen();
  });

  testOnAndroid("the back button asks before discarding an edit", async () => {
    await editTitle();
    await pressAndroidBackButton();
    expect(device.alert.title).toBe("Discard your changes?");
  });

  test("Pause marks it paused in the list", async () => {
    await openOwnListing();
    await pressButton("Pause");
    await pressButton("Back");
    expect(queryButton("Bike, Sports, Paused")).toBeOnTheScreen();
  });

  test("Resume makes it active again", async () => {
    const { ben, bike } = await openOwnListing();
    await pressButton("Pause");
    await pressButton("Resume");
    expect(await readBody(ben.get(`/listings/${bike.id}`))).toMatchObject({ status: "active" });
  });

  test("Delete removes it from the list after a confirmation", async () => {
    await openOwnListing();
    await pressButton("Delete");
    await pressAlertButton("Delete listing");
    expect(queryHeading("No listings here")).toBeOnTheScreen();
  });

  test("a pending listing cannot be changed", async () => {
    await openOwnListing(createAcceptedTrade);
    expect(queryText(/part of an accepted trade/)).toBeOnTheScreen();
    expect(queryButton(/^(Edit|Pause|Delete)$/)).toBeNull();
  });
});
