import { z } from "zod";

import { ALTITUDE_RANGE_METRES } from "@/domain/air/atmosphere";
import { DEFAULT_CRITERIA } from "@/domain/checks/check";
import { MAX_INTERVAL_SECONDS, MIN_INTERVAL_SECONDS } from "@/domain/limits";
import { REFRIGERANT_NAMES } from "@/domain/refrigerants/refrigerant";
import {
  IMPERIAL,
  METRIC,
  PRESSURE_UNIT_NAMES,
  UNIT_SYSTEMS,
  VACUUM_UNIT_NAMES,
} from "@/domain/units/units";
import { isLanguage, LANGUAGES } from "@/locales/languages";
import type { DeviceLocale } from "@/ports/device";
import { parseJson } from "@/utils/json";

export const APPEARANCES = ["system", "light", "dark"] as const;

/** Each field falls back on its own first value, so one unreadable field costs no other. */
function settingsSchema(locale: DeviceLocale) {
  const units = locale.measurementSystem === "us" ? IMPERIAL : METRIC;
  const refrigerant = z.enum(REFRIGERANT_NAMES);
  const criterion = (name: keyof typeof DEFAULT_CRITERIA) =>
    z.number().positive().catch(DEFAULT_CRITERIA[name]);

  return z.object({
    // Stored so that a later format can tell this one apart.
    formatVersion: z.literal(1).catch(1),
    companyName: z.string().catch(""),
    logoText: z.string().catch(""),
    language: z.enum(LANGUAGES).catch(locale.languageCodes.find(isLanguage) ?? "en"),
    appearance: z.enum(APPEARANCES).catch("system"),
    unitSystem: z.enum(UNIT_SYSTEMS).catch(units.system),
    pressureUnit: z.enum(PRESSURE_UNIT_NAMES).catch(units.pressure),
    vacuumUnit: z.enum(VACUUM_UNIT_NAMES).catch(units.vacuum),
    altitudeMetres: z
      .number()
      .min(ALTITUDE_RANGE_METRES.min)
      .max(ALTITUDE_RANGE_METRES.max)
      .catch(0),
    refrigerant: refrigerant.nullable().catch(null),
    recentRefrigerants: z.array(refrigerant).catch([]),
    intervalSeconds: z.int().min(MIN_INTERVAL_SECONDS).max(MAX_INTERVAL_SECONDS).catch(5),
    tightnessHoldMinutes: criterion("tightnessHoldMinutes"),
    tightnessTolerancePercent: criterion("tightnessTolerancePercent"),
    evacuationHoldMinutes: criterion("evacuationHoldMinutes"),
    evacuationLimitMicrons: criterion("evacuationLimitMicrons"),
    superheatToleranceK: criterion("superheatToleranceK"),
    subcoolingToleranceK: criterion("subcoolingToleranceK"),
    lockFailCount: z.int().min(0).catch(0),
    lockBlockedUntil: z.number().nullable().catch(null),
    lastBackupAt: z.number().nullable().catch(null),
  });
}

export type Settings = z.output<ReturnType<typeof settingsSchema>>;

function fieldsOf(json: string | null) {
  return z
    .record(z.string(), z.unknown())
    .catch({})
    .parse(parseJson(json ?? ""));
}

export function readSettings(json: string | null, locale: DeviceLocale): Settings {
  return settingsSchema(locale).parse(fieldsOf(json));
}

/** The settings that travel in a backup. The rest describe this phone alone. */
export function readPortableSettings(json: string, locale: DeviceLocale): Partial<Settings> {
  return settingsSchema(locale)
    .omit({ lockFailCount: true, lockBlockedUntil: true, lastBackupAt: true })
    .parse(fieldsOf(json));
}
