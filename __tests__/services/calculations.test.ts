import {
  BASIC_MANIFOLD,
  CLAMP,
  LOW_SIDE_PROBE,
  MANIFOLD,
  PRESSURE_PROBE,
  PSYCHROMETER,
  SUCTION_CLAMP,
  SUPPLY_PSYCHROMETER,
  VACUUM_PROBE,
} from "@/dev/simulator/blueprints";

import { channelId, startPhone } from "../support/phone";
import { pass, seconds } from "../support/time";

async function hold(phone, blueprint, ...values) {
  values.forEach((value, index) => phone.probe(blueprint).hold(index, value));
  await pass(seconds(1));
}

const positionOf = (phone, blueprint, index?) => phone.channel(blueprint, index).position;

describe("saturation values", () => {
  async function r448aAtOneBar() {
    const phone = await startPhone({ connected: [MANIFOLD] });
    await phone.conditions.chooseRefrigerant("R-448A");
    await hold(phone, MANIFOLD, 1, 1, -20, -35);
    return phone;
  }

  it.each([
    ["evaporating", -24.7],
    ["condensing", -30.9],
    ["superheat", 4.7],
    ["subcooling", 4.1],
  ])("give a blend's %s from the right curve", async (name, value) => {
    expect((await r448aAtOneBar()).outcome(name)).toBeCloseTo(value, 1);
  });

  it("allow for the site's altitude", async () => {
    const phone = await r448aAtOneBar();

    await phone.settings.update({ altitudeMetres: 1609 });
    await pass(seconds(1));

    expect(phone.outcome("evaporating")).toBeCloseTo(-26.9, 1);
  });

  it.each([
    ["subcooling", "aboveCritical"],
    ["superheat", expect.any(Number)],
  ])("of transcritical R-744 give its %s as %p", async (name, outcome) => {
    const phone = await startPhone({ connected: [LOW_SIDE_PROBE, SUCTION_CLAMP, PRESSURE_PROBE] });
    await phone.conditions.chooseRefrigerant("R-744");
    await phone.placement.place(channelId(PRESSURE_PROBE), "highSide");

    await hold(phone, PRESSURE_PROBE, 95);

    expect(phone.outcome(name)).toEqual(outcome);
  });

  it("ask for a refrigerant when none is chosen", async () => {
    const phone = await startPhone({ connected: [LOW_SIDE_PROBE, SUCTION_CLAMP] });

    expect(phone.outcome("superheat")).toBe("refrigerant");
  });

  it("name a clamp that has gone silent", async () => {
    const phone = await startPhone({ connected: [LOW_SIDE_PROBE, SUCTION_CLAMP] });
    await phone.conditions.chooseRefrigerant("R-410A");

    phone.probe(SUCTION_CLAMP).setFault("silent");
    await pass(seconds(6));

    expect(phone.outcome("superheat")).toBe("suctionLine");
  });
});

describe("the refrigerant", () => {
  it("is adopted from a manifold when none is chosen", async () => {
    const { conditions } = await startPhone({ connected: [MANIFOLD] });

    expect(conditions.store.getState().refrigerant).toBe("R-410A");
  });

  it("stays the user's when a manifold names another", async () => {
    const phone = await startPhone();
    await phone.conditions.chooseRefrigerant("R-32");

    const { conditions } = await phone.restart({ connected: [MANIFOLD] });

    expect(conditions.store.getState().refrigerant).toBe("R-32");
  });

  it("is fixed for the length of a campaign", async () => {
    const phone = await startPhone({ connected: [MANIFOLD] });

    await phone.startRecording();

    await expect(phone.conditions.chooseRefrigerant("R-32")).rejects.toThrow("refrigerantFixed");
  });
});

describe("air values", () => {
  it.each(["dewPoint", "wetBulb"])("give no %s once the psychrometer drops", async (name) => {
    const phone = await startPhone({ connected: [PSYCHROMETER] });

    phone.probe(PSYCHROMETER).setInRange(false);

    expect(phone.outcome(name)).toBe("humidity");
  });

  it("give the difference from return to supply", async () => {
    const phone = await startPhone({ connected: [PSYCHROMETER, SUPPLY_PSYCHROMETER] });
    await phone.placement.place(channelId(PSYCHROMETER), "returnAir");
    await phone.placement.place(channelId(SUPPLY_PSYCHROMETER), "supplyAir");

    await hold(phone, PSYCHROMETER, 25);
    await hold(phone, SUPPLY_PSYCHROMETER, 14);

    expect(phone.outcome("airSplit")).toBe(11);
  });
});

