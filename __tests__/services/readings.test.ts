import { BASIC_MANIFOLD, SUCTION_CLAMP } from "@/dev/simulator/blueprints";
import { frameBytes } from "@/dev/simulator/wire";

import { channelId, startPhone } from "../support/phone";
import { hours, minutes, pass, seconds, shiftClock } from "../support/time";

/** A clamp that sends only what the test tells it to. */
async function quietClamp(blueprint = SUCTION_CLAMP) {
  const phone = await startPhone({ connected: [blueprint] });
  phone.probe(blueprint).setFault("silent");
  async function sendRaw(bytes) {
    phone.probe(blueprint).sendRawFrame(bytes);
    await pass(250);
  }
  return {
    phone,
    sendRaw,
    tile: () => phone.tile(blueprint),
    send: (value, flags?) => sendRaw(frameBytes(0, "temperature", value, flags)),
  };
}

describe("a reading", () => {
  it.each([
    [150, {}, "fresh"],
    [6553.5, {}, "overRange"],
    [-50.1, {}, "underRange"],
    [NaN, {}, "fault"],
    [Infinity, {}, "fault"],
    [20, { sensorFault: true }, "fault"],
  ])("of %d with flags %j is %s", async (value, flags, state) => {
    const { send, tile } = await quietClamp();

    await send(value, flags);

    expect(tile().state).toBe(state);
  });

  it.each([
    ["an unknown channel", frameBytes(7, "temperature", 99)],
    ["the wrong quantity", frameBytes(0, "pressure", 99)],
    ["too few bytes", Uint8Array.of(0, 2, 0)],
  ])("is not changed by a frame with %s", async (_, bytes) => {
    const { send, sendRaw, tile } = await quietClamp();
    await send(20);

    await sendRaw(bytes);

    expect(tile().value).toBe(20);
  });

  it.each([
    [0.5, 4.5, "fresh"],
    [0.5, 5, "expired"],
    [10, 29.5, "fresh"],
    [10, 30, "expired"],
  ])("sampled every %d s is, after %d s more, %s", async (initial, later, state) => {
    const { send, tile } = await quietClamp({
      ...SUCTION_CLAMP,
      parameters: [{ ...SUCTION_CLAMP.parameters[0], initial }],
    });
    await send(20);

    await pass(seconds(later));

    expect(tile().state).toBe(state);
  });

  it("expires at once when the link drops", async () => {
    const { phone, send, tile } = await quietClamp();
    await send(20);

    phone.probe(SUCTION_CLAMP).setInRange(false);

    expect(tile().state).toBe("expired");
  });

  it("expires on time although the clock was set back", async () => {
    const { send, tile } = await quietClamp();
    await send(20);

    shiftClock(-hours(1));
    await pass(seconds(6));

    expect(tile().state).toBe("expired");
  });

  it.each([
    [21, "rising"],
    [19, "falling"],
    [20.1, "steady"],
  ])("that goes from 20 to %d is %s", async (value, trend) => {
    const { send, tile } = await quietClamp();
    for (let frame = 0; frame < 40; frame++) await send(20);

    await send(value);

    expect(tile().trend).toBe(trend);
  });

  it("is in alarm when only the instrument says so", async () => {
    const { send, tile } = await quietClamp();

    await send(20, { alarm: true });

    expect(tile().alarm).toBe("instrument");
  });
});

describe("an alarm", () => {
  async function watchLowSide(threshold = {}) {
    const phone = await startPhone({ connected: [BASIC_MANIFOLD] });
    await phone.thresholds.set(phone.channel(BASIC_MANIFOLD), {
      low: 2,
      high: 10.1,
      enabled: true,
      ...threshold,
    });
    async function feed(gaugeBar, forSeconds = 1) {
      phone.probe(BASIC_MANIFOLD).hold(0, gaugeBar);
      await pass(seconds(forSeconds));
    }
    return { ...phone, feed };
  }

  it.each([
    [10.1, null],
    [10.11, "high"],
    [2, null],
    [1.99, "low"],
    [999, "high"],
    [-5, "low"],
  ])("at %d bar is %s", async (gaugeBar, alarm) => {
    const { feed, tile } = await watchLowSide();

    await feed(gaugeBar);

    expect(tile(BASIC_MANIFOLD).alarm).toBe(alarm);
  });

  it("stays quiet while switched off", async () => {
    const { feed, observed } = await watchLowSide({ enabled: false });

    await feed(11);

    expect(observed.vibrations).toBe(0);
  });

  it.each([
    [2.5, 1],
    [3, 2],
  ])("that returns after %d s inside has vibrated %d times", async (insideSeconds, vibrations) => {
    const { feed, observed } = await watchLowSide();

    await feed(11, 5);
    await feed(9, insideSeconds);
    await feed(11, 5);

    expect(observed.vibrations).toBe(vibrations);
  });

  it("vibrates anew for an instrument that is connected again", async () => {
    const { feed, connect, connections, channel, observed } = await watchLowSide();
    await feed(11);

    connections.disconnect(channel(BASIC_MANIFOLD).instrumentId);
    await Promise.all([connect(BASIC_MANIFOLD), feed(11, 2)]);

    expect(observed.vibrations).toBe(2);
  });

  it("vibrates once for one crossing after five reconnects", async () => {
    const { feed, probe, observed } = await watchLowSide();
    for (let drops = 0; drops < 5; drops++) {
      probe(BASIC_MANIFOLD).dropLink();
      await feed(9, 2);
    }

    await feed(11, 5);

    expect(observed.vibrations).toBe(1);
  });
});

it("keeps as much history after an hour as after eleven minutes", async () => {
  const { live } = await startPhone({ connected: [SUCTION_CLAMP] });
  const size = () => live.historyOf(channelId(SUCTION_CLAMP)).spans.length;
  await pass(minutes(11));
  const earlySize = size();

  await pass(minutes(49));

  expect(size()).toBe(earlySize);
});
