import {
  CLAMP,
  LOW_SIDE_PROBE,
  MANIFOLD,
  SUCTION_CLAMP,
  TOOL_CASE,
} from "@/dev/simulator/blueprints";
import { instrumentIdOf } from "@/domain/instruments/instrument";
import { BleFailure } from "@/ports/bleTransport";

import { startPhone } from "../support/phone";
import { finish, minutes, pass, seconds } from "../support/time";

const linkedCount = ({ simulator }) => simulator.instruments.filter((one) => one.isLinked()).length;

describe("connecting", () => {
  it("links eight instruments when ten taps race", async () => {
    const phone = await startPhone({ nearby: TOOL_CASE });

    await finish(Promise.allSettled(TOOL_CASE.map(phone.connect)));

    expect(linkedCount(phone)).toBe(8);
  });

  it("refuses a ninth", async () => {
    const phone = await startPhone({ connected: TOOL_CASE.slice(0, 8), nearby: [TOOL_CASE[8]] });

    await expect(phone.connect(TOOL_CASE[8])).rejects.toThrow("connectionLimit");
  });

  it("tries again after a passing failure", async () => {
    const phone = await startPhone({ nearby: [CLAMP] });
    jest.spyOn(phone.ports.radio, "connect").mockRejectedValueOnce(new BleFailure("failed"));

    await finish(phone.connect(CLAMP));

    expect(phone.connection(CLAMP).status).toBe("connected");
  });

  it("leaves no link behind when cancelled halfway", async () => {
    const phone = await startPhone({ nearby: [CLAMP] });
    const connecting = phone.connect(CLAMP);
    await pass(50);

    phone.connections.disconnect(instrumentIdOf(CLAMP));
    await finish(connecting);

    expect(linkedCount(phone)).toBe(0);
  });

  it.each([
    ["tooManyChannels", { channels: Array(17).fill(CLAMP.channels[0]) }],
    ["descriptionTooLarge", { parameters: Array(60).fill(CLAMP.parameters[0]) }],
  ])("names the limit %s", async (problem, excess) => {
    const oversized = { ...CLAMP, ...excess };
    const phone = await startPhone({ connected: [oversized] });

    expect(phone.connection(oversized).problem).toBe(problem);
  });
});

describe.each([
  ["hangsOnConnect", "connectTimedOut"],
  ["garbledDescription", "unreadableDescription"],
  ["ignoresCommands", "noAnswer"],
])("an instrument with the fault %s", (fault, problem) => {
  async function connectBesideAManifold() {
    const phone = await startPhone({ nearby: [CLAMP, MANIFOLD] });
    phone.probe(CLAMP).setFault(fault);
    await finish(Promise.all([CLAMP, MANIFOLD].map(phone.connect)));
    return phone;
  }

  it(`fails with ${problem}`, async () => {
    expect((await connectBesideAManifold()).connection(CLAMP)).toMatchObject({
      status: "failed",
      problem,
    });
  });

  it("does not keep another from connecting", async () => {
    expect((await connectBesideAManifold()).connection(MANIFOLD).status).toBe("connected");
  });
});

describe("a dropped link", () => {
  async function walkAway(awayMs, before = (_phone) => {}) {
    const phone = await startPhone({ connected: [LOW_SIDE_PROBE, SUCTION_CLAMP] });
    await before(phone);
    phone.probe(LOW_SIDE_PROBE).setInRange(false);
    await pass(awayMs);
    phone.probe(LOW_SIDE_PROBE).setInRange(true);
    await pass(seconds(1));
    return phone.connection(LOW_SIDE_PROBE);
  }

  it("comes back after 29 s", async () => {
    expect((await walkAway(seconds(29))).status).toBe("connected");
  });

  it("is given up after 30 s", async () => {
    expect(await walkAway(seconds(30.5))).toMatchObject({
      status: "failed",
      problem: "connectionLost",
    });
  });

  it("is retried for as long as a recording runs", async () => {
    expect((await walkAway(minutes(10), (phone) => phone.startRecording())).status).toBe(
      "connected",
    );
  });

  it("gets its turn although seven absent instruments are ahead of it", async () => {
    const phone = await startPhone({ connected: TOOL_CASE.slice(0, 8) });

    for (const absent of TOOL_CASE.slice(0, 7)) phone.probe(absent).setInRange(false);
    phone.probe(TOOL_CASE[7]).dropLink();
    await pass(seconds(30));

    expect(phone.connection(TOOL_CASE[7]).status).toBe("connected");
  });

  it("is not retried once the user has disconnected", async () => {
    const phone = await startPhone({ connected: [CLAMP] });

    phone.probe(CLAMP).dropLink();
    phone.connections.disconnect(instrumentIdOf(CLAMP));
    await pass(seconds(10));

    expect(linkedCount(phone)).toBe(0);
  });
});

it("remembers an instrument with its channels, thresholds and positions across a restart", async () => {
  const phone = await startPhone({ connected: [CLAMP] });
  await phone.placement.place(phone.channel(CLAMP).id, "liquidLine");
  await phone.thresholds.set(phone.channel(CLAMP), { low: 5, high: 50, enabled: true });

  const restarted = await phone.restart();

  expect(restarted.registry.store.getState()).toEqual(phone.registry.store.getState());
});
