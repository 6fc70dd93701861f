import { Directory, File, Paths } from "expo-file-system";
import {
  choosePhotos,
  closePicker,
  createPhoto,
  describeListing,
  device,
  failNextRequest,
  getField,
  holdNextResponse,
  killApp,
  launchApp,
  launchAsAda,
  listDocumentFiles,
  listLabels,
  listNewListings,
  moveAppContainer,
  openComposer,
  pressAlertButton,
  pressButton,
  queryButton,
  queryText,
  relaunchApp,
  screen,
  setAppState,
  setNetwork,
  signIn,
  signOut,
  testOnAndroid,
  typeText,
  waitForDebounce,
} from "../../../../../../test/phone";
import draftVersion1 from "../../../../../../test/phone/draftVersion1.json";

async function startDraft() {
  const scenario = await openComposer();
  await choosePhotos();
  await describeListing();
  await waitForDebounce();
  return scenario;
}

async function resumeDraft(title = "Oak table") {
  await pressButton("Create listing");
  await pressButton(`Resume ${title}`);
}

async function listDraftLabels() {
  await pressButton("Create listing");
  return listLabels("button", /^Resume/);
}

function createDraftFile(user, draftId, fileName) {
  const directory = new Directory(Paths.document, "drafts", user.id, draftId);
  directory.create();
  return new File(directory, fileName);
}

test("a draft survives a kill with its text and photo", async () => {
  await startDraft();
  await relaunchApp();
  await resumeDraft();
  expect(getField("Title")).toHaveDisplayValue("Oak table");
  expect(queryButton("Edit photo 1")).toBeOnTheScreen();
});

test("text typed just before backgrounding is saved", async () => {
  await openComposer();
  await typeText("Title", "Oak table");
  await setAppState("background");
  await relaunchApp();
  expect(await listDraftLabels()).toEqual(["Resume Oak table"]);
});

test("several drafts wait, the latest first", async () => {
  await launchAsAda();
  for (const title of ["Oak table", "Kettle"]) {
    await pressButton("Create listing");
    await typeText("Title", title);
    await pressButton("Back");
  }
  expect(await listDraftLabels()).toEqual(["Resume Kettle", "Resume Oak table"]);
});

test("a kill with the camera open reopens the draft", async () => {
  await openComposer();
  await typeText("Title", "Oak table");
  await pressButton("Take photo");
  await relaunchApp();
  expect(getField("Title")).toHaveDisplayValue("Oak table");
  expect(queryButton("Take photo")).toBeEnabled();
});

test("an interrupted draft reopens only once", async () => {
  await startDraft();
  await pressButton("Take photo");
  await relaunchApp();
  await relaunchApp();
  expect(screen.getByRole("tab", { name: "Discover" })).toBeSelected();
});

testOnAndroid("the photo taken while the app was killed joins the draft", async () => {
  await openComposer();
  await pressButton("Take photo");
  await killApp();
  device.pendingPickerResult = { canceled: false, assets: [await createPhoto()] };
  await launchApp();
  expect(queryButton("Edit photo 1")).toBeOnTheScreen();
});

test("photos upload after the app's directory moves and its cache is emptied", async () => {
  failNextRequest("POST /media");
  const scenario = await startDraft();
  await killApp();
  moveAppContainer();
  await launchApp();
  await resumeDraft();
  await pressButton("Publish");
  expect(await listNewListings(scenario)).toMatchObject([{ photoUrls: [expect.any(String)] }]);
});

test("a draft written offline is published only by Publish", async () => {
  const scenario = await openComposer();
  await setNetwork("offline");
  await choosePhotos();
  await describeListing();
  expect(queryButton("Publish")).toBeDisabled();
  await setNetwork("online");
  expect(await listNewListings(scenario)).toEqual([]);
  await pressButton("Publish");
  expect(await listNewListings(scenario)).toHaveLength(1);
});

test("a kill before the publish response arrives leads to one listing", async () => {
  const scenario = await startDraft();
  holdNextResponse("POST /listings");
  await pressButton("Publish");
  await relaunchApp();
  await resumeDraft();
  await pressButton("Publish");
  expect(await listNewListings(scenario)).toHaveLength(1);
});

test("publishing deletes the draft's files", async () => {
  await startDraft();
  await pressButton("Publish");
  await waitForDebounce();
  expect(listDocumentFiles()).toEqual([]);
});

test("discarding deletes the draft's files", async () => {
  await startDraft();
  await pressButton("Back");
  await pressButton("Create listing");
  await pressButton("Discard Oak table");
  await pressAlertButton("Discard");
  expect(queryButton(/^Resume/)).toBeNull();
  expect(listDocumentFiles()).toEqual([]);
});

test("an empty form leaves no draft after a cancelled picker", async () => {
  await openComposer();
  await pressButton("Take photo");
  await closePicker();
  await pressButton("Back");
  expect(listDocumentFiles()).toEqual([]);
});

test("a failed save is reported", async () => {
  await openComposer();
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left on device");
  });
  await typeText("Title", "Oak table");
  await waitForDebounce();
  expect(queryText(/couldn't save your draft/)).toBeOnTheScreen();
});

test("a stored version 1 draft is published", async () => {
  const scenario = await launchAsAda();
  const { id, values } = draftVersion1;
  createDraftFile(scenario.ada, id, "draft.json").write(JSON.stringify(draftVersion1));
  await new File(await createPhoto()).copy(createDraftFile(scenario.ada, id, "lamp.jpeg"));
  await resumeDraft("Reading lamp");
  await pressButton("Publish");
  const { title, description, category, condition, lookingFor, area } = values;
  expect(await listNewListings(scenario)).toMatchObject([
    { title, description, category, condition, lookingFor, ...area, aiDrafted: true },
  ]);
});

test("a corrupt draft file does not hide the other drafts", async () => {
  const { ada } = await startDraft();
  await pressButton("Back");
  createDraftFile(ada, "corrupt", "draft.json").write('{"version": 1, "id"');
  expect(await listDraftLabels()).toEqual(["Resume Oak table"]);
});

test("drafts belong to their account, and wait for its next sign-in", async () => {
  const { ada, ben } = await startDraft();
  await pressButton("Back");
  await signOut();
  await signIn(ben.email);
  expect(await listDraftLabels()).toEqual([]);
  await pressButton("Back");
  await signOut();
  await signIn(ada.email);
  expect(await listDraftLabels()).toEqual(["Resume Oak table"]);
});
