import { screen } from "@testing-library/react-native";

import {
  choose,
  connectFromList,
  openApp,
  openTab,
  press,
  startRecording,
  type,
  wait,
} from "../support/app";
import { seconds } from "../support/time";

/** A model and a kind that nothing outside this file knows. */
const OIL_ANALYSER = {
  kind: "oilAnalyser",
  model: "ZX-9",
  serial: "A77",
  firmware: "0.9.0",
  batteryPercent: 50,
  capabilities: ["spectroscopy", "parameters", "alarms"],
  channels: [
    { label: "Acid", quantity: "acidity", min: 0, max: 1, reads: "lowSide" },
    { label: "Sump", quantity: "temperature", min: 0, max: 200, reads: "liquidLine" },
  ],
  parameters: [{ type: "choice", label: "Oil type", choices: ["POE", "PVE"], initial: 0 }],
};

async function connectIt() {
  const phone = await openApp({ nearby: [OIL_ANALYSER] });
  phone.probe(OIL_ANALYSER).hold(1, 61.5);
  await connectFromList(OIL_ANALYSER);
  return phone;
}

describe("an instrument that the app has never seen", () => {
  it("has a tile for the channel that the app understands", async () => {
    await connectIt();

    await openTab("Live");

    expect(screen.getByLabelText(/^Temperature, 61.5 °C/)).toBeOnTheScreen();
  });

  it("has its own parameters written", async () => {
    const phone = await connectIt();
    await press("Details of Instrument A77");
    await press("Parameters");

    await press("Oil type, POE");
    await choose("PVE");
    await press("Save");

    expect(phone.probe(OIL_ANALYSER).memory.parameters).toEqual([1]);
  });

  it("raises alarms", async () => {
    const { observed } = await connectIt();
    await press("Details of Instrument A77");
    await press("Alarms");

    await type("High", "60");
    await press("Save");
    await wait(seconds(1));

    expect(observed.vibrations).toBe(1);
  });

  it("is recorded", async () => {
    await connectIt();

    await startRecording();
    await press("Stop");

    expect(
      screen.getByLabelText("Temperature, °C, Min 61.5, Avg 61.5, Max 61.5"),
    ).toBeOnTheScreen();
  });
});
