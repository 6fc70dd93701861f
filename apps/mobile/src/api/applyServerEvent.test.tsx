import { render } from "@testing-library/react-native/pure";
import { createInMemoryRealtime } from "../../../../test/fakes/inMemoryRealtime";
import {
  createProposedTrade,
  getVisibleList,
  listLabels,
  openThread,
  pressButton,
  queryText,
  runInApp,
  server,
  typeText,
  waitUntilIdle,
} from "../../../../test/phone";
import { createPhoneServices } from "../../adapters/phoneServices";
import { App } from "../../App";

async function launchWithInMemoryRealtime() {
  const { ada, trade } = await createProposedTrade(server);
  const realtime = createInMemoryRealtime();
  const services = { ...createPhoneServices(server.url), realtime };
  await services.sessionStore.writeSession({ token: ada.token, userId: ada.id });
  render(<App services={services} />);
  await waitUntilIdle();
  const emitEvent = (type, data) => runInApp(() => realtime.emitEvent({ type, data }));
  return { trade, emitEvent, sentEvents: realtime.sentEvents };
}

function createMessage({ threadId, responderId, createdAt }, seq) {
  return {
    id: `message-${seq}`,
    threadId,
    seq,
    senderId: responderId,
    clientId: null,
    text: "Hello",
    createdAt,
  };
}

test("counts.updated sets the count on a tab", async () => {
  const { emitEvent } = await launchWithInMemoryRealtime();
  await emitEvent("counts.updated", { matches: 2, trades: 0 });
  expect(listLabels("tab", /^Matches/)).toEqual(["Matches, 2 new"]);
});

test("repeated and reordered message.new events give each message once, in order", async () => {
  const { trade, emitEvent } = await launchWithInMemoryRealtime();
  await openThread("Ben");
  for (const seq of [3, 2, 3]) await emitEvent("message.new", createMessage(trade, seq));
  expect(getVisibleList().props.data.map(({ seq }) => seq)).toEqual([1, 2, 3]);
});

test("message.rejected shows its reason beneath the message", async () => {
  const { emitEvent, sentEvents } = await launchWithInMemoryRealtime();
  await openThread("Ben");
  await typeText("Message", "Hello");
  await pressButton("Send message");
  const { clientId } = sentEvents[0].data;
  await emitEvent("message.rejected", { clientId, code: "rate_limited", message: "Too many." });
  expect(queryText("Too many.")).toBeOnTheScreen();
});
