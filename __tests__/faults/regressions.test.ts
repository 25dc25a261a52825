import { CLAMP } from "@/dev/simulator/blueprints";
import { createSteadyClock } from "@/utils/steadyClock";

import { startPhone } from "../support/phone";
import { finish, hours, minutes, pass, restartClock, seconds, shiftClock } from "../support/time";
import { createWorldTime } from "./world/worldTime";

describe("a link that drops while the instrument is being greeted", () => {
  function reportFirstDropLate({ ports, simulator }) {
    const { radio } = simulator;
    async function connectAndDrop(bleId, options) {
      ports.radio.connect = radio.connect;
      const onDropped = () => setTimeout(options.onDropped, seconds(3));
      const connection = await radio.connect(bleId, { ...options, onDropped });
      simulator.instrument(CLAMP).dropLink();
      return connection;
    }
    ports.radio = { ...radio, connect: connectAndDrop };
  }

  it("is tried again even before the drop is reported", async () => {
    const phone = await startPhone({ nearby: [CLAMP], prepare: reportFirstDropLate });

    await finish(phone.connect(CLAMP));

    expect(phone.connection(CLAMP).status).toBe("connected");
  });

  it("does not take the next link with it when the drop is reported late", async () => {
    const phone = await startPhone({ nearby: [CLAMP], prepare: reportFirstDropLate });

    await finish(phone.connect(CLAMP));
    await pass(minutes(1));

    expect(phone.connection(CLAMP).status).toBe("connected");
  });
});

describe("a clock that is set back while nothing looks at it", () => {
  it.each([
    ["more", hours(1)],
    ["less", seconds(20)],
  ])("loses no time when the jump is %s than the time that passed", async (_size, jumpMs) => {
    restartClock();
    const clock = createSteadyClock();
    const before = clock.now();

    await pass(minutes(1));
    shiftClock(-jumpMs);

    expect(clock.now() - before).toBe(minutes(1));
  });

  it("is not confused with two clocks that tick a little apart", async () => {
    restartClock();
    const clock = createSteadyClock();

    await pass(seconds(1));
    shiftClock(-2);

    expect(clock.now()).toBe(Date.now());
  });

  it("does not make an old reading fresh again", async () => {
    const phone = await startPhone({ connected: [CLAMP] });
    const time = createWorldTime();
    time.keepUptimeRunning();
    phone.probe(CLAMP).setFault("silent");

    time.passWithoutTimers(minutes(2));
    time.jump(-hours(1));
    await phone.record(seconds(10));

    expect(await phone.rows("SELECT value FROM samples")).toEqual([]);
  });
});

describe("a channel that comes back just before the clock is set forward", () => {
  it("keeps the recording going", async () => {
    const phone = await startPhone({ connected: [CLAMP] });
    await phone.startRecording();
    phone.probe(CLAMP).setFault("silent");
    await pass(seconds(10));

    phone.probe(CLAMP).setFault("silent", false);
    phone.probe(CLAMP).sendReadings();
    shiftClock(hours(1));
    await pass(seconds(2));

    expect(await phone.rows("SELECT status FROM campaigns")).toEqual([["recording"]]);
  });
});
