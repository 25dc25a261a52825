import type { CheckKind } from "@/domain/checks/check";
import type { Verdict } from "@/domain/checks/hold";

import type { IconName } from "../base/Icon";

export const CHECK_ICONS: Record<CheckKind, IconName> = {
  tightness: "gas-cylinder",
  evacuation: "gauge-empty",
  charge: "snowflake-thermometer",
};

export const VERDICT_ICONS: Record<Verdict, IconName> = {
  pass: "check",
  fail: "close",
  inconclusive: "help",
};
