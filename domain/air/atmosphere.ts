export const SEA_LEVEL_BAR = 1.01325;
export const ALTITUDE_RANGE_METRES = { min: -500, max: 6000 };

/** The International Standard Atmosphere. */
export function atmosphereBarAt(altitudeMetres: number): number {
  return SEA_LEVEL_BAR * (1 - 2.25577e-5 * altitudeMetres) ** 5.25588;
}
