import { dewPointCelsius, wetBulbCelsius } from "@/domain/air/psychrometrics";
import type { Channel } from "@/domain/instruments/instrument";
import { airTemperatureFor, channelAt } from "@/domain/instruments/positions";
import type { Position } from "@/domain/measurement/position";
import { calculatedSeries, inDisplayOrder, type Series } from "@/domain/measurement/series";
import type { RefrigerantName } from "@/domain/refrigerants/refrigerant";
import {
  type OutsideTable,
  saturationCelsius,
  type SaturationCurve,
  whyOutsideTable,
} from "@/domain/refrigerants/saturation";

/** A connected channel, with the series that it feeds. */
export interface LiveChannel extends Channel {
  series: Series;
}

export interface Conditions {
  refrigerant: RefrigerantName | null;
  atmosphereBar: number;
}

/** Why a value cannot be calculated. A position stands for the reading that is missing there. */
export type Lack =
  | Position
  | OutsideTable
  | "refrigerant"
  | "airTemperature"
  | "humidity"
  | "impossibleAir"
  | "vacuum"
  | "moreReadings";

export type Outcome = number | Lack;

export function numberOf(outcome: Outcome | undefined): number | null {
  return typeof outcome === "number" ? outcome : null;
}

export interface Calculated {
  series: Series;
  outcome: Outcome;
}

export interface CalculationInputs extends Conditions {
  channels: LiveChannel[];
  /** Null unless the channel's reading is fresh. */
  valueOf: (channel: Channel) => number | null;
  decayOf: (channel: Channel) => number | null;
}

function valueAt(
  { channels, valueOf }: CalculationInputs,
  quantity: "pressure" | "temperature",
  position: Position,
): Outcome {
  const channel = channelAt(channels, quantity, position);
  return (channel && valueOf(channel)) ?? position;
}

function difference(minuend: Outcome, subtrahend: Outcome): Outcome {
  if (typeof minuend !== "number") return minuend;
  if (typeof subtrahend !== "number") return subtrahend;
  return minuend - subtrahend;
}

function saturation(inputs: CalculationInputs, side: Position, curve: SaturationCurve): Outcome {
  const { refrigerant, atmosphereBar } = inputs;
  const gaugeBar = valueAt(inputs, "pressure", side);
  if (typeof gaugeBar !== "number") return gaugeBar;
  if (refrigerant === null) return "refrigerant";
  const absoluteBar = gaugeBar + atmosphereBar;
  return (
    saturationCelsius(refrigerant, curve, absoluteBar) ??
    whyOutsideTable(refrigerant, curve, absoluteBar)
  );
}

/** Blends boil over a range: vapour is superheated above its dew end, liquid subcooled below its bubble end. */
function circuitValues(inputs: CalculationInputs): Calculated[] {
  const temperature = (position: Position) => valueAt(inputs, "temperature", position);
  const evaporating = saturation(inputs, "lowSide", "dew");
  const condensing = saturation(inputs, "highSide", "bubble");
  const superheat = difference(temperature("suctionLine"), evaporating);
  const subcooling = difference(condensing, temperature("liquidLine"));
  const airSplit = difference(temperature("returnAir"), temperature("supplyAir"));

  const candidates = [
    { name: "evaporating", outcome: evaporating, reads: ["lowSide"] },
    { name: "condensing", outcome: condensing, reads: ["highSide"] },
    { name: "superheat", outcome: superheat, reads: ["lowSide", "suctionLine"] },
    { name: "subcooling", outcome: subcooling, reads: ["highSide", "liquidLine"] },
    { name: "airSplit", outcome: airSplit, reads: ["returnAir", "supplyAir"] },
  ] as const;
  const taken = new Set(inputs.channels.map((channel) => channel.position));
  return candidates
    .filter(({ reads }) => reads.some((position) => taken.has(position)))
    .map(({ name, outcome }) => ({ series: calculatedSeries(name), outcome }));
}

function airValues(inputs: CalculationInputs, humidity: LiveChannel): Calculated[] {
  const thermometer = airTemperatureFor(inputs.channels, humidity);
  const celsius = thermometer ? inputs.valueOf(thermometer) : null;
  const percent = inputs.valueOf(humidity);

  function outcomeOf(formula: typeof wetBulbCelsius): Outcome {
    if (percent === null) return "humidity";
    if (celsius === null) return "airTemperature";
    return formula(celsius, percent, inputs.atmosphereBar) ?? "impossibleAir";
  }

  return [
    { series: calculatedSeries("dewPoint", humidity.series), outcome: outcomeOf(dewPointCelsius) },
    { series: calculatedSeries("wetBulb", humidity.series), outcome: outcomeOf(wetBulbCelsius) },
  ];
}

function vacuumDecay(inputs: CalculationInputs, vacuum: LiveChannel): Calculated {
  const series = calculatedSeries("vacuumDecay", vacuum.series);
  if (inputs.valueOf(vacuum) === null) return { series, outcome: "vacuum" };
  return { series, outcome: inputs.decayOf(vacuum) ?? "moreReadings" };
}

/** Every value for which at least one input is connected, or what it still lacks. */
export function calculate(inputs: CalculationInputs): Calculated[] {
  const hygrometers = inputs.channels.filter(({ quantity }) => quantity === "humidity");
  const vacuumGauges = inputs.channels.filter(({ quantity }) => quantity === "vacuum");
  return [
    ...circuitValues(inputs),
    ...hygrometers.flatMap((channel) => airValues(inputs, channel)),
    ...vacuumGauges.map((channel) => vacuumDecay(inputs, channel)),
  ];
}

/** The channels themselves, and every value that `calculate` gives for them. */
export function seriesFrom(channels: LiveChannel[]): Series[] {
  const noReadings = {
    refrigerant: null,
    atmosphereBar: 0,
    valueOf: () => null,
    decayOf: () => null,
  };
  const all = [...channels, ...calculate({ channels, ...noReadings })];
  return inDisplayOrder(all.map(({ series }) => series));
}

/** Less than this between the two saturation temperatures, and the compressor may be off. */
export const RUNNING_LIFT_K = 10;

/** In a running system the liquid line is the warmer one, and nearer condensing than evaporating. */
export function clampsLookSwapped(inputs: CalculationInputs): boolean {
  const evaporating = saturation(inputs, "lowSide", "dew");
  const condensing = saturation(inputs, "highSide", "bubble");
  const suction = valueAt(inputs, "temperature", "suctionLine");
  const liquid = valueAt(inputs, "temperature", "liquidLine");
  if (typeof evaporating !== "number" || typeof condensing !== "number") return false;
  if (typeof suction !== "number" || typeof liquid !== "number") return false;

  const midway = (evaporating + condensing) / 2;
  return condensing - evaporating > RUNNING_LIFT_K && suction > midway && liquid < midway;
}
