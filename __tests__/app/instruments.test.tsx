import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import {
  BASIC_MANIFOLD,
  CLAMP,
  MANIFOLD,
  TEST_LOCK_CODE,
  TOOL_CASE,
} from "@/dev/simulator/blueprints";

import {
  answer,
  connectFromList,
  labelOf,
  openApp,
  openTab,
  press,
  show,
  type,
  wait,
} from "../support/app";
import { AMERICAN, startPhone } from "../support/phone";
import { seconds } from "../support/time";

async function openEntry(entry, options = {}) {
  const phone = await openApp({ connected: [MANIFOLD], ...options });
  await press(/^Details of/);
  await press(entry);
  await wait(seconds(1));
  return phone;
}

describe("the scan", () => {
  const serialsListed = () => screen.queryAllByText(/^SG-.* · /).map((text) => text.props.children);

  it("lists type, serial, model, state, signal and battery", async () => {
    await openApp({ nearby: [MANIFOLD] });

    await wait(seconds(1));

    expect(labelOf(/^Manifold/)).toBe("Manifold 240117, SG-M4, Connect, fair signal, battery 82%");
  });

  it("holds its rows still as signals change", async () => {
    const phone = await openApp({ nearby: [MANIFOLD, CLAMP] });
    await wait(seconds(1));

    phone.probe(CLAMP).memory.rssi = -30;
    await wait(seconds(3));

    expect(serialsListed()).toEqual(["SG-M4 · 240117", "SG-T1 · 240391"]);
  });

  it.each([
    [14, 0],
    [16, 1],
  ])("after %d s says %d times that no instruments were found", async (waited, times) => {
    await openApp();

    await wait(seconds(waited));

    expect(screen.queryAllByText("No instruments found")).toHaveLength(times);
  });

  it("forgets what has gone when pulled", async () => {
    const phone = await openApp({ nearby: [CLAMP] });
    await wait(seconds(1));
    phone.probe(CLAMP).setInRange(false);
    await wait(seconds(12));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
    await wait(seconds(2));

    expect(serialsListed()).toEqual([]);
  });

  it("stops while another tab is open", async () => {
    const { simulator } = await openApp();

    await openTab("Live");

    expect(simulator.radio.isScanning()).toBe(false);
  });

  it.each([
    ["off", "Enable Bluetooth", "bluetooth"],
    ["permissionDenied", "Open settings", "app"],
    ["locationOff", "Open location settings", "location"],
  ])("when %s offers %s", async (availability, button, page) => {
    const { observed } = await openApp({
      prepare: ({ simulator }) => simulator.radio.setAvailability(availability),
    });

    await press(button);

    expect(observed.openedSettings).toEqual([page]);
  });
});

describe("a tap", () => {
  it("on a ninth instrument names the limit", async () => {
    await openApp({ connected: TOOL_CASE.slice(0, 8), nearby: [TOOL_CASE[8]] });

    await connectFromList(TOOL_CASE[8]);

    expect(screen.getByText(/^At most 8 instruments/)).toBeOnTheScreen();
  });

  it("on a connected instrument disconnects it", async () => {
    const phone = await openApp({ connected: [CLAMP] });

    await press(/, Connected, /);

    expect(phone.probe(CLAMP).isLinked()).toBe(false);
  });

  it("reconnects the instruments used last time", async () => {
    await show(await (await startPhone({ connected: [MANIFOLD, CLAMP] })).restart());

    await press("Reconnect last used");
    await wait(seconds(1));

    expect(screen.getByText("2 of 8 connected")).toBeOnTheScreen();
  });
});

it("hides the entries that an instrument lacks", async () => {
  await openApp({ connected: [BASIC_MANIFOLD] });

  await press(/^Details of/);

  expect(screen.queryByRole("button", { name: /^(Lock|Firmware)$/ })).toBeNull();
});

describe("Parameters", () => {
  it.each([
    ["45", "Saved and confirmed by the instrument"],
    ["17", "Auto-off: 15 min"],
    ["500", "Must be between 0 and 120 min"],
  ])("answers an auto-off of %s with %j", async (typed, text) => {
    await openEntry("Parameters");

    await type("Auto-off", typed);
    await press("Save");

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("says so when the instrument is locked", async () => {
    (await openEntry("Parameters")).probe(MANIFOLD).setLocked(true);

    await type("Auto-off", "45");
    await press("Save");

    expect(screen.getByText("Instrument locked")).toBeOnTheScreen();
  });
});

describe("Alarms", () => {
  async function saveInFahrenheit() {
    const phone = await openEntry("Alarms", { connected: [CLAMP], locale: AMERICAN });
    await type("Low", "30");
    await type("High", "95");
    await press("Save");
    return phone;
  }

  it("shows limits typed in °F unchanged when reopened", async () => {
    await saveInFahrenheit();

    await press("Back");
    await press("Alarms");

    expect(["Low", "High"].map((label) => screen.getByLabelText(label).props.value)).toEqual([
      "30",
      "95",
    ]);
  });

  it("raises no alarm at 66 °F between 30 and 95 °F", async () => {
    const phone = await saveInFahrenheit();

    phone.probe(CLAMP).hold(0, 18.9);
    await wait(seconds(1));

    expect(phone.tile(CLAMP).alarm).toBeNull();
  });

  it("reads a signed number with a comma", async () => {
    const phone = await openEntry("Alarms", { connected: [CLAMP] });

    await type("Low", "−25,5");
    await press("Save");

    expect(phone.channel(CLAMP).threshold.low).toBe(-25.5);
  });

  it("refuses a limit outside the channel's range", async () => {
    await openEntry("Alarms", { connected: [CLAMP] });

    await type("High", "151");
    await press("Save");

    expect(screen.getByText("Must be between −50 and 150 °C")).toBeOnTheScreen();
  });
});

describe("Lock", () => {
  async function enter(code) {
    await type("4-digit code", code);
    await press("Lock instrument");
  }

  it("shows the new state", async () => {
    await openEntry("Lock");

    await enter(TEST_LOCK_CODE);

    expect(screen.getByText("Locked")).toBeOnTheScreen();
  });

  it("counts down after three wrong codes", async () => {
    await openEntry("Lock");

    for (const code of ["0001", "0002", "0003"]) await enter(code);
    await wait(seconds(20));

    expect(screen.getByText("Try again in 40 s")).toBeOnTheScreen();
  });
});

describe("Firmware", () => {
  it("updates in one action", async () => {
    await openEntry("Firmware");

    await press("Update");
    await wait(seconds(15));

    expect(screen.getByLabelText("Current, 1.10.0")).toBeOnTheScreen();
  });

  it.each([
    ["offline", "Connect to the internet to check for updates"],
    ["slow", "Connect to the internet to check for updates"],
    ["refusing", "Update service unavailable"],
  ])("with the feed %s says %j", async (mood, message) => {
    await openEntry("Firmware", {
      prepare: ({ simulator }) => simulator.firmwareFeed.setMood(mood),
    });

    await wait(seconds(15));

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("offers Retry after a failed transfer", async () => {
    (await openEntry("Firmware")).probe(MANIFOLD).setFault("dropsDuringTransfer");

    await press("Update");
    await wait(seconds(10));

    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  it.each([
    ["Cancel", "1.10.0"],
    ["Leave", "1.9.0"],
  ])("asks before leaving, and after %s ends on %s", async (button, version) => {
    const phone = await openEntry("Firmware");
    await press("Update");

    await press("Back");
    await answer(phone, button);
    await wait(seconds(15));

    expect(phone.probe(MANIFOLD).memory.firmware).toBe(version);
  });
});
