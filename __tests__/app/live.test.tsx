import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { CLAMP, LOW_SIDE_PROBE, MANIFOLD, SUCTION_CLAMP } from "@/dev/simulator/blueprints";
import { frameBytes } from "@/dev/simulator/wire";

import {
  answer,
  choose,
  gesture,
  labelOf,
  openApp,
  openTab,
  press,
  type,
  wait,
} from "../support/app";
import { seconds } from "../support/time";

async function openLive(...connected) {
  const phone = await openApp({ connected });
  await openTab("Live");
  return { ...phone, first: connected[0] && phone.probe(connected[0]) };
}

/** The texts that React renders anew while `work` runs, in view or not. */
async function textsRedrawnDuring(work) {
  const allProps = () => screen.UNSAFE_getAllByType(Text).map(({ props }) => props);
  const before = new Set(allProps());
  await work();
  return allProps()
    .filter((props) => !before.has(props))
    .map(({ children }) => children);
}

describe("a frame", () => {
  async function quietManifold() {
    const { first } = await openLive(MANIFOLD);
    first.setFault("silent");
    await wait(seconds(1));
    return async function sendLiquidLine() {
      act(() => first.sendRawFrame(frameBytes(3, "temperature", 30)));
      await wait(250);
    };
  }

  it("reaches its tile within 250 ms", async () => {
    const sendLiquidLine = await quietManifold();

    await sendLiquidLine();

    expect(labelOf(/^Liquid line/)).toContain("30.0 °C");
  });

  it("re-renders only what shows its value", async () => {
    const sendLiquidLine = await quietManifold();

    const texts = await textsRedrawnDuring(sendLiquidLine);

    expect(texts.filter((text) => /[a-z]{3}/.test(text))).toEqual(["Subcooling", "Liquid line"]);
  });

  it.each(["tiles", "graph"])("redraws none of the %s of a hidden tab", async (view) => {
    await openLive(MANIFOLD);
    if (view === "graph") await press("Show graph");
    await openTab("Settings");

    expect(await textsRedrawnDuring(() => wait(seconds(30)))).toEqual([]);
  });
});

describe("a tile", () => {
  it.each([
    ["Err, Sensor fault", (probe) => probe.setSensorFault(0, true)],
    ["—, Over range", (probe) => probe.hold(0, 6553.5)],
    ["—, No reading", (probe) => probe.setFault("silent")],
    ["—, Reconnecting", (probe) => probe.setInRange(false)],
  ])("reads %s", async (words, spoil) => {
    const { first } = await openLive(SUCTION_CLAMP);

    act(() => spoil(first));
    await wait(seconds(6));

    expect(labelOf(/^Suction line/)).toBe(`Suction line, ${words}`);
  });

  it("is placed with one tap", async () => {
    await openLive(CLAMP);

    await press("Liquid line");

    expect(screen.getByLabelText(/^Liquid line, 3\d/)).toBeOnTheScreen();
  });

  it("is moved from its sheet", async () => {
    await openLive(LOW_SIDE_PROBE);

    await press(/^Low side/);
    await choose("High side");

    expect(screen.getByLabelText(/^High side, 8/)).toBeOnTheScreen();
  });

  it("is set to zero from its sheet", async () => {
    const phone = await openLive(LOW_SIDE_PROBE);
    phone.first.hold(0, 0.12);
    await press(/^Low side/);

    await press("Set to zero");
    await answer(phone, "Set to zero");

    expect(labelOf(/^Low side/)).toContain("0.00 bar");
  });
});

describe("Live", () => {
  it("leads to Instruments when empty", async () => {
    await openLive();

    await press("Connect instruments");

    expect(screen.getByText("0 of 8 connected")).toBeOnTheScreen();
  });

  it("says which input a calculated value lacks", async () => {
    await openLive(SUCTION_CLAMP);

    expect(labelOf(/^Superheat/)).toBe("Superheat, —, Needs low-side pressure");
  });

  it("says clearly when the retries have run out", async () => {
    const { first } = await openLive(CLAMP);

    act(() => first.setInRange(false));
    await wait(seconds(31));

    expect(screen.getByText("Connection lost")).toBeOnTheScreen();
  });

  it("shows a battery that has run low", async () => {
    (await openLive(CLAMP)).first.setBattery(15);

    await wait(seconds(10));

    expect(screen.getByText("Temperature probe 240391: 15%")).toBeOnTheScreen();
  });

  it("swaps clamps that look swapped with one tap", async () => {
    const { first } = await openLive(MANIFOLD);
    [6.5, 25, 36, 4].forEach((value, index) => first.hold(index, value));
    await wait(seconds(1));

    await press("Swap them");

    expect(labelOf(/^Suction line/)).toContain("4.0 °C");
  });

  it("offers the manifold's refrigerant when another is chosen", async () => {
    await openLive(MANIFOLD);

    await press("Refrigerant, R-410A");
    await type("Search", "r32");
    await choose("R-32");

    expect(screen.getByRole("button", { name: "Use R-410A" })).toBeOnTheScreen();
  });
});

describe("the graph", () => {
  it("leaves out a line that is switched off", async () => {
    await openLive(MANIFOLD);
    await press("Show graph");

    await press("High side", "checkbox");

    expect(labelOf(/^Graph, Low side/)).not.toContain("High side");
  });

  it("reads out the value under a finger", async () => {
    (await openLive(SUCTION_CLAMP)).first.hold(0, 17.3);
    await wait(seconds(70));
    await press("Show graph");

    await gesture("graph", [{ x: 200 }]);

    expect(screen.getByText("17.3")).toBeOnTheScreen();
  });
});
