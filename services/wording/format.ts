import type { Quantity } from "@/domain/measurement/quantity";
import type { Paper } from "@/domain/records/document";
import { toUnit, type UnitChoice, unitsFor } from "@/domain/units/units";
import type { Language } from "@/locales/languages";
import { createTranslator } from "@/locales/translator";
import type { DeviceLocale } from "@/ports/device";

import { createDateFormat } from "./dates";

export interface FormatChoices extends UnitChoice {
  language: Language;
}

export const NO_VALUE = "—";

const LETTER_REGIONS = "US CA MX BZ CL CO CR DO GT NI PA PH PR SV VE".split(" ");

/** Spanish has a point in Mexico and a comma in Spain, so there the phone's region decides too. */
function decimalMarkFor(language: Language, { languageCodes, decimalSeparator }: DeviceLocale) {
  const followsPhone = language === languageCodes[0] || language === "es";
  if (followsPhone && decimalSeparator) return decimalSeparator;
  return language === "en" ? "." : ",";
}

/** The one place where stored values become text, for screens and documents alike. */
export function createFormat({ language, ...unitChoice }: FormatChoices, locale: DeviceLocale) {
  const t = createTranslator(language);
  const decimalMark = decimalMarkFor(language, locale);
  const paper: Paper = LETTER_REGIONS.includes(locale.regionCode ?? "") ? "Letter" : "A4";
  const units = unitsFor(unitChoice);

  /** Without thousands marks, which half the world would read as a decimal mark. */
  function number(value: number, decimals: number): string {
    const digits = Math.abs(value).toFixed(decimals);
    const sign = value < 0 && Number(digits) !== 0 ? "−" : "";
    return sign + digits.replace(".", decimalMark);
  }

  /** With only the decimals that it needs: 30, 0.5. */
  function shortNumber(value: number, mostDecimals = 4): string {
    const decimals = value.toFixed(mostDecimals).split(".")[1] ?? "";
    return number(value, decimals.replace(/0+$/, "").length);
  }

  function symbol(quantity: Quantity): string {
    if (quantity === "humidity") return t("units.humidity");
    return units[quantity].symbol.replace("microns", t("units.microns"));
  }

  function value(quantity: Quantity, stored: number | null): string {
    const unit = units[quantity];
    return stored === null ? NO_VALUE : number(toUnit(stored, unit), unit.decimals);
  }

  /** A limit or target, which was typed and so keeps the digits that it was given. */
  function setting(quantity: Quantity, stored: number): string {
    const unit = units[quantity];
    return shortNumber(toUnit(stored, unit), unit.decimals + 1);
  }

  return {
    ...createDateFormat(language, locale.regionCode),
    t,
    language,
    paper,
    /** The decimal mark on the phone's own keypad. */
    keypadMark: locale.decimalSeparator ?? decimalMark,
    units,
    number,
    shortNumber,
    symbol,
    value,
    setting,
    valueWithUnit: (quantity: Quantity, stored: number | null) =>
      stored === null ? NO_VALUE : `${value(quantity, stored)} ${symbol(quantity)}`,
    settingWithUnit: (quantity: Quantity, stored: number) =>
      `${setting(quantity, stored)} ${symbol(quantity)}`,
  };
}

export type Format = ReturnType<typeof createFormat>;

/** "Harbour Bakery · R-32", leaving out whatever is empty. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** A label for a screen reader, which pauses at each comma. */
export function spoken(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(", ");
}
