import { Platform } from "react-native";
import {
  acceptTrade,
  closePicker,
  createAcceptedTrade,
  createProposedTrade,
  createTraders,
  DAY_MS,
  device,
  dropNextResponse,
  dropSocket,
  getField,
  HOME_AREA,
  launchAppAs,
  launchAsAda,
  listItems,
  openTab,
  openThread,
  pressAlertButton,
  pressButton,
  pressControl,
  pressMap,
  pressRadio,
  proposeSwap,
  publishTestListing,
  queryButton,
  queryFieldError,
  queryHeading,
  queryModal,
  queryText,
  readBody,
  relaunchApp,
  runInApp,
  runRemotely,
  screen,
  searchPlace,
  sendEvent,
  server,
  typeText,
} from "../../../../../test/phone";

async function openOfferForm() {
  const scenario = await launchAsAda();
  await pressButton(/^Guitar/);
  await pressButton("Propose Trade");
  return scenario;
}

async function openOfferAsBen(offerFields = {}) {
  const scenario = await createProposedTrade(server, offerFields);
  await launchAppAs(scenario.ben);
  await openThread("Ada");
  return scenario;
}

function counterOffer(author, trade, fields = {}) {
  const { giveListingIds, getListingIds, id: offerId } = trade.offer;
  const terms = { giveListingIds: getListingIds, getListingIds: giveListingIds, ...fields };
  return readBody(author.post(`/trades/${trade.id}/counter`, { ...terms, offerId }));
}

describe("an offer", () => {
  test("leads to its thread, which shows the terms", async () => {
    await openOfferForm();
    await pressControl("checkbox", "Bike");
    await typeText("Note", "Freshly serviced");
    await pressButton("Send offer");
    expect(queryText("You give Bike")).toBeOnTheScreen();
    expect(queryText("You get Guitar")).toBeOnTheScreen();
    expect(queryText(/Freshly serviced/)).toBeOnTheScreen();
  });

  test.each([
    ["I add", "proposer"],
    ["They add", "responder"],
  ])('with "%s" and cash typed as 1,200 has the %s pay 1200', async (direction, cashPayer) => {
    const { ben } = await openOfferForm();
    await pressControl("checkbox", "Bike");
    await pressRadio(direction);
    await typeText(/^Cash in/, "1,200");
    await pressButton("Send offer");
    expect(await listItems(ben, "/trades")).toMatchObject([
      { offer: { cashAmount: 1200, cashPayer } },
    ]);
  });

  test("with fractional cash is rejected beneath the field", async () => {
    await openOfferForm();
    await typeText(/^Cash in/, "12.50");
    await pressButton("Send offer");
    expect(queryFieldError(/whole amount/)).toBeOnTheScreen();
  });

  test("of cash alone shows the server's message verbatim", async () => {
    await openOfferForm();
    await pressControl("checkbox", "Guitar");
    await typeText(/^Cash in/, "50");
    await pressButton("Send offer");
    expect(queryFieldError("Trades need at least one item or skill.")).toBeOnTheScreen();
  });

  test("sent again after a lost response makes one trade", async () => {
    const { ben } = await openOfferForm();
    await pressControl("checkbox", "Bike");
    dropNextResponse("POST /trades");
    await pressButton("Send offer");
    await pressButton("Send offer");
    expect(await listItems(ben, "/trades")).toHaveLength(1);
  });
});

describe("a response", () => {
  test("of Accept makes the own listing pending", async () => {
    await openOfferAsBen();
    await pressButton("Accept");
    await pressButton("Back");
    await openTab("Profile");
    expect(queryButton("Guitar, Music, Trade pending")).toBeOnTheScreen();
  });

  test("of Decline moves the trade to Closed", async () => {
    await openOfferAsBen();
    await pressButton("Decline");
    await pressAlertButton("Decline offer");
    await pressButton("Back");
    expect(queryButton(/^Ada/)).toBeNull();
    await pressRadio("Closed");
    expect(queryButton(/^Ada.*Declined/)).toBeOnTheScreen();
  });

  test("of Counter keeps the payer", async () => {
    const { ada } = await openOfferAsBen({ cashAmount: 20, cashPayer: "proposer" });
    await pressButton("Counter");
    await typeText(/^Cash in/, "35");
    await pressButton("Send offer");
    expect(queryText(/^They add .35$/)).toBeOnTheScreen();
    expect(await listItems(ada, "/trades")).toMatchObject([
      { offer: { cashAmount: 35, cashPayer: "proposer" } },
    ]);
  });

  test("to a stale offer is rejected, and the new terms appear", async () => {
    const { ada, ben, trade } = await openOfferAsBen();
    await dropSocket();
    await counterOffer(ada, await counterOffer(ben, trade), {
      cashAmount: 40,
      cashPayer: "responder",
    });
    await pressButton("Accept");
    expect(queryText(/^You add .40$/)).toBeOnTheScreen();
    expect(queryButton("Accept")).toBeEnabled();
  });
});

