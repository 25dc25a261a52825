import { shallow } from "zustand/vanilla/shallow";

import type { Channel } from "@/domain/instruments/instrument";
import type { AlarmThreshold } from "@/domain/measurement/threshold";
import { commands } from "@/protocol/commands";
import { atWirePrecision } from "@/protocol/float32";

import type { Connections } from "./connections";
import { refuseIfLocked } from "./lock";
import type { Registry } from "./registry";

/** At the readings' own precision, so that a reading of 30 °F is not below a limit of 30 °F. */
function likeReadings({ low, high, enabled }: AlarmThreshold): AlarmThreshold {
  const round = (limit: number | null) => (limit === null ? null : atWirePrecision(limit));
  return { low: round(low), high: round(high), enabled };
}

export function createThresholds(connections: Connections, registry: Registry) {
  async function writeAndReadBack(channel: Channel, threshold: AlarmThreshold) {
    const link = connections.linkTo(channel.instrumentId);
    await link.send(commands.writeAlarm(channel.index, threshold));
    return link.send(commands.readAlarm(channel.index));
  }

  return {
    /** Where the instrument stores alarms, its copy wins, and may not be what was asked for. */
    async set(channel: Channel, typed: AlarmThreshold) {
      await refuseIfLocked(connections, channel.instrumentId);
      const instrument = registry.store.getState()[channel.instrumentId];
      const asked = likeReadings(typed);
      const storesAlarms = instrument?.capabilities.includes("alarmStorage");
      const threshold = storesAlarms ? await writeAndReadBack(channel, asked) : asked;
      await registry.changeChannels({ [channel.id]: { threshold } });
      return { threshold, isAsAsked: shallow(threshold, asked) };
    },
  };
}
