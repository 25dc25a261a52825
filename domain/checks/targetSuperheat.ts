import { fromUnit, IMPERIAL, toUnit, unitsFor } from "@/domain/units/units";

/** Do not charge by superheat in these conditions. */
const __ = null;

const OUTDOOR_F = { first: 55, step: 5 };
const WET_BULB_F = { first: 50, step: 2 };

/**
 * Target superheat in °F for a fixed orifice, from Carrier's 38VTA installation guide. Rows are
 * outdoor dry bulb, columns return-air wet bulb. The guide prints 26 at 80/70; its own °C table and
 * Lennox's 14ACX guide give 25.
 */
// prettier-ignore
const TARGETS_F = [
// 50  52  54  56  58  60  62  64  66  68  70  72  74  76
  [ 9, 12, 14, 17, 20, 23, 26, 29, 32, 35, 37, 40, 42, 45], // 55
  [ 7, 10, 12, 15, 18, 21, 24, 27, 30, 33, 35, 38, 40, 43], // 60
  [__,  6, 10, 13, 16, 19, 21, 24, 27, 30, 33, 36, 38, 41], // 65
  [__, __,  7, 10, 13, 16, 19, 21, 24, 27, 30, 33, 36, 39], // 70
  [__, __, __,  6,  9, 12, 15, 18, 21, 24, 28, 31, 34, 37], // 75
  [__, __, __, __,  5,  8, 12, 15, 18, 21, 25, 28, 31, 35], // 80
  [__, __, __, __, __, __,  8, 11, 15, 19, 22, 26, 30, 33], // 85
  [__, __, __, __, __, __,  5,  9, 13, 16, 20, 24, 27, 31], // 90
  [__, __, __, __, __, __, __,  6, 10, 14, 18, 22, 25, 29], // 95
  [__, __, __, __, __, __, __, __,  8, 12, 15, 20, 23, 27], // 100
  [__, __, __, __, __, __, __, __,  5,  9, 13, 17, 22, 26], // 105
  [__, __, __, __, __, __, __, __, __,  6, 11, 15, 20, 25], // 110
  [__, __, __, __, __, __, __, __, __, __,  8, 14, 18, 23], // 115
];

/** The one or two rows, or columns, around a temperature, each with its share. */
function neighbours(fahrenheit: number, axis: { first: number; step: number }) {
  // Rounded, so that 35 °C lands on the 95 °F row and does not also need the row beside it.
  const place = Number(((fahrenheit - axis.first) / axis.step).toFixed(4));
  const index = Math.floor(place);
  return [
    { index, share: 1 - (place - index) },
    { index: index + 1, share: place - index },
  ].filter(({ share }) => share !== 0);
}

/** Null outside the table and beside its empty cells: there, the charge has to be weighed. */
export function targetSuperheatKelvin(outdoorCelsius: number, wetBulbCelsius: number) {
  const { temperature, temperatureDifference } = unitsFor(IMPERIAL);
  let targetF = 0;
  for (const row of neighbours(toUnit(outdoorCelsius, temperature), OUTDOOR_F)) {
    for (const column of neighbours(toUnit(wetBulbCelsius, temperature), WET_BULB_F)) {
      const cell = TARGETS_F[row.index]?.[column.index];
      if (typeof cell !== "number") return null;
      targetF += cell * row.share * column.share;
    }
  }
  return fromUnit(targetF, temperatureDifference);
}
