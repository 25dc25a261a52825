import { z } from "zod";

import type { Channel } from "@/domain/instruments/instrument";
import type { Parameter, ParameterSetting } from "@/domain/instruments/parameter";
import type { AlarmThreshold } from "@/domain/measurement/threshold";

import { asTyped, fieldRules } from "./fieldRules";
import type { Format } from "../wording/format";

/* Both forms are drawn from what the instrument says of itself, so their field names are made here. */

export const channelField = ({ index }: Channel) => `channel${index}`;
export const parameterField = ({ id }: Parameter) => `parameter${id}`;

function thresholdRule(format: Format, { quantity, rangeMin, rangeMax, threshold }: Channel) {
  const limit = (current: number | null) =>
    fieldRules(format).optionalQuantity(quantity, { min: rangeMin, max: rangeMax }, current);
  const isOrdered = ({ low, high }: AlarmThreshold) => low === null || high === null || low < high;

  return z
    .object({ low: limit(threshold.low), high: limit(threshold.high), enabled: z.boolean() })
    .refine(isOrdered, { path: ["low"], message: format.t("alarms.lowNotBelowHigh") })
    .transform(({ low, high, enabled }): AlarmThreshold => {
      return { low, high, enabled: enabled && (low !== null || high !== null) };
    });
}

export function alarmsForm(format: Format, channels: Channel[]) {
  const fields = channels.map(
    (channel) => [channelField(channel), thresholdRule(format, channel)] as const,
  );
  return z.object(Object.fromEntries(fields));
}

export function typedThresholds(format: Format, channels: Channel[]) {
  const typed = ({ quantity, threshold: { low, high, enabled } }: Channel) => ({
    low: asTyped(format, quantity, low),
    high: asTyped(format, quantity, high),
    enabled,
  });
  return Object.fromEntries(channels.map((channel) => [channelField(channel), typed(channel)]));
}

/** Every field holds text: a typed number, a choice's index, or "0" and "1" for a switch. */
export function parametersForm(format: Format, settings: ParameterSetting[]) {
  const ruleOf = (parameter: Parameter): z.ZodType<number, string> =>
    parameter.type === "number"
      ? fieldRules(format).number(parameter)
      : z.string().transform(Number);
  return z.object(
    Object.fromEntries(
      settings.map(({ parameter }) => [parameterField(parameter), ruleOf(parameter)]),
    ),
  );
}

export function typedParameters(format: Format, settings: ParameterSetting[]) {
  return Object.fromEntries(
    settings.map(({ parameter, value }) => [parameterField(parameter), format.shortNumber(value)]),
  );
}
