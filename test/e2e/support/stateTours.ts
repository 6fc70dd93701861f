// Like the screen tours, for long texts and for the empty, loading, failed and offline states.
import { renderPicture } from "../../../dev/server/seed/pictures";
import { createUser } from "../../server/clients";
import { proposeSwap, publishTestListing, uploadPhoto } from "../../server/scenarios";
import { getButton, getText, openTab, pressButton } from "./actions";
import { SILENT_PROFILE } from "./screenTours";

const LONGEST_NAME = "Wilhelmina Featherstonehaugh-W";
const LONGEST_TITLE =
  "Mid-century Scandinavian extendable dining table with six matching wooden chairs";
const LIST_URL_PATTERN = /\/(listings|saves|matches|trades)(\?|$)/;

async function visitLists(page, inspect, options = {}) {
  for (const tabName of ["Discover", "Matches", "Trades"]) {
    await openTab(page, tabName);
    await inspect(page, tabName.toLowerCase(), options);
  }
  await openTab(page, "Profile");
  await inspect(page, "profile", options);
  await pressButton(page, "Saved");
  await inspect(page, "saved", options);
}

async function createUserWithLongestTexts(server) {
  const user = await createUser(server, {
    ...SILENT_PROFILE,
    displayName: LONGEST_NAME,
    areaLabel: "Llanfairpwllgwyngyll, Isle of Anglesey, Wales",
    showSaves: true,
  });
  const { url } = await uploadPhoto(user, await renderPicture("chair"));
  const fields = {
    title: LONGEST_TITLE,
    category: "furniture",
    lookingFor: LONGEST_TITLE,
    photoUrls: [url],
  };
  const listings = [await publishTestListing(user, fields), await publishTestListing(user, fields)];
  await user.post("/badges/first_listing/celebrated");
  return { ...user, listings };
}

async function visitLongestTexts({ server, openApp, inspect }) {
  const viewer = await createUserWithLongestTexts(server);
  const counterpart = await createUserWithLongestTexts(server);
  for (const { id } of counterpart.listings) await viewer.put(`/saves/${id}`);
  for (const { id } of viewer.listings) await counterpart.put(`/saves/${id}`);
  await counterpart.post(`/listings/${counterpart.listings[0].id}/pause`);
  await proposeSwap(counterpart, counterpart.listings[1], viewer.listings[0], {
    cashAmount: 5000,
    cashPayer: "responder",
    note: LONGEST_TITLE,
  });

  const page = await openApp(viewer);
  await visitLists(page, inspect);
  await getButton(page, /^Mid-century.*km$/).click();
  await inspect(page, "listing");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await openTab(page, "Trades");
  await pressButton(page, /^Wilhelmina/);
  await inspect(page, "thread");
  await pressButton(page, "Counter");
  await inspect(page, "offer");
  await server.stop();
  await getText(page, "Offline").last().waitFor();
  await pressButton(page, "Back");
  await inspect(page, "thread-offline");
}

async function visitEmptyStates({ server, openApp, inspect }) {
  await visitLists(await openApp(await createUser(server)), inspect);
}

function createInterceptedTour(handleRoute, options = {}) {
  return async ({ server, openApp, inspect }) => {
    const page = await openApp(await createUser(server), {
      preparePage: (newPage) => newPage.route(LIST_URL_PATTERN, handleRoute),
    });
    await visitLists(page, inspect, options);
  };
}

async function visitOfflineStates({ server, openApp, inspect }) {
  const page = await openApp(await createUser(server));
  await getButton(page, "List something").waitFor();
  await server.stop();
  await getText(page, "Offline").waitFor();
  await visitLists(page, inspect);
}

export const STATE_TOURS = {
  "longest-texts": visitLongestTexts,
  empty: visitEmptyStates,
  loading: createInterceptedTour(() => {}, { isLoading: true }),
  failed: createInterceptedTour((route) =>
    route.fulfill({
      status: 500,
      json: {
        code: "internal_error",
        message: "Something went wrong on our side. Please try again.",
      },
    }),
  ),
  offline: visitOfflineStates,
};
