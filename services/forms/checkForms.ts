import { z } from "zod";

import type { RememberedCriteria } from "@/domain/checks/check";
import { SUBCOOLING_RANGE_K } from "@/domain/records/directory";

import { fieldRules } from "./fieldRules";
import type { Format } from "../wording/format";

const HOLD_MINUTES = { min: 1, max: 48 * 60, decimals: 0, unit: "min" };
const TOLERANCE_PERCENT = { min: 0.01, max: 10, decimals: 2, unit: "%" };
const LIMIT_MICRONS = { min: 50, max: 20_000 };
const TOLERANCE_K = { min: 0.5, max: 10 };
const AIR_CELSIUS = { min: -20, max: 60 };

export function tightnessForm(format: Format) {
  const rules = fieldRules(format);
  return z.object({
    tightnessHoldMinutes: rules.number(HOLD_MINUTES),
    tightnessTolerancePercent: rules.number(TOLERANCE_PERCENT),
  });
}

export function evacuationForm(format: Format, current: RememberedCriteria) {
  const rules = fieldRules(format);
  return z.object({
    evacuationHoldMinutes: rules.number(HOLD_MINUTES),
    evacuationLimitMicrons: rules.quantity("vacuum", LIMIT_MICRONS, current.evacuationLimitMicrons),
  });
}

export function valveChargeForm(format: Format, current: RememberedCriteria) {
  const { quantity } = fieldRules(format);
  return z.object({
    nameplateSubcoolingK: quantity("temperatureDifference", SUBCOOLING_RANGE_K),
    subcoolingToleranceK: quantity(
      "temperatureDifference",
      TOLERANCE_K,
      current.subcoolingToleranceK,
    ),
  });
}

/** An air temperature has to be typed only where no probe measures it. */
export function orificeChargeForm(
  format: Format,
  current: RememberedCriteria,
  measured: { outdoor: boolean; wetBulb: boolean },
) {
  const { quantity } = fieldRules(format);
  const air = (isMeasured: boolean): z.ZodType<number | null, string> =>
    isMeasured ? z.string().transform(() => null) : quantity("temperature", AIR_CELSIUS);
  return z.object({
    typedOutdoorCelsius: air(measured.outdoor),
    typedWetBulbCelsius: air(measured.wetBulb),
    superheatToleranceK: quantity(
      "temperatureDifference",
      TOLERANCE_K,
      current.superheatToleranceK,
    ),
  });
}
