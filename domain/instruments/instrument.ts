import type { Position } from "@/domain/measurement/position";
import type { ChannelQuantity } from "@/domain/measurement/quantity";
import type { AlarmThreshold } from "@/domain/measurement/threshold";

export const INSTRUMENT_KINDS = [
  "other",
  "manifold",
  "vacuum",
  "pressure",
  "temperature",
  "psychrometry",
] as const;
export type InstrumentKind = (typeof INSTRUMENT_KINDS)[number];

/** With "alarms" alone the app keeps the thresholds; with "alarmStorage" the instrument does too. */
export const CAPABILITIES = [
  "parameters",
  "alarms",
  "alarmStorage",
  "lock",
  "zeroing",
  "firmware",
] as const;
export type Capability = (typeof CAPABILITIES)[number];

export const LOW_BATTERY_PERCENT = 20;

export interface ChannelDescription {
  index: number;
  /** The instrument's own name for it, such as "T1". */
  label: string;
  quantity: ChannelQuantity;
  rangeMin: number;
  rangeMax: number;
  position: Position | null;
}

export interface Channel extends ChannelDescription {
  id: string;
  instrumentId: string;
  /** Null while the position is the one that the instrument reported. */
  positionChosenAt: number | null;
  threshold: AlarmThreshold;
}

export interface InstrumentIdentity {
  id: string;
  /** Addresses the link on this phone only. */
  bleId: string;
  model: string;
  serial: string;
  kind: InstrumentKind;
}

export interface Instrument extends InstrumentIdentity {
  firmware: string;
  capabilities: Capability[];
  locked: boolean;
  lastSeen: number;
  /** Whether it is one of the instruments that were last connected together. */
  usedLastTime: boolean;
  channels: Channel[];
}

/** The same on every phone, which the Bluetooth id is not. */
export function instrumentIdOf({ model, serial }: { model: string; serial: string }): string {
  return `${model}/${serial}`;
}

export function channelIdOf(instrumentId: string, channelIndex: number): string {
  return `${instrumentId}/${channelIndex}`;
}
