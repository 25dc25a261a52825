import fs from "node:fs";
import path from "node:path";

import { BASIC_MANIFOLD, MANIFOLD, TEST_LOCK_CODE } from "@/dev/simulator/blueprints";
import { instrumentIdOf } from "@/domain/instruments/instrument";

import { startPhone } from "../support/phone";
import { finish, pass, seconds, shiftClock } from "../support/time";

const ID = instrumentIdOf(MANIFOLD);
const HIGH_ALARM = { low: null, high: 10.4, enabled: true };
const startWithManifold = () => startPhone({ connected: [MANIFOLD] });

async function writeAutoOff({ parameters }, value) {
  const { parameter } = (await parameters.read(ID)).find((one) => one.parameter.role === "autoOff");
  return parameters.write(ID, [{ parameter, value }]);
}

async function zeroAt(phone, gaugeBar) {
  phone.probe(MANIFOLD).hold(0, gaugeBar);
  await pass(seconds(1));
  await phone.zeroing.zero(phone.channel(MANIFOLD));
  await pass(seconds(1));
}

describe("parameters", () => {
  it("are confirmed by reading them back", async () => {
    expect((await writeAutoOff(await startWithManifold(), 45)).kept).toEqual([]);
  });

  it.each([
    ["rounded", 17, 15],
    ["refused", 500, 30],
  ])("show what the instrument kept of a %s value", async (_, asked, value) => {
    expect((await writeAutoOff(await startWithManifold(), asked)).kept).toMatchObject([{ value }]);
  });
});

describe("thresholds", () => {
  it("take the instrument's copy where it differs", async () => {
    const phone = await startWithManifold();
    phone.probe(MANIFOLD).setFault("roundsThresholds");

    await phone.thresholds.set(phone.channel(MANIFOLD), HIGH_ALARM);

    expect(phone.channel(MANIFOLD).threshold.high).toBe(10);
  });

  it("are read from the instrument when it connects", async () => {
    const phone = await startPhone({ nearby: [MANIFOLD] });
    phone.probe(MANIFOLD).memory.sensors[0].threshold = HIGH_ALARM;

    await finish(phone.connect(MANIFOLD));

    expect(phone.channel(MANIFOLD).threshold).toEqual(HIGH_ALARM);
  });

  it("outlast a reconnect where only the app keeps them", async () => {
    const phone = await startPhone({ connected: [BASIC_MANIFOLD] });
    await phone.thresholds.set(phone.channel(BASIC_MANIFOLD), HIGH_ALARM);

    phone.probe(BASIC_MANIFOLD).dropLink();
    await pass(seconds(2));

    expect(phone.channel(BASIC_MANIFOLD).threshold).toEqual(HIGH_ALARM);
  });
});

describe("zeroing", () => {
  it.each([0.5, -0.5])("brings %d bar to zero", async (gaugeBar) => {
    const phone = await startWithManifold();

    await zeroAt(phone, gaugeBar);

    expect(phone.tile(MANIFOLD).value).toBe(0);
  });

  it.each([0.51, -0.51])("is refused at %d bar", async (gaugeBar) => {
    await expect(zeroAt(await startWithManifold(), gaugeBar)).rejects.toThrow("tooFarFromZero");
  });
});

describe("a lock", () => {
  const lock = (phone, code = TEST_LOCK_CODE) => phone.lock.submit(ID, "lock", code);

  async function failTimes(phone, count) {
    for (let tries = 0; tries < count; tries++)
      await expect(lock(phone, "8642")).rejects.toThrow("wrongCode");
    return phone;
  }

  it.each([
    ["parameter writes", (phone) => writeAutoOff(phone, 45)],
    ["alarm writes", (phone) => phone.thresholds.set(phone.channel(MANIFOLD), HIGH_ALARM)],
    ["zeroing", (phone) => zeroAt(phone, 0.1)],
  ])("refuses %s", async (_, change) => {
    const phone = await startWithManifold();

    await lock(phone);

    await expect(change(phone)).rejects.toThrow("instrumentLocked");
  });

  it("takes the right code after two wrong ones", async () => {
    const phone = await failTimes(await startWithManifold(), 2);

    await lock(phone);

    expect(phone.probe(MANIFOLD).memory.isLocked).toBe(true);
  });

  it("is still blocked 59 s after the third wrong code", async () => {
    const phone = await failTimes(await startWithManifold(), 3);

    await pass(seconds(59));

    await expect(lock(phone)).rejects.toThrow("lockBlocked");
  });

  it("opens again after 60 s", async () => {
    const phone = await failTimes(await startWithManifold(), 3);

    await pass(seconds(60));

    await expect(lock(phone)).resolves.toBeUndefined();
  });

  it("stays blocked when the clock is set back", async () => {
    const phone = await failTimes(await startWithManifold(), 3);

    shiftClock(-seconds(600));

    expect(phone.lock.blockLeftMs()).toBe(seconds(60));
  });

  it("stays blocked across a restart", async () => {
    const phone = await failTimes(await startWithManifold(), 3);

    await expect(lock(await phone.restart())).rejects.toThrow("lockBlocked");
  });

  it("keeps counting failures across a restart", async () => {
    const phone = await failTimes(await startWithManifold(), 2);

    const restarted = await failTimes(
      await phone.restart({ connected: [MANIFOLD], nearby: [] }),
      1,
    );

    expect(restarted.lock.blockLeftMs()).toBe(seconds(60));
  });

  it("leaves its code nowhere in the settings or the database", async () => {
    const phone = await failTimes(await startWithManifold(), 1);

    const settings = fs.readFileSync(path.join(phone.folder, "sightglass.settings"), "utf8");

    expect(settings + JSON.stringify(await phone.rows("SELECT * FROM instruments"))).not.toContain(
      "8642",
    );
  });
});
