import fs from "node:fs";
import path from "node:path";

import { MANIFOLD, SUCTION_CLAMP } from "@/dev/simulator/blueprints";
import { orderOfVersions } from "@/domain/firmware/version";
import { instrumentIdOf } from "@/domain/instruments/instrument";

import { startPhone, unwatched } from "../support/phone";
import { finish, pass, seconds } from "../support/time";

const startWithManifold = () => startPhone({ connected: [MANIFOLD, SUCTION_CLAMP] });
const versionOn = (phone) => phone.probe(MANIFOLD).memory.firmware;
const offerOn = ({ firmware }) => finish(firmware.findOffer(MANIFOLD.model));

/** Resolves with how it ended: "updated", "cancelled" or a problem's code. */
async function update(phone, task = {}) {
  const { available } = await offerOn(phone);
  const updating = phone.firmware.update(instrumentIdOf(MANIFOLD), available, {
    ...unwatched(),
    ...task,
  });
  return finish(updating.catch(({ code }) => code));
}

it("takes 1.10.0 to be newer than 1.9.0", () => {
  expect(orderOfVersions("1.10.0", "1.9.0")).toBeGreaterThan(0);
});

describe("an update", () => {
  it("leaves the instrument connected on the new version", async () => {
    const phone = await startWithManifold();

    await update(phone);

    expect([versionOn(phone), phone.connection(MANIFOLD).status]).toEqual(["1.10.0", "connected"]);
  });

  it.each([
    [30, "updated"],
    [29, "batteryTooLow"],
    [255, "batteryUnknown"],
  ])("at a battery level of %d ends as %s", async (percent, outcome) => {
    const phone = await startWithManifold();

    phone.probe(MANIFOLD).setBattery(percent);

    expect(await update(phone)).toBe(outcome);
  });

  it.each([
    ["instrumentLocked", (phone) => phone.probe(MANIFOLD).setLocked(true)],
    ["updateWhileRecording", (phone) => phone.startRecording()],
  ])("is refused with %s", async (problem, obstruct) => {
    const phone = await startWithManifold();

    await obstruct(phone);

    expect(await update(phone)).toBe(problem);
  });

  it("lets other instruments keep reading", async () => {
    const phone = await startWithManifold();
    const states = new Set();

    await update(phone, { onProgress: () => states.add(phone.tile(SUCTION_CLAMP).state) });

    expect(states).toEqual(new Set(["fresh"]));
  });

  it("keeps the screen awake for exactly as long as it runs", async () => {
    const phone = await startWithManifold();
    const isAwake = () => phone.observed.keptAwakeFor.has("firmware");
    const during = new Set();

    await update(phone, { onProgress: () => during.add(isAwake()) });

    expect([...during, isAwake()]).toEqual([true, false]);
  });

  it("keeps the old version when cancelled", async () => {
    const phone = await startWithManifold();
    const cancelling = new AbortController();

    await update(phone, {
      signal: cancelling.signal,
      onProgress: ({ percent }) => percent === 50 && cancelling.abort(),
    });

    expect(versionOn(phone)).toBe("1.9.0");
  });

  it("says so when the instrument never comes back", async () => {
    const phone = await startWithManifold();

    phone.probe(MANIFOLD).setFault("hangsOnConnect");

    expect(await update(phone)).toBe("rebootTimedOut");
  });
});

describe.each([
  [
    "downloadCorrupt",
    ({ simulator }, isOn) => simulator.firmwareFeed.setMood(isOn ? "bad bytes" : "working"),
  ],
  ["transferCorrupt", ({ probe }, isOn) => probe(MANIFOLD).setFault("corruptsFirmware", isOn)],
  ["transferFailed", ({ probe }, isOn) => probe(MANIFOLD).setFault("dropsDuringTransfer", isOn)],
  ["versionUnchanged", ({ probe }, isOn) => probe(MANIFOLD).setFault("keepsOldFirmware", isOn)],
])("an update that meets %s", (problem, setTrouble) => {
  it("names it and keeps the old version", async () => {
    const phone = await startWithManifold();

    setTrouble(phone, true);

    expect([await update(phone), versionOn(phone)]).toEqual([problem, "1.9.0"]);
  });

  it("succeeds on a retry", async () => {
    const phone = await startWithManifold();
    setTrouble(phone, true);
    await update(phone);

    setTrouble(phone, false);
    await pass(seconds(1));

    expect(await update(phone)).toBe("updated");
  });
});

describe("a held package", () => {
  async function offlineWithPackage() {
    const phone = await startWithManifold();
    await update(phone);
    const restarted = await phone.restart({ connected: [MANIFOLD], nearby: [] });
    restarted.simulator.firmwareFeed.setMood("offline");
    return restarted;
  }

  it("installs offline after a restart", async () => {
    expect(await update(await offlineWithPackage())).toBe("updated");
  });

  it("is checked again before use", async () => {
    const phone = await offlineWithPackage();
    const [name] = phone.ports.files.namesIn("firmware");

    fs.appendFileSync(path.join(phone.folder, "firmware", name), "rot");

    expect(await update(phone)).toBe("downloadCorrupt");
  });

  it("is never made of a damaged download", async () => {
    const phone = await startWithManifold();
    phone.simulator.firmwareFeed.setMood("bad bytes");

    await update(phone);

    expect(phone.ports.files.namesIn("firmware")).toEqual([]);
  });
});
