import tables from "@/domain/refrigerants/tables.json";

import { CHANNELS, REFRIGERANT } from "../kit";

/* The specified formulas, sharing only the table's data with the app. NaN stands for "no value". */

const { exp, log } = Math;
const ATMOSPHERE_PA = 101_325;
const TABLE = tables[REFRIGERANT];

function saturation(curve, gaugeBar) {
  const bar = gaugeBar + ATMOSPHERE_PA / 1e5;
  const row = TABLE[curve].findLastIndex((rowBar) => rowBar < bar);
  if (row < 0) return NaN;
  const [lowBar, highBar] = TABLE[curve].slice(row, row + 2);
  const [low, high] = TABLE.celsius.slice(row, row + 2);
  return low + ((high - low) * (log(bar) - log(lowBar))) / (log(highBar) - log(lowBar));
}

function dewPoint(celsius, percent) {
  const gamma = log(percent / 100) + (17.62 * celsius) / (243.12 + celsius);
  return (243.12 * gamma) / (17.62 - gamma);
}

const vapourPa = (celsius) => 611.2 * exp((17.62 * celsius) / (243.12 + celsius));
const waterRatio = (pascals) => (0.621945 * pascals) / (ATMOSPHERE_PA - pascals);

function wetBulb(dry, percent) {
  if (!(percent > 0 && vapourPa(dry) < ATMOSPHERE_PA)) return NaN;
  const isTooWarm = (wet) =>
    (2501 - 2.326 * wet) * waterRatio(vapourPa(wet)) - 1.006 * (dry - wet) >
    (2501 + 1.86 * dry - 4.186 * wet) * waterRatio((vapourPa(dry) * percent) / 100);

  let wet = dry - 50;
  if (isTooWarm(wet)) return NaN;
  for (let stride = 25; stride > 1e-5; stride /= 2) if (!isTooWarm(wet + stride)) wet += stride;
  return wet;
}

function risePerMinute(readings) {
  if (!(readings.at(-1)?.at - readings[0]?.at >= 30_000)) return NaN;
  let [x, y, xx, xy] = [0, 0, 0, 0];
  for (const { at, value } of readings) {
    const minute = (at - readings[0].at) / 60_000;
    x += minute;
    y += value;
    xx += minute * minute;
    xy += minute * value;
  }
  return (readings.length * xy - x * y) / (readings.length * xx - x * x);
}

const keyOf = (quantity, position) =>
  CHANNELS.find((one) => one.quantity === quantity && one.position === position).key;

/** By series key. `fresh` is by channel key, and `vacuumReadings` are the last five minutes'. */
export function calculatedValues(fresh, vacuumReadings) {
  const read = (quantity, position) => fresh.get(keyOf(quantity, position)) ?? NaN;
  const evaporating = saturation("dew", read("pressure", "lowSide"));
  const condensing = saturation("bubble", read("pressure", "highSide"));
  const values = {
    evaporating,
    condensing,
    superheat: read("temperature", "suctionLine") - evaporating,
    subcooling: condensing - read("temperature", "liquidLine"),
    airSplit: read("temperature", "returnAir") - read("temperature", "supplyAir"),
  };
  for (const position of ["returnAir", "supplyAir"]) {
    const air = [read("temperature", position), read("humidity", position)];
    values[`dewPoint/${keyOf("humidity", position)}`] = dewPoint(...air);
    values[`wetBulb/${keyOf("humidity", position)}`] = wetBulb(...air);
  }
  if (fresh.has(keyOf("vacuum"))) {
    values[`vacuumDecay/${keyOf("vacuum")}`] = risePerMinute(vacuumReadings);
  }
  return Object.entries(values).filter(([, value]) => !Number.isNaN(value));
}
