import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { App } from "@/app/App";

import { startPhone } from "./phone";
import { pass } from "./time";

/** Lets time pass, with React keeping up. */
export const wait = (milliseconds) => act(() => pass(milliseconds));

/** Jest lays nothing out, and a sheet moves only once it knows its size. */
function layOutSheet() {
  if (screen.root.findAll((view) => view.props.role === "dialog").length === 0) return false;
  const unmeasured = screen.root.findAll((view) => view.type === "View" && view.props.onLayout);
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 844 } };
  act(() => unmeasured.forEach((view) => view.props.onLayout({ nativeEvent })));
  return true;
}

/** Waits for queries, and for a sheet to finish moving. */
export async function settle() {
  await wait(20);
  await wait(20);
  if (layOutSheet()) await wait(1000);
  await wait(20);
}

export async function show(phone) {
  render(<App launcher={phone.launcher} />);
  await settle();
  return phone;
}

/** The whole app on a simulated phone. It takes the options of `startPhone`. */
export const openApp = async (options) => show(await startPhone(options));

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export const choose = (name) => press(name, "radio");
export const openTab = (name) => press(name, Platform.OS === "ios" ? "button" : "tab");

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function answer(phone, label) {
  await act(async () => phone.observed.openDialog.press(label));
  await settle();
}

export async function connectFromList({ serial }) {
  await wait(500);
  await press(new RegExp(`${serial}, `));
  await wait(1000);
}

export async function gesture(name, points) {
  act(() => fireGestureHandler(getByGestureTestId(name), points));
  await settle();
}

export const sign = () =>
  gesture(
    "signature",
    [10, 40, 80, 120, 160].map((x) => ({ x, y: 100 - x / 2 })),
  );

export async function startRecording() {
  await openTab("Live");
  await press("Start recording");
  await press("Start");
}

/** From a campaign's screen, to the new certificate's. */
export async function issueCertificate() {
  await press("Generate certificate");
  await choose("Pass");
  await press("Sign");
  await sign();
  await press("Issue certificate");
}

export const labelOf = (pattern) => {
  const { props } = screen.getByLabelText(pattern);
  return props["aria-label"] ?? props.accessibilityLabel;
};
