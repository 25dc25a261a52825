import { type RefrigerantName, REFRIGERANTS } from "@/domain/refrigerants/refrigerant";

const SATURATED_AT_END_CELSIUS = { lowSide: 35, highSide: 65 };
const END_BAR_WITHOUT_REFRIGERANT = { lowSide: 25, highSide: 50 };

/** Where a dial ends, so that a running system sits near its middle whatever the refrigerant. */
export function dialEndBar(
  refrigerant: RefrigerantName | null,
  side: "lowSide" | "highSide",
): number {
  const table = refrigerant && REFRIGERANTS[refrigerant];
  const row = table?.celsius.findLastIndex((celsius) => celsius <= SATURATED_AT_END_CELSIUS[side]);
  return table?.dew[row ?? 0] ?? END_BAR_WITHOUT_REFRIGERANT[side];
}
