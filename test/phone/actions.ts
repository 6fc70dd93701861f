import { FlashList } from "@shopify/flash-list";
import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  within,
} from "@testing-library/react-native/pure";
import { DeviceEventEmitter, Modal, RefreshControl } from "react-native";
import { runInApp, waitUntilIdle } from "./app";
import { device } from "./device";
import { LIST_ITEM_HEIGHT, LIST_LAYOUT } from "./mocks/views";

export const queryModal = () => screen.UNSAFE_queryByType(Modal);

/** Returns the control that a finger would reach: an open modal covers everything else. */
function getReachableControl(role, name) {
  if (device.alert) throw new Error(`The alert "${device.alert.title}" covers the app`);
  if (device.picker) throw new Error(`The ${device.picker.source} picker covers the app`);
  const modal = queryModal();
  return (modal ? within(modal) : screen).getByRole(role, { name });
}

export async function sendEvent(element, eventName, ...values) {
  fireEvent(element, eventName, ...values);
  await waitUntilIdle();
}

export async function pressControl(role, name) {
  const control = getReachableControl(role, name);
  expect(control).toBeEnabled();
  await sendEvent(control, "press");
}

export const pressButton = (name) => pressControl("button", name);
export const pressRadio = (name) => pressControl("radio", name);
/** A tab's label may continue with its unread count. */
export const openTab = (name) => pressControl("tab", new RegExp(`^${name}`));

export const queryButton = (name) => screen.queryByRole("button", { name });
export const queryHeading = (name) => screen.queryByRole("heading", { name });
export const queryFieldError = (name) => screen.queryByRole("alert", { name });
export const queryText = (text) => screen.queryAllByText(text)[0] ?? null;
export const getField = (label) => screen.getByLabelText(label);

export function typeText(label, text) {
  return sendEvent(getField(label), "changeText", text);
}

export function pressAlertButton(label) {
  const button = device.alert?.buttons.find(({ text }) => text === label);
  if (!button) throw new Error(`No open alert has the button "${label}"`);
  device.alert = undefined;
  return runInApp(() => button.onPress?.());
}

export function pressAndroidBackButton() {
  const modal = queryModal();
  if (modal) return sendEvent(modal, "requestClose");
  return runInApp(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

export function listLabels(role, name) {
  return screen.queryAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel);
}

function getVisibleByType(type) {
  return screen.UNSAFE_getAllByType(type).find((element) => !isHiddenFromAccessibility(element));
}

/** FlashList recycles its views, so only its `data` has the order on screen. */
export const getVisibleList = () => getVisibleByType(FlashList);

export function pullToRefresh() {
  return runInApp(getVisibleByType(RefreshControl).props.onRefresh);
}

export function scrollToRow(rowIndex) {
  const list = getVisibleList();
  const { data, numColumns = 1 } = list.props;
  const nativeEvent = {
    contentOffset: { x: 0, y: rowIndex * LIST_ITEM_HEIGHT },
    contentSize: { ...LIST_LAYOUT, height: (data.length / numColumns) * LIST_ITEM_HEIGHT },
    layoutMeasurement: LIST_LAYOUT,
  };
  return sendEvent(list.findByType("RCTScrollView"), "scroll", { nativeEvent });
}

export function pressMap(label, latitude, longitude) {
  const nativeEvent = { coordinate: { latitude, longitude } };
  return sendEvent(screen.getByLabelText(label), "press", { nativeEvent });
}

export function listImageUris(element) {
  return element.findAllByType("ExpoImage").map(({ props }) => props.source.uri);
}

export function listCheckedRadios() {
  return screen
    .queryAllByRole("radio", { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

/** Both taps land before the first one's asynchronous effects. */
export function pressButtonTwice(name) {
  const button = getReachableControl("button", name);
  fireEvent.press(button);
  return sendEvent(button, "press");
}
