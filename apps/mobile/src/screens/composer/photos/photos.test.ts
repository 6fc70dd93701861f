import * as permissions from "react-native-permissions";
import {
  choosePhotos,
  closePicker,
  createPhoto,
  DAY_MS,
  describeListing,
  device,
  failNextRequest,
  holdDecoding,
  holdNextRequest,
  host,
  listLabels,
  listNewListings,
  listRequests,
  openComposer,
  pressButton,
  queryButton,
  queryFieldError,
  queryText,
  readBody,
  readSentPhoto,
  runInApp,
  screen,
  server,
} from "../../../../../../test/phone";

// The width identifies each photo after it has been published.
const THREE_PHOTOS = [{ width: 101 }, { width: 102 }, { width: 103 }];

async function readPublishedPhotos(scenario) {
  const [{ photoUrls }] = await listNewListings(scenario);
  const files = await Promise.all(photoUrls.map((url) => readBody(scenario.ada.get(url))));
  return files.map((bytes) => host.sharp(bytes));
}

async function readPublishedWidths(scenario) {
  const photos = await readPublishedPhotos(scenario);
  return Promise.all(photos.map(async (photo) => (await photo.metadata()).width));
}

async function publishListing() {
  await describeListing();
  await pressButton("Publish");
}

describe("picking", () => {
  test("Take photo adds the camera's photo", async () => {
    await openComposer();
    await pressButton("Take photo");
    expect(device.picker.source).toBe("camera");
    await closePicker([await createPhoto()]);
    expect(queryButton("Edit photo 1")).toBeOnTheScreen();
  });

  test("camera denied opens the library instead", async () => {
    device.permissions.camera = false;
    await openComposer();
    await pressButton("Take photo");
    expect(device.picker.source).toBe("library");
  });

  test("camera denied offers the phone's settings", async () => {
    device.permissions.camera = false;
    await openComposer();
    await pressButton("Take photo");
    await closePicker();
    await pressButton("Open phone settings");
    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  test("the library is limited to the free slots", async () => {
    await openComposer();
    await choosePhotos([{}, {}]);
    await pressButton("Choose photos");
    expect(device.picker.options.selectionLimit).toBe(4);
  });

  test("a picker that ignores the limit adds six photos and says so", async () => {
    await openComposer();
    await choosePhotos(Array(7).fill({}));
    expect(listLabels("button", /^Edit photo/)).toHaveLength(6);
    expect(queryText("A listing can have at most 6 photos.")).toBeOnTheScreen();
  });

  test("an unreadable photo is reported, and the others stay", async () => {
    await openComposer();
    const assets = await Promise.all(THREE_PHOTOS.map(createPhoto));
    device.storage.files.set(assets[1].uri, Buffer.from("not an image"));
    await pressButton("Choose photos");
    await closePicker(assets);
    expect(listLabels("button", /^Edit photo/)).toHaveLength(2);
    expect(queryText(/couldn't read one of those photos/)).toBeOnTheScreen();
  });

  test.each([
    ["Make cover", 3, [103, 101, 102]],
    ["Move earlier", 3, [101, 103, 102]],
    ["Move later", 1, [102, 101, 103]],
    ["Remove photo", 2, [101, 103]],
  ])("%s on photo %i publishes the order %j", async (action, photoNumber, expectedWidths) => {
    const scenario = await openComposer();
    await choosePhotos(THREE_PHOTOS);
    await pressButton(`Edit photo ${photoNumber}`);
    await pressButton(action);
    await publishListing();
    expect(await readPublishedWidths(scenario)).toEqual(expectedWidths);
  });
});

describe("encoding", () => {
  test.each([
    ["a large photo is reduced", { width: 2000, height: 500 }, { width: 1600, height: 400 }],
    ["a small photo is not enlarged", { width: 300, height: 200 }, { width: 300, height: 200 }],
    [
      "a rotated photo is upright",
      { width: 2000, height: 500, orientation: 6 },
      { width: 400, height: 1600 },
    ],
    ["HEIC becomes JPEG", { format: "heic" }, { format: "jpeg" }],
  ])("%s before the upload", async (_name, photoOptions, expectedMetadata) => {
    await openComposer();
    await choosePhotos([photoOptions]);
    const [upload] = listRequests("POST /media");
    expect(await readSentPhoto(upload)).toMatchObject(expectedMetadata);
  });

  test("a transparent PNG is published on white", async () => {
    const scenario = await openComposer();
    await choosePhotos([{ format: "png", background: "transparent" }]);
    await publishListing();
    const [photo] = await readPublishedPhotos(scenario);
    expect(Math.min(...(await photo.raw().toBuffer()))).toBeGreaterThan(250);
  });
});

describe("uploading", () => {
  test("starts when the photo is picked, and shows its progress", async () => {
    await openComposer();
    holdNextRequest("POST /media");
    await choosePhotos();
    await runInApp(() => listRequests("POST /media")[0].reportProgress(40));
    const progressBar = screen.getByRole("progressbar", { name: "Uploading photo 1" });
    expect(progressBar).toHaveAccessibilityValue({ now: 40 });
  });

  test("a failed photo shows the server's message", async () => {
    await openComposer();
    failNextRequest("POST /media", "The disk is full.");
    await choosePhotos();
    expect(queryFieldError("The disk is full.")).toBeOnTheScreen();
  });

  test("Retry uploads only the photo that failed", async () => {
    await openComposer();
    failNextRequest("POST /media");
    await choosePhotos([{}, {}]);
    await pressButton("Retry photo 1");
    expect(queryButton(/^Retry/)).toBeNull();
    expect(listRequests("POST /media")).toHaveLength(3);
  });

  test("Publish waits for an upload and says so", async () => {
    const scenario = await openComposer();
    const releaseUpload = holdNextRequest("POST /media");
    await choosePhotos(THREE_PHOTOS);
    await publishListing();
    expect(queryButton("Waiting for photos…")).toBeBusy();
    await releaseUpload();
    expect(await readPublishedWidths(scenario)).toEqual([101, 102, 103]);
  });

  test("Publish waits for a photo that is still being resized", async () => {
    const scenario = await openComposer();
    const assets = await Promise.all(THREE_PHOTOS.map(createPhoto));
    const releaseDecoding = holdDecoding(assets[2]);
    await pressButton("Choose photos");
    await closePicker(assets);
    await publishListing();
    await releaseDecoding();
    expect(await readPublishedWidths(scenario)).toEqual([101, 102, 103]);
  });

  test("Publish stops waiting for a photo that is removed", async () => {
    const scenario = await openComposer();
    holdNextRequest("POST /media");
    await choosePhotos(THREE_PHOTOS);
    await publishListing();
    await pressButton("Edit photo 1");
    await pressButton("Remove photo");
    expect(await readPublishedWidths(scenario)).toEqual([102, 103]);
  });

  test("Publish retries an upload that failed", async () => {
    const scenario = await openComposer();
    failNextRequest("POST /media");
    await choosePhotos(THREE_PHOTOS);
    await publishListing();
    expect(await readPublishedWidths(scenario)).toEqual([101, 102, 103]);
  });

  test("an upload that the server has deleted is uploaded again", async () => {
    const scenario = await openComposer();
    await choosePhotos([{ width: 101 }]);
    server.clock.advanceTime(3 * DAY_MS);
    await server.runJobs();
    await publishListing();
    expect(listRequests("POST /media")).toHaveLength(2);
    expect(await readPublishedWidths(scenario)).toEqual([101]);
  });
});
