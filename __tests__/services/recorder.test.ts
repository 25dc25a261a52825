import { CLAMP, LOW_SIDE_PROBE, SUCTION_CLAMP } from "@/dev/simulator/blueprints";

import { unreliableDisk } from "../support/disk";
import { channelId, startPhone } from "../support/phone";
import { hours, minutes, pass, seconds, shiftClock } from "../support/time";

async function recordClamp(plan?, options?) {
  const phone = await startPhone({ connected: [SUCTION_CLAMP], ...options });
  await phone.startRecording(plan);
  return { ...phone, clamp: phone.probe(SUCTION_CLAMP) };
}

async function stop(phone) {
  await phone.recorder.stop();
  return phone.latestCampaign();
}

async function slotSeconds({ rows }) {
  return (
    await rows("SELECT (at - started_at) / 1000.0 FROM samples, campaigns ORDER BY at")
  ).flat();
}

const upTo = (last) => Array.from({ length: last + 1 }, (_, second) => second);

describe("sampling", () => {
  it("keeps to one grid from the start", async () => {
    const phone = await recordClamp({ intervalSeconds: 7 });

    await pass(seconds(30));

    expect(await slotSeconds(phone)).toEqual([0, 7, 14, 21, 28]);
  });

  it("carries on while timers stand still", async () => {
    const phone = await recordClamp();

    for (let frame = 0; frame < 600; frame++) {
      shiftClock(seconds(1));
      phone.clamp.sendReadings();
    }
    await stop(phone);

    expect(await slotSeconds(phone)).toEqual(upTo(600));
  });

  it("carries on from where it was when the clock is set back", async () => {
    const phone = await recordClamp();
    await pass(seconds(5));

    shiftClock(-hours(1));
    await pass(seconds(5.5));

    expect(await slotSeconds(phone)).toEqual(upTo(10));
  });

  it("leaves a gap while a link is silent", async () => {
    const phone = await recordClamp({ intervalSeconds: 10 });

    phone.clamp.setFault("silent");
    await pass(seconds(25));
    phone.clamp.setFault("silent", false);
    await pass(seconds(10));

    expect(await slotSeconds(phone)).toEqual([0, 30]);
  });

  it("stores one sample a slot after five reconnects", async () => {
    const phone = await recordClamp({ intervalSeconds: 10 });

    for (let drops = 0; drops < 5; drops++) {
      phone.clamp.dropLink();
      await pass(seconds(4));
    }

    expect(await slotSeconds(phone)).toEqual([0, 10, 20]);
  });

  it("keeps sentinel values out of the statistics", async () => {
    const phone = await recordClamp();

    for (const sentinel of [6553.5, NaN]) {
      phone.clamp.hold(0, sentinel);
      await pass(seconds(5));
    }

    expect((await stop(phone)).series[0].statistics.max).toBeLessThan(12);
  });

  it("starts a new series when a position changes", async () => {
    const phone = await startPhone({ connected: [CLAMP] });
    await phone.startRecording();

    await phone.placement.place(channelId(CLAMP), "liquidLine");
    await pass(seconds(2));

    expect((await stop(phone)).series.map(({ position }) => position)).toEqual([
      "liquidLine",
      null,
    ]);
  });

  it("gives the minimum, average and maximum", async () => {
    const prepare = ({ simulator }) => simulator.instrument(SUCTION_CLAMP).hold(0, 10);
    const phone = await recordClamp({}, { prepare });
    await pass(seconds(74));

    phone.clamp.hold(0, 30);
    await pass(seconds(25));

    expect((await stop(phone)).series[0].statistics).toEqual({
      min: 10,
      average: 15,
      max: 30,
      count: 100,
    });
  });
});

