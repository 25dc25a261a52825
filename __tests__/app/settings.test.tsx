import fs from "node:fs";
import path from "node:path";

import { screen } from "@testing-library/react-native";

import { DARK } from "@/constants/palettes";
import { LOW_SIDE_PROBE } from "@/dev/simulator/blueprints";

import {
  choose,
  labelOf,
  openApp,
  openTab,
  press,
  startRecording,
  type,
  wait,
} from "../support/app";
import { startPhone } from "../support/phone";
import { addJob } from "../support/records";
import { seconds } from "../support/time";

async function openSetting(name) {
  const prepare = ({ simulator }) => simulator.instrument(LOW_SIDE_PROBE).hold(0, 10);
  const phone = await openApp({ connected: [LOW_SIDE_PROBE], prepare });
  await openTab("Live");
  await openTab("Settings");
  await press(name);
  return phone;
}

describe("a setting", () => {
  it.each([
    ["Units", "Imperial (°F, lb)", "Low side, 145.0 psi"],
    ["Pressure unit", "kPa", "Low side, 1000 kPa"],
    ["Language", "Deutsch", "Niederdruck, 10,00 bar"],
  ])("of %s to %s shows at once on Live", async (setting, choice, reading) => {
    await openSetting(setting);

    await choose(choice);
    await openTab("Live");

    expect(labelOf(/^(Low side|Niederdruck)/)).toContain(reading);
  });

  it("of an altitude is shown on Live", async () => {
    await openSetting("Site altitude");

    await type("Site altitude", "1609");
    await press("Save");
    await openTab("Live");

    expect(screen.getByText("1 channel · 1609 m")).toBeOnTheScreen();
  });

  it("of a dark appearance overrides the phone's", async () => {
    await openSetting("Appearance");

    await choose("Dark");

    expect(screen.getByText("Appearance")).toHaveStyle({ color: DARK.text });
  });
});

describe("importing a backup", () => {
  async function pickOnFreshPhone(file) {
    const phone = await openApp();
    phone.observed.pathToPick = file;
    await openTab("Settings");
    await press("Backup");
    await press("Import backup");
  }

  async function backupFile() {
    const old = await startPhone();
    await addJob(old);
    await old.settings.update({ companyName: "Polar Service" });
    await old.backup.exportAndShare(() => {});
    return old.observed.sharedPaths[0];
  }

  it("first shows what is new", async () => {
    await pickOnFreshPhone(await backupFile());

    expect(screen.getByLabelText("Customers, New 1, Same 0, Differ 0")).toBeOnTheScreen();
  });

  it("gives a fresh phone the old one's settings without being asked to", async () => {
    await pickOnFreshPhone(await backupFile());

    await press("Import");
    await press("Back");

    expect(screen.getByText("Polar Service")).toBeOnTheScreen();
  });

  it("says what is wrong with a foreign file", async () => {
    await pickOnFreshPhone("package.json");

    expect(screen.getByText("This file is not a Sightglass backup")).toBeOnTheScreen();
  });
});

it("says so when the database cannot be opened", async () => {
  await openApp({
    prepare: ({ folder }) =>
      fs.writeFileSync(path.join(folder, "sightglass.db"), "not a database at all"),
  });

  expect(screen.getByText("Your records could not be opened")).toBeOnTheScreen();
});

describe("an unexpected error in a screen", () => {
  async function breakScreenWhileRecording() {
    const phone = await openApp({ connected: [LOW_SIDE_PROBE] });
    await startRecording();
    const log = jest.spyOn(console, "error").mockImplementation(() => {});
    const history = jest.spyOn(phone.live, "historyOf").mockImplementation(() => {
      throw new Error("A bug");
    });
    await wait(seconds(1));
    for (const spy of [log, history]) spy.mockRestore();
    return phone;
  }

  it("does not stop the recording", async () => {
    const { latestCampaign } = await breakScreenWhileRecording();

    await wait(seconds(20));

    expect(await latestCampaign()).toMatchObject({ status: "recording", sampleCount: 5 });
  });

  it("shows a way back to it", async () => {
    await breakScreenWhileRecording();

    await press("Back to the app");

    expect(screen.getByHintText("Opens the running recording")).toBeOnTheScreen();
  });
});
