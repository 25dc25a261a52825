import type { Parameter, ParameterSetting } from "@/domain/instruments/parameter";

import { type Format, NO_VALUE } from "./format";

export function parameterName({ t }: Format, { role, label }: Parameter): string {
  return role ? t(`parameters.roles.${role}`) : label;
}

export function parameterValue(
  { t, shortNumber }: Format,
  { parameter, value }: ParameterSetting,
): string {
  if (parameter.type === "choice") return parameter.choices[value] ?? NO_VALUE;
  if (parameter.type === "switch") return t(value === 0 ? "common.off" : "common.on");
  return `${shortNumber(value)} ${parameter.unit}`.trim();
}