describe("alarms", () => {
  const setAlarm = (phone, high) =>
    phone.thresholds.set(phone.channel(SUCTION_CLAMP), { low: null, high, enabled: true });

  it("are stored even between two slots", async () => {
    const phone = await recordClamp({ intervalSeconds: 600 });
    await setAlarm(phone, 20);

    phone.clamp.hold(0, 25);
    await pass(seconds(5));

    expect(await phone.rows("SELECT alarm, value, threshold FROM crossings")).toEqual([
      ["high", 25, 20],
    ]);
  });

  it("are stored when they were on before the start", async () => {
    const phone = await startPhone({ connected: [SUCTION_CLAMP] });
    await setAlarm(phone, 5);
    await pass(seconds(1));

    await phone.record(seconds(5));

    expect((await phone.latestCampaign()).alarmCount).toBe(1);
  });
});

describe("a recording", () => {
  it("stops by itself after its duration", async () => {
    const phone = await recordClamp({ intervalSeconds: 5, durationSeconds: 60 });

    await pass(minutes(2));

    expect(await phone.latestCampaign()).toMatchObject({ status: "completed", sampleCount: 13 });
  });

  it.each([
    [299, "recording"],
    [301, "interrupted"],
  ])("with every channel lost for %d s is %s", async (lostSeconds, status) => {
    const phone = await recordClamp();

    phone.clamp.setInRange(false);
    await pass(seconds(lostSeconds));

    expect((await phone.latestCampaign()).status).toBe(status);
  });

  it.each([
    ["one channel of two is lost", (phone) => phone.clamp.setInRange(false)],
    [
      "every gauge is off its scale",
      (phone) => phone.simulator.instruments.forEach((one) => one.hold(0, 9999)),
    ],
    ["the clock jumps ahead", () => shiftClock(hours(2))],
  ])("runs on when %s", async (_, trouble) => {
    const phone = await recordClamp({}, { connected: [SUCTION_CLAMP, LOW_SIDE_PROBE] });

    trouble(phone);
    await pass(minutes(6));

    expect((await phone.latestCampaign()).status).toBe("recording");
  });

  it("ends at the limit of 30 days", async () => {
    const { recorder } = await recordClamp();

    shiftClock(hours(30 * 24));
    await pass(seconds(1));

    expect(recorder.store.getState().ending.reason).toBe("tooLong");
  });

  it("is interrupted at its last sample when the app is killed", async () => {
    const phone = await recordClamp();
    await pass(seconds(60.4));

    const { status, sampleCount, startedAt, endedAt } = await (
      await phone.restart()
    ).latestCampaign();

    expect([status, sampleCount, endedAt - startedAt]).toEqual(["interrupted", 61, seconds(60)]);
  });

  it("cannot be started twice", async () => {
    const phone = await startPhone({ connected: [CLAMP] });

    await Promise.allSettled([phone.startRecording(), phone.startRecording()]);

    expect(await phone.campaigns.list({})).toHaveLength(1);
  });

  it("cannot be deleted while it runs", async () => {
    const phone = await recordClamp();

    await expect(phone.campaigns.remove((await phone.latestCampaign()).id)).rejects.toThrow(
      "campaignRunning",
    );
  });

  it("keeps the phone awake and running", async () => {
    expect((await recordClamp()).observed).toMatchObject({
      keptAwakeFor: new Set(["recording"]),
      runsInBackground: true,
    });
  });

  it("lets the phone rest once it has ended", async () => {
    const phone = await recordClamp();

    await stop(phone);

    expect(phone.observed).toMatchObject({ keptAwakeFor: new Set(), runsInBackground: false });
  });
});

describe("a full disk", () => {
  async function fillAfterFiveSeconds() {
    const disk = unreliableDisk();
    const phone = await recordClamp({}, { prepare: disk.prepare });
    await pass(seconds(5));
    disk.fillUp();
    await pass(seconds(5));
    return { ...phone, disk };
  }

  it("is reported", async () => {
    expect((await fillAfterFiveSeconds()).recorder.store.getState().recording.saveProblem).toBe(
      "storageFull",
    );
  });

  it("costs none of the samples already saved", async () => {
    expect(await stop(await fillAfterFiveSeconds())).toMatchObject({
      status: "interrupted",
      sampleCount: 6,
    });
  });

  it("costs nothing once space is freed", async () => {
    const phone = await fillAfterFiveSeconds();

    phone.disk.freeUp();
    await pass(seconds(1));

    expect(await slotSeconds(phone)).toEqual(upTo(11));
  });
});