describe("vacuum decay", () => {
  async function decayAfter(lastSecond, micronsAt) {
    const prepare = ({ simulator }) => simulator.instrument(VACUUM_PROBE).hold(0, micronsAt(0));
    const phone = await startPhone({ connected: [VACUUM_PROBE], prepare });
    for (let second = 1; second <= lastSecond; second++)
      await hold(phone, VACUUM_PROBE, micronsAt(second));
    return phone.outcome("vacuumDecay");
  }

  it("waits for 30 s of readings", async () => {
    expect(await decayAfter(28, () => 300)).toBe("moreReadings");
  });

  it("is the rise in microns a minute", async () => {
    expect(await decayAfter(60, (second) => 300 + second / 2)).toBeCloseTo(30, 0);
  });

  it("forgets the pull-down after five minutes", async () => {
    expect(await decayAfter(365, (second) => (second < 60 ? 9000 : 300))).toBeCloseTo(0);
  });
});

describe("a position", () => {
  it("is never guessed", async () => {
    expect(positionOf(await startPhone({ connected: [CLAMP] }), CLAMP)).toBeNull();
  });

  it("swaps with the channel that held it", async () => {
    const phone = await startPhone({ connected: [MANIFOLD] });

    await phone.placement.place(channelId(MANIFOLD, 0), "highSide");

    expect([positionOf(phone, MANIFOLD, 0), positionOf(phone, MANIFOLD, 1)]).toEqual([
      "highSide",
      "lowSide",
    ]);
  });

  it("is held by neither channel when two report it", async () => {
    const phone = await startPhone({ connected: [BASIC_MANIFOLD, LOW_SIDE_PROBE] });

    expect([positionOf(phone, BASIC_MANIFOLD), positionOf(phone, LOW_SIDE_PROBE)]).toEqual([
      null,
      null,
    ]);
  });

  it("returns to a manifold once the probe that took it is gone", async () => {
    const phone = await startPhone({ connected: [MANIFOLD, PRESSURE_PROBE] });
    await phone.placement.place(channelId(PRESSURE_PROBE), "lowSide");

    const restarted = await phone.restart({ connected: [MANIFOLD], nearby: [] });

    expect(positionOf(restarted, MANIFOLD)).toBe("lowSide");
  });

  it.each([
    ["outdoorAir", "outdoorAir"],
    ["suctionLine", null],
  ])("taken from a psychrometer by a probe at %s sends both its halves to %s", async (from, to) => {
    const phone = await startPhone({ connected: [PSYCHROMETER, CLAMP] });
    await phone.placement.place(channelId(PSYCHROMETER), "returnAir");
    await phone.placement.place(channelId(CLAMP), from);

    await phone.placement.place(channelId(CLAMP), "returnAir");

    expect([0, 1].map((index) => positionOf(phone, PSYCHROMETER, index))).toEqual([to, to]);
  });

  it("stays with the user's choice whichever instrument connects first", async () => {
    const phone = await startPhone({ connected: [CLAMP] });
    await phone.placement.place(channelId(CLAMP), "suctionLine");

    const restarted = await phone.restart({ connected: [SUCTION_CLAMP, CLAMP], nearby: [] });

    expect(positionOf(restarted, CLAMP)).toBe("suctionLine");
  });

  it("moves both halves of a psychrometer", async () => {
    const phone = await startPhone({ connected: [PSYCHROMETER] });

    await phone.placement.place(channelId(PSYCHROMETER, 1), "returnAir");

    expect(positionOf(phone, PSYCHROMETER, 0)).toBe("returnAir");
  });

  it.each([
    [[6.5, 25, 36, 4], true],
    [[6.5, 25, 4, 36], false],
    [[14, 14, 24, 18], false],
  ])("at %j looks swapped: %s", async (values, looksSwapped) => {
    const phone = await startPhone({ connected: [MANIFOLD] });

    await hold(phone, MANIFOLD, ...values);

    expect(phone.live.store.getState().clampsLookSwapped).toBe(looksSwapped);
  });
});
