import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/domain/limits";
import type { Quantity } from "@/domain/measurement/quantity";
import { parseTypedNumber } from "@/domain/units/typedNumber";
import { fromUnit, toUnit } from "@/domain/units/units";
import { clamp } from "@/utils/statistics";

import type { Format } from "../wording/format";

interface Range {
  min: number;
  max: number;
}

interface NumberSpec extends Range {
  decimals: number;
  unit: string;
}

/**
 * Up to what size "1,250" may have meant thousands. Two things speak for a decimal: the mark is
 * the keypad's own, and thousandths are usual in this field, as in a charge of 1.275 kg.
 */
function largestDoubtful({ keypadMark }: Format, typed: string, spec: NumberSpec): number {
  const isOwnMark = typed.includes(keypadMark);
  const takesThousandths = spec.decimals >= 3;
  if (isOwnMark && takesThousandths) return 0;
  return isOwnMark || takesThousandths ? Math.max(-spec.min, spec.max) : Infinity;
}

/** A text is a problem in the user's words. */
function readNumber(format: Format, typed: string, spec: NumberSpec): number | null | string {
  const { t, shortNumber } = format;
  const { min, max, unit } = spec;
  const parsed = parseTypedNumber(typed, largestDoubtful(format, typed, spec));

  if (parsed.kind === "empty") return null;
  if (parsed.kind === "notANumber") return t("forms.notANumber");
  if (parsed.kind === "ambiguous") {
    return t("forms.ambiguous", { typed: typed.trim(), digits: typed.trim().replace(/[.,]/, "") });
  }
  if (parsed.value >= min && parsed.value <= max) return parsed.value;
  return t("forms.outOfRange", {
    min: shortNumber(min),
    max: `${shortNumber(max)} ${unit}`.trim(),
  });
}

/** The rules that forms are made of. Each turns typed text into a stored value, or says why not. */
export function fieldRules(format: Format) {
  const { t } = format;
  const required = z.number(t("forms.required"));

  const text = (most = MAX_NAME_LENGTH) =>
    z.string().trim().max(most, t("forms.tooLong", { most }));

  function refusing(read: (typed: string) => number | null | string) {
    return z.string().transform((typed, context) => {
      const outcome = read(typed);
      if (typeof outcome !== "string") return outcome;
      context.addIssue({ code: "custom", message: outcome });
      return z.NEVER;
    });
  }

  /** A field that still shows `current` gives it back exactly, so a change of units alters nothing. */
  function optionalQuantity(
    quantity: Quantity,
    { min, max }: Range,
    current: number | null = null,
  ) {
    const unit = format.units[quantity];
    const decimals = unit.decimals + 1;
    const asShown = (stored: number) => Number(toUnit(stored, unit).toFixed(decimals));
    const spec = { min: asShown(min), max: asShown(max), decimals, unit: format.symbol(quantity) };

    return refusing((typed) => {
      if (current !== null && typed === format.setting(quantity, current)) return current;
      const outcome = readNumber(format, typed, spec);
      return typeof outcome === "number" ? clamp(fromUnit(outcome, unit), min, max) : outcome;
    });
  }

  function optionalNumber(spec: NumberSpec) {
    return refusing((typed) => {
      const outcome = readNumber(format, typed, spec);
      if (typeof outcome !== "number" || Number(outcome.toFixed(spec.decimals)) === outcome) {
        return outcome;
      }
      const count = spec.decimals;
      return count === 0 ? t("forms.notWhole") : t("forms.tooManyDecimals", { count });
    });
  }

  return {
    text,
    name: () => text().min(1, t("forms.required")),
    optionalQuantity,
    optionalNumber,
    quantity: (...rule: Parameters<typeof optionalQuantity>) =>
      optionalQuantity(...rule).pipe(required),
    number: (spec: NumberSpec) => optionalNumber(spec).pipe(required),
  };
}

/** What a quantity's field shows before the user types. */
export function asTyped(format: Format, quantity: Quantity, stored: number | null): string {
  return stored === null ? "" : format.setting(quantity, stored);
}