describe("a meetup", () => {
  /** Sets a day of March and an hour as each platform's picker reports them, in local time. */
  async function pickMeetingTime(day, hour) {
    if (Platform.OS === "ios")
      return sendEvent(getField("Meeting time"), "valueChange", {}, new Date(2027, 2, day, hour));
    await pressButton(/^Meeting time/);
    await confirmDateDialog("date", (date) => date.setDate(day));
    await confirmDateDialog("time", (date) => date.setHours(hour, 0));
  }

  function confirmDateDialog(expectedMode, changeDate) {
    const { mode, value, onValueChange } = device.dateDialog;
    expect(mode).toBe(expectedMode);
    return runInApp(() => onValueChange({}, new Date(changeDate(new Date(value)))));
  }

  /** London's clocks go forward in the night after this day. */
  async function planMeetupOnMarch27() {
    const currentTime = Date.parse("2027-03-27T15:00:00Z");
    jest.setSystemTime(currentTime);
    server.clock.advanceTime(currentTime - server.clock.getTime());
    const scenario = await openOfferAsBen();
    await pressButton("Plan a meetup");
    await typeText("Meeting place", "Central library");
    await searchPlace("leeds", "Leeds, UK");
    return scenario;
  }

  test("at 10:00 after the clock change is stored as 09:00 UTC and shown as 10:00", async () => {
    const { ada } = await planMeetupOnMarch27();
    await pickMeetingTime(28, 10);
    await pressButton("Suggest meetup");
    expect(await listItems(ada, "/trades")).toMatchObject([
      { meetup: { time: "2027-03-28T09:00:00.000Z" } },
    ]);
    expect(queryText(/Sun 28 Mar, 10:00/)).toBeOnTheScreen();
  });

  test("in the past is rejected with the form intact", async () => {
    await planMeetupOnMarch27();
    await pickMeetingTime(27, 9);
    await pressButton("Suggest meetup");
    expect(queryText(/future|past|passed/)).toBeOnTheScreen();
    expect(getField("Meeting place")).toHaveDisplayValue("Central library");
  });

  test("whose pin was moved keeps the exact point", async () => {
    const { ada } = await planMeetupOnMarch27();
    await pressMap("Map of the meeting place", 53.80012, -1.54876);
    await pressButton("Suggest meetup");
    expect(await listItems(ada, "/trades")).toMatchObject([
      { meetup: { lat: 53.80012, lng: -1.54876, approximate: false } },
    ]);
  });

  test("from the other user appears live and can be agreed", async () => {
    const { ada, trade } = await openOfferAsBen();
    const time = new Date(Date.now() + DAY_MS).toISOString();
    await runRemotely(
      ada.put(`/trades/${trade.id}/meetup`, { ...HOME_AREA, placeLabel: "The park", time }),
    );
    await pressButton("Agree to meetup");
    expect(queryText("Agreed")).toBeOnTheScreen();
  });
});

describe("badges", () => {
  /** Ada has marked a trade of her lessons completed. Completing it earns her two badges. */
  async function createSkillTrade() {
    const { ada, ben, guitar } = await createTraders(server);
    const lessons = await publishTestListing(ada, { title: "Lessons", type: "skill" });
    const trade = await proposeSwap(ada, lessons, guitar);
    await readBody(acceptTrade(ben, trade));
    await readBody(ada.post(`/trades/${trade.id}/complete`));
    return { ada, completeRemotely: () => runRemotely(ben.post(`/trades/${trade.id}/complete`)) };
  }

  test("completing a first trade is celebrated and counted on Profile", async () => {
    const { ben, trade } = await launchAsAda(createAcceptedTrade);
    await runRemotely(ben.post(`/trades/${trade.id}/complete`));
    await openThread("Ben");
    await pressButton("Mark Completed");
    await pressButton("Lovely");
    await pressButton("Back");
    await openTab("Profile");
    expect(screen.getByLabelText("First trade badge: Earned")).toBeOnTheScreen();
    expect(screen.getByLabelText("Completed trades: 1")).toBeOnTheScreen();
  });

  test("earned while the app was closed are celebrated one after another", async () => {
    const { ada, completeRemotely } = await createSkillTrade();
    await completeRemotely();
    await launchAppAs(ada);
    expect(queryHeading(/^New badge/)).toHaveTextContent("New badge: First trade");
    await pressButton("Lovely");
    expect(queryHeading(/^New badge/)).toHaveTextContent("New badge: Skill sharer");
  });

  test("are not celebrated again after a relaunch", async () => {
    const { completeRemotely } = await launchAsAda(createSkillTrade);
    await completeRemotely();
    await pressButton("Lovely");
    await pressButton("Lovely");
    await relaunchApp();
    expect(queryModal()).toBeNull();
  });

  test("wait until the system's picker has closed", async () => {
    const { completeRemotely } = await launchAsAda(createSkillTrade);
    await pressButton("Create listing");
    await pressButton("Take photo");
    await completeRemotely();
    expect(queryModal()).toBeNull();
    await closePicker();
    expect(queryHeading(/^New badge/)).toBeOnTheScreen();
  });
});
