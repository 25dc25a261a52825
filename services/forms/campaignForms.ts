import { z } from "zod";

import { DAY_MS, MINUTE_MS } from "@/constants/time";
import {
  MAX_CAMPAIGN_DAYS,
  MAX_INTERVAL_SECONDS,
  MAX_NOTES_LENGTH,
  MIN_INTERVAL_SECONDS,
} from "@/domain/limits";
import { CHARGE_RANGE_KG } from "@/domain/records/directory";

import { fieldRules } from "./fieldRules";
import type { Format } from "../wording/format";

export function recordingForm(format: Format) {
  const rules = fieldRules(format);
  const longestMinutes = (MAX_CAMPAIGN_DAYS * DAY_MS) / MINUTE_MS;
  const inDays = format.t("recording.minutesAsDays", { days: MAX_CAMPAIGN_DAYS });
  return z.object({
    intervalSeconds: rules.number({
      min: MIN_INTERVAL_SECONDS,
      max: MAX_INTERVAL_SECONDS,
      decimals: 0,
      unit: "s",
    }),
    durationMinutes: rules.optionalNumber({
      min: 1,
      max: longestMinutes,
      decimals: 0,
      unit: inDays,
    }),
  });
}

export function campaignForm(format: Format) {
  const prose = fieldRules(format).text(MAX_NOTES_LENGTH);
  const link = z.string().nullable();
  return z.object({
    job: z.object({ customerId: link, equipmentId: link, operatorId: link }),
    notes: prose,
    remarks: prose,
  });
}

export function certificateForm(format: Format) {
  const rules = fieldRules(format);
  return z.object({
    companyName: rules.text(),
    addedKg: rules.optionalQuantity("mass", CHARGE_RANGE_KG),
    recoveredKg: rules.optionalQuantity("mass", CHARGE_RANGE_KG),
    remarks: rules.text(MAX_NOTES_LENGTH),
  });
}
