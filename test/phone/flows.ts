import { Platform } from "react-native";
import { openTab, pressButton, pressRadio, typeText } from "./actions";
import { advanceTime, launchAppAs, waitUntilIdle } from "./app";
import { createTraders, listItems, openSocket, readBody, server } from "./server";

/** Declares a test in the android project only. */
export function testOnAndroid(name, runTest) {
  if (Platform.OS === "android") test(name, runTest);
}

/** Builds a scenario with Ada and Ben, and opens the app as Ada. */
export async function launchAsAda(createScenario = createTraders) {
  const scenario = await createScenario(server);
  await launchAppAs(scenario.ada);
  return scenario;
}

export async function openComposer() {
  const scenario = await launchAsAda();
  await pressButton("Create listing");
  return scenario;
}

export async function openSettings() {
  await openTab("Profile");
  await pressButton("Settings");
}

export async function openThread(counterpartName) {
  await openTab("Trades");
  await pressButton(new RegExp(`^${counterpartName},`));
}

export async function signOut() {
  await openSettings();
  await pressButton(/^Sign out/);
}

export async function requestCode(email) {
  await pressButton("Continue with e-mail");
  await typeText("E-mail address", email);
  await pressButton("Send code");
}

export function readLatestCode() {
  return server.mailbox.mails.at(-1).text.match(/\d{6}/)[0];
}

export async function submitCode(code) {
  await typeText("Code", code);
  await pressButton("Sign in");
}

export async function signIn(email) {
  await requestCode(email);
  await submitCode(readLatestCode());
}

/** Awaits a request from another phone, which has to succeed, and then its effects on this one. */
export async function runRemotely(responsePromise) {
  const body = await readBody(responsePromise);
  await waitUntilIdle();
  return body;
}

export async function sendRemoteMessages(sender, { threadId }, texts) {
  const { socket, sendMessage } = await openSocket(server, sender);
  for (const text of texts) await sendMessage({ threadId, text });
  socket.close();
  await waitUntilIdle();
}

/** Returns the scenario's Ada's listings in full, other than the bike that she starts with. */
export async function listNewListings({ ada, bike }) {
  const cards = await listItems(ada, `/users/${ada.id}/listings`);
  const newCards = cards.filter(({ id }) => id !== bike.id);
  return Promise.all(newCards.map(({ id }) => readBody(ada.get(`/listings/${id}`))));
}

/** Waits out the longest debounce delay of the app's searches and autosave. */
export function waitForDebounce() {
  return advanceTime(400);
}

/** Waits out the socket's first backoff delay. */
export function waitForReconnection() {
  return advanceTime(1000);
}

/** Waits out the throttling of the offline cache's writes. */
export function waitForCacheWrite() {
  return advanceTime(2000);
}

export async function searchPlace(text, resultLabel) {
  await typeText("Town or neighbourhood", text);
  await waitForDebounce();
  await pressButton(resultLabel);
}

export async function describeListing(title = "Oak table") {
  await typeText("Title", title);
  await pressRadio("Furniture");
}
