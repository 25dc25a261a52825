const MAGNUS_FACTOR = 17.62;
const MAGNUS_CELSIUS = 243.12;
const VAPOUR_BAR_AT_FREEZING = 0.006112;
const WATER_TO_AIR_MOLAR_MASS = 0.621945;

const WET_BULB_PRECISION_K = 0.0005;

function isPossibleAir(celsius: number, humidityPercent: number): boolean {
  const isTemperature = Number.isFinite(celsius) && celsius > -MAGNUS_CELSIUS;
  return isTemperature && humidityPercent > 0 && humidityPercent <= 100;
}

function magnusExponent(celsius: number): number {
  return (MAGNUS_FACTOR * celsius) / (MAGNUS_CELSIUS + celsius);
}

function saturatedVapourBar(celsius: number): number {
  return VAPOUR_BAR_AT_FREEZING * Math.exp(magnusExponent(celsius));
}

/** Kilograms of water in a kilogram of dry air. */
function humidityRatio(vapourBar: number, atmosphereBar: number): number {
  return (WATER_TO_AIR_MOLAR_MASS * vapourBar) / (atmosphereBar - vapourBar);
}

/** The Magnus formula, over water also below freezing. */
export function dewPointCelsius(celsius: number, humidityPercent: number): number | null {
  if (!isPossibleAir(celsius, humidityPercent)) return null;
  const gamma = Math.log(humidityPercent / 100) + magnusExponent(celsius);
  return (MAGNUS_CELSIUS * gamma) / (MAGNUS_FACTOR - gamma);
}

/** The heat balance of a wet wick (ASHRAE Handbook, Fundamentals). */
function humidityRatioFromWetBulb(dry: number, wet: number, atmosphereBar: number): number {
  const atWick = humidityRatio(saturatedVapourBar(wet), atmosphereBar);
  return ((2501 - 2.326 * wet) * atWick - 1.006 * (dry - wet)) / (2501 + 1.86 * dry - 4.186 * wet);
}

/** Solves the psychrometric equation by bisection from the dew point up. Null at or above boiling. */
export function wetBulbCelsius(
  celsius: number,
  humidityPercent: number,
  atmosphereBar: number,
): number | null {
  const isBelowBoiling = saturatedVapourBar(celsius) < atmosphereBar;
  const dewPoint = dewPointCelsius(celsius, humidityPercent);
  if (dewPoint === null || !isBelowBoiling) return null;

  const vapourBar = (saturatedVapourBar(celsius) * humidityPercent) / 100;
  const actualRatio = humidityRatio(vapourBar, atmosphereBar);
  const isTooWarm = (wet: number) =>
    humidityRatioFromWetBulb(celsius, wet, atmosphereBar) > actualRatio;

  let low = dewPoint;
  let high = celsius;
  while (high - low > WET_BULB_PRECISION_K) {
    const middle = (low + high) / 2;
    if (isTooWarm(middle)) high = middle;
    else low = middle;
  }
  return high;
}
