const FLOAT32_DIGITS = 7;

/**
 * A number as it comes back from a float32, without the digits that the format invents.
 * Left as 10.100000381, a reading of 10.1 would be beyond a threshold of 10.1.
 */
export function atWirePrecision(value: number): number {
  return Number(Math.fround(value).toPrecision(FLOAT32_DIGITS));
}

export function readFloat32(view: DataView, offset: number): number {
  return atWirePrecision(view.getFloat32(offset, true));
}
