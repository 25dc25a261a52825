import { type InstrumentIdentity, instrumentIdOf } from "@/domain/instruments/instrument";
import type { Parameter } from "@/domain/instruments/parameter";
import { MAX_CHANNELS_PER_INSTRUMENT } from "@/domain/limits";
import { Problem } from "@/domain/problem";
import { commands, type Status } from "@/protocol/commands";
import { decodeDescription, type Description } from "@/protocol/description";
import { CHARACTERISTICS, decodeBatteryPercent, decodeText } from "@/protocol/gatt";

import type { Link } from "./link";

/** What can change while an instrument is connected, also from its own keypad. */
export interface Vitals extends Status {
  batteryPercent: number | null;
  rssi: number | null;
  /** As the instrument spells it. */
  refrigerant: string | null;
}

export interface Greeting {
  firmware: string;
  description: Description;
  vitals: Vitals;
}

async function readRefrigerant(link: Link, parameters: Parameter[]): Promise<string | null> {
  const parameter = parameters.find(({ role }) => role === "refrigerant");
  if (parameter?.type !== "choice") return null;
  return parameter.choices[await link.send(commands.readParameter(parameter))] ?? null;
}

export async function readVitals(link: Link, parameters: Parameter[]): Promise<Vitals> {
  return {
    ...(await link.send(commands.readStatus())),
    batteryPercent: decodeBatteryPercent(await link.read(CHARACTERISTICS.battery)),
    rssi: await link.readRssi(),
    refrigerant: await readRefrigerant(link, parameters),
  };
}

/** Asks a newly linked instrument what it is. */
export async function greet(link: Link, expected: InstrumentIdentity): Promise<Greeting> {
  const model = decodeText(await link.read(CHARACTERISTICS.model));
  const serial = decodeText(await link.read(CHARACTERISTICS.serial));
  if (instrumentIdOf({ model, serial }) !== expected.id) throw new Problem("wrongInstrument");
  const firmware = decodeText(await link.read(CHARACTERISTICS.firmwareVersion));

  const description = decodeDescription(await link.send(commands.describe()));
  if (!description) throw new Problem("unreadableDescription");
  if (description.channels.length > MAX_CHANNELS_PER_INSTRUMENT)
    throw new Problem("tooManyChannels");

  return { firmware, description, vitals: await readVitals(link, description.parameters) };
}
