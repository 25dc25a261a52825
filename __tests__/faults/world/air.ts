import { createSimulator } from "@/dev/simulator/simulator";
import { CHARACTERISTICS } from "@/protocol/gatt";

import { seconds } from "../../support/time";
import { CHANNELS, KIT } from "../kit";
import { garbageFrame, soundFrame } from "./frames";

/** The phone's adapter reports a drop once it has cancelled the link, which may take this long. */
const SLOWEST_DROP_REPORT_MS = seconds(5);

/** The instruments and the radio, which outlive the app. All that reaches the app is journalled. */
export function createAir({ dice, time, journal, faults }) {
  const { radio, instruments } = createSimulator(KIT);
  const links = new Set();
  const nextFrameAt = new Map();
  // Their own timers would pause with the app's, so `sendFrames` speaks for them.
  for (const instrument of instruments) instrument.setFault("silent");

  async function connect(bleId, options) {
    const instrument = instruments.find((candidate) => candidate.bleId === bleId);
    const { id } = instrument.blueprint;
    const link = { id, subscriptions: 0, reportDropAt: Infinity, onDropped: options.onDropped };
    function onDropped() {
      const delayMs = dice.pick([0, dice.whole(0, SLOWEST_DROP_REPORT_MS)]);
      link.reportDropAt = time.elapsed() + delayMs;
    }

    const connection = await radio.connect(bleId, { ...options, onDropped });
    links.add(link);
    if (faults.isOn("flappingLink", id)) instrument.dropLink();

    return {
      ...connection,
      subscribe(characteristic, listener) {
        const isReadings = characteristic === CHARACTERISTICS.readings;
        link.subscriptions += 1;
        link.carriesFrames ||= isReadings;
        connection.subscribe(characteristic, (bytes) => {
          if (isReadings) journal.note("frame", { id, bytes: [...bytes] });
          listener(bytes);
        });
      },
      disconnect() {
        if (link.reportDropAt === Infinity) links.delete(link);
        return connection.disconnect();
      },
    };
  }

  function followFaults() {
    const isOff = faults.isOn("bluetoothOff") || faults.isOn("longOutage");
    radio.setAvailability(isOff ? "off" : "ready");
    for (const instrument of instruments) {
      const isOn = (kind) => faults.isOn(kind, instrument.blueprint.id);
      if (isOn("droppedLink") || isOn("flappingLink")) instrument.dropLink();
      instrument.setInRange(!isOn("outOfRange"));
      instrument.setFault("ignoresCommands", isOn("deafInstrument"));
    }
  }

  function reportDrops() {
    for (const link of links) {
      if (link.reportDropAt > time.elapsed()) continue;
      links.delete(link);
      // A link that died in its greeting has no readings to take with it.
      if (link.carriesFrames) journal.note("drop", { id: link.id });
      link.onDropped();
    }
  }

  function sendFrames() {
    for (const { blueprint, sendRawFrame } of instruments) {
      const { id, samplingMs } = blueprint;
      if (nextFrameAt.get(id) > time.elapsed() || faults.isOn("silentLink", id)) continue;
      nextFrameAt.set(id, time.elapsed() + samplingMs);
      const frameOf = faults.isOn("garbage", id) ? garbageFrame : soundFrame;
      for (const channel of CHANNELS) {
        if (channel.instrument === blueprint) sendRawFrame(frameOf(channel, dice));
      }
    }
  }

  return {
    radio: { ...radio, connect },
    followFaults,
    reportDrops,
    sendFrames,
    isHeard: (id) => [...links].some((link) => link.id === id && link.carriesFrames),
    subscriptionCount: () => [...links].reduce((sum, link) => sum + link.subscriptions, 0),
    /** The system closes a dead app's links, and has nobody to tell. */
    abandonLinks() {
      for (const instrument of instruments) instrument.dropLink();
      links.clear();
    },
  };
}
