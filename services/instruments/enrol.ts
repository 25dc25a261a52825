import type { Instrument, InstrumentIdentity } from "@/domain/instruments/instrument";
import { commands } from "@/protocol/commands";

import type { Greeting } from "./handshake";
import type { Link } from "./link";
import { rememberedChannel } from "./registry";

/** The record of an instrument that has just connected. Where it stores alarms, its copy wins. */
export async function enrol(
  link: Link,
  { id, bleId, model, serial }: InstrumentIdentity,
  { description, firmware, vitals }: Greeting,
  known: Instrument | undefined,
): Promise<Instrument> {
  const { kind, capabilities } = description;
  const channels = description.channels.map((channel) => rememberedChannel(id, channel, known));
  if (capabilities.includes("alarmStorage")) {
    for (const channel of channels) {
      channel.threshold = await link.send(commands.readAlarm(channel.index));
    }
  }
  const use = { locked: vitals.locked, lastSeen: Date.now(), usedLastTime: true };
  return { id, bleId, model, serial, kind, firmware, capabilities, channels, ...use };
}
