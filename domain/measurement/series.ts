import type { Channel, Instrument } from "@/domain/instruments/instrument";

import { type Position, POSITIONS } from "./position";
import type { SeriesQuantity } from "./quantity";
import { activeLimits } from "./threshold";

const CALCULATION_QUANTITIES = {
  evaporating: "temperature",
  condensing: "temperature",
  superheat: "temperatureDifference",
  subcooling: "temperatureDifference",
  dewPoint: "temperature",
  wetBulb: "temperature",
  airSplit: "temperatureDifference",
  vacuumDecay: "vacuumRate",
  expectedPressure: "pressure",
} satisfies Record<string, SeriesQuantity>;

export type Calculation = keyof typeof CALCULATION_QUANTITIES;

export interface SeriesSource extends Pick<Instrument, "kind" | "model" | "serial"> {
  /** The instrument's own name for the channel, such as "T1". */
  label: string;
}

/** A channel or a calculated value: one line of a graph, one column of an export. */
export interface Series {
  key: string;
  quantity: SeriesQuantity;
  /** Null for a channel. */
  calculation: Calculation | null;
  position: Position | null;
  /** Null for a value that may be calculated from several instruments. */
  source: SeriesSource | null;
  /** Its alarm thresholds, while they are switched on. */
  limits: number[];
}

export interface SeriesValue {
  series: Series;
  value: number;
}

export function channelSeries(
  channel: Channel,
  { kind, model, serial }: Omit<SeriesSource, "label">,
): Series {
  return {
    key: channel.id,
    quantity: channel.quantity,
    calculation: null,
    position: channel.position,
    source: { kind, model, serial, label: channel.label },
    limits: activeLimits(channel.threshold),
  };
}

/** `from` is for values that exist once per sensor, such as each psychrometer's dew point. */
export function calculatedSeries(calculation: Calculation, from?: Series): Series {
  return {
    key: from ? `${calculation}/${from.key}` : calculation,
    quantity: CALCULATION_QUANTITIES[calculation],
    calculation,
    position: from?.position ?? null,
    source: from?.source ?? null,
    limits: [],
  };
}

function rank({ calculation, position }: Series): number {
  if (calculation) return POSITIONS.length + 1;
  return position ? POSITIONS.indexOf(position) : POSITIONS.length;
}

/** Channels by position, then those without one, then calculated values. */
export function inDisplayOrder<Item extends Series>(series: Item[]): Item[] {
  return [...series].sort((a, b) => rank(a) - rank(b));
}
