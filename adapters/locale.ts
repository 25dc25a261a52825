import { getLocales } from "expo-localization";

import type { DeviceLocale } from "@/ports/device";

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ regionCode, measurementSystem, decimalSeparator }] = locales;
  const languageCodes = locales.flatMap(({ languageCode }) => languageCode ?? []);
  return { languageCodes, regionCode, measurementSystem, decimalSeparator };
}
