import { screen } from "@testing-library/react-native";

import { LOW_SIDE_PROBE, PSYCHROMETER, SUCTION_CLAMP } from "@/dev/simulator/blueprints";

import { choose, connectFromList, labelOf, openApp, openTab, press, wait } from "../support/app";
import { seconds } from "../support/time";

describe("check 3: a pressure probe and a temperature probe", () => {
  it("gives two tiles that update each second", async () => {
    const phone = await openApp({ nearby: [LOW_SIDE_PROBE, SUCTION_CLAMP] });
    await connectFromList(LOW_SIDE_PROBE);
    await connectFromList(SUCTION_CLAMP);
    await openTab("Live");

    for (const value of [5, 6, 7]) {
      phone.probe(LOW_SIDE_PROBE).hold(0, value);
      phone.probe(SUCTION_CLAMP).hold(0, value);
      await wait(seconds(1));

      expect(labelOf(/^Low side, /)).toContain(`${value}.00 bar`);
      expect(labelOf(/^Suction line, /)).toContain(`${value}.0 °C`);
    }
  });
});

describe("check 4: a suction line 2 °C warmer", () => {
  const shownSuperheat = () => parseFloat(labelOf(/^Superheat, [\d.]+ K$/).split(", ")[1]);

  it("raises superheat by 2 K", async () => {
    const phone = await openApp({ connected: [LOW_SIDE_PROBE, SUCTION_CLAMP] });
    phone.probe(LOW_SIDE_PROBE).hold(0, 8);
    phone.probe(SUCTION_CLAMP).hold(0, 10);
    await openTab("Live");
    await press("Refrigerant");
    await choose("R-410A");
    const before = shownSuperheat();

    phone.probe(SUCTION_CLAMP).hold(0, 12);
    await wait(seconds(1));

    expect(shownSuperheat() - before).toBeCloseTo(2, 5);
  });
});

describe("check 5: air at 20 °C and 50 % RH", () => {
  it("shows a dew point of 9.3 °C", async () => {
    const phone = await openApp({ connected: [PSYCHROMETER] });
    phone.probe(PSYCHROMETER).hold(0, 20);
    phone.probe(PSYCHROMETER).hold(1, 50);
    await wait(seconds(1));

    await openTab("Live");

    expect(screen.getByLabelText("Dew point, 9.3 °C")).toBeOnTheScreen();
  });
});
