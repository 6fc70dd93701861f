import MapView from "react-native-maps";
import {
  createTraders,
  createUser,
  device,
  failNextRequest,
  HOME_AREA,
  launchAppAs,
  launchAsAda,
  listImageUris,
  listLabels,
  listRequests,
  pressButton,
  pressRadio,
  publishTestListing,
  pullToRefresh,
  queryButton,
  queryHeading,
  queryText,
  runRemotely,
  screen,
  scrollToRow,
  server,
  testOnAndroid,
  typeText,
  waitForDebounce,
} from "../../../../../test/phone";
import { PhotoViewerScreen } from "../listing/PhotoViewerScreen";

const PAGE_SIZE = 30;

function listCardTitles() {
  return listLabels("button", /, (Item|Skill)$/).map((label) => label.split(",")[0]);
}

/** Ben's guitar is next door, his lessons are 3 km away and his desk is 12 km away. */
async function createNeighbourhood() {
  const scenario = await createTraders(server);
  const lessons = { title: "Piano lessons", type: "skill", category: "skills" };
  await publishTestListing(scenario.ben, { ...HOME_AREA, ...lessons, lat: 51.58 });
  await publishTestListing(scenario.ben, { ...HOME_AREA, title: "Desk", lat: 51.66 });
  return scenario;
}

/** The guitar, as the oldest listing, is alone on the second page. */
async function createTwoPages() {
  const scenario = await createTraders(server);
  const { photoUrls } = scenario.guitar;
  for (let index = 0; index < PAGE_SIZE; index++)
    await publishTestListing(scenario.ben, { title: `Chair ${index}`, photoUrls });
  return scenario;
}

describe("the grid", () => {
  test("shows others' listings within the radius, nearest first", async () => {
    await launchAsAda(createNeighbourhood);
    expect(listLabels("button", /, (Item|Skill)$/)).toEqual([
      "Guitar, Under 1 km, Item",
      "Piano lessons, 3 km, Skill",
    ]);
  });

  test("resolves a thumbnail against the server's URL", async () => {
    const { guitar } = await launchAsAda();
    expect(listImageUris(queryButton(/^Guitar/))).toEqual([server.url + guitar.thumbUrl]);
  });

  test("shows a listing 12 km away once the radius is 15 km", async () => {
    await launchAsAda(createNeighbourhood);
    await pressButton(/^Area and radius/);
    await typeText(/^Radius in km/, "15");
    await pressButton("Save changes");
    expect(queryButton("Desk, 12 km, Item")).toBeOnTheScreen();
  });

  test("shows a new listing after a pull to refresh", async () => {
    const { ben } = await launchAsAda();
    await publishTestListing(ben, { title: "Kettle" });
    await pullToRefresh();
    expect(listCardTitles().sort()).toEqual(["Guitar", "Kettle"]);
  });

  test("keeps its listings and says why when a refresh fails", async () => {
    await launchAsAda();
    failNextRequest("GET /listings", "The server is busy.");
    await pullToRefresh();
    expect(queryText("The server is busy.")).toBeOnTheScreen();
    expect(listCardTitles()).toEqual(["Guitar"]);
  });

  test("offers Try again when the first load fails", async () => {
    failNextRequest("GET /listings");
    await launchAsAda();
    await pressButton("Try again");
    expect(listCardTitles()).toEqual(["Guitar"]);
  });

  test("loads the next page only near the end", async () => {
    await launchAsAda(createTwoPages);
    expect(listRequests("GET /listings")).toHaveLength(1);
    await scrollToRow(11);
    expect(listCardTitles()).toContain("Guitar");
  });

  test("offers Load more when the next page fails", async () => {
    await launchAsAda(createTwoPages);
    failNextRequest("GET /listings");
    await scrollToRow(11);
    await pressButton("Load more");
    expect(listCardTitles()).toContain("Guitar");
  });

  test("with nothing nearby leads to listing something", async () => {
    await launchAppAs(await createUser(server));
    expect(
      queryText("Nothing nearby yet — widen your radius or list something."),
    ).toBeOnTheScreen();
    await pressButton("List something");
    expect(queryButton("Publish")).toBeOnTheScreen();
  });
});

describe("filters", () => {
  test.each([
    ["Music", ["Guitar"]],
    ["Skills only", ["Piano lessons"]],
  ])("%s leaves %j", async (filterLabel, expectedTitles) => {
    await launchAsAda(createNeighbourhood);
    await pressRadio(filterLabel);
    expect(listCardTitles()).toEqual(expectedTitles);
  });

  test("a keyword is sent once, after typing pauses", async () => {
    await launchAsAda(createNeighbourhood);
    for (const text of ["g", "gu", "gui"]) await typeText("Search listings", text);
    await waitForDebounce();
    expect(listRequests("GET /listings").flatMap(({ query }) => query.q ?? [])).toEqual(["gui"]);
    expect(listCardTitles()).toEqual(["Guitar"]);
  });

  test("a search without results offers Clear filters", async () => {
    await launchAsAda();
    await typeText("Search listings", "tuba");
    await waitForDebounce();
    expect(queryText("No results for this search")).toBeOnTheScreen();
    await pressButton("Clear filters");
    await waitForDebounce();
    expect(listCardTitles()).toEqual(["Guitar"]);
  });
});

describe("Listing Detail", () => {
  test("shows the description, the condition, what is wanted and the owner's badges", async () => {
    const { ben, guitar } = await launchAsAda();
    const changes = { description: "New strings.", lookingFor: "A bike" };
    await runRemotely(ben.patch(`/listings/${guitar.id}`, changes));
    await pressButton(/^Guitar/);
    for (const text of ["New strings.", "Good", "A bike", "Ben", "First listing"])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("opens a photo at full size", async () => {
    const { guitar } = await launchAsAda();
    await pressButton(/^Guitar/);
    await pressButton("View photo 1");
    expect(listImageUris(screen.UNSAFE_getByType(PhotoViewerScreen))).toEqual([
      server.url + guitar.photoUrls[0],
    ]);
  });

  test("says that a deleted listing is gone", async () => {
    const { ben, guitar } = await launchAsAda();
    await runRemotely(ben.delete(`/listings/${guitar.id}`));
    await pressButton(/^Guitar/);
    expect(queryHeading("No longer here")).toBeOnTheScreen();
  });
});

describe("the map", () => {
  test("places each pin at the listing's offset point", async () => {
    const { guitar } = await launchAsAda();
    await pressButton("Show map");
    const { lat, lng } = guitar.pin;
    expect(queryButton("Pin: Guitar")).toHaveProp("coordinate", { latitude: lat, longitude: lng });
  });

  test("leads from a pin's preview card to Listing Detail", async () => {
    await launchAsAda();
    await pressButton("Show map");
    await pressButton("Pin: Guitar");
    await pressButton(/^Guitar/);
    expect(queryButton("Propose Trade")).toBeOnTheScreen();
  });

  testOnAndroid("is drawn without the native view when there is no Google key", async () => {
    device.buildSettings.hasGoogleMapsKey = false;
    await launchAsAda();
    await pressButton("Show map");
    expect(queryButton("Pin: Guitar")).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });
});
