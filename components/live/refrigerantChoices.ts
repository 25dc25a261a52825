import {
  REFRIGERANT_NAMES,
  type RefrigerantName,
  REFRIGERANTS,
} from "@/domain/refrigerants/refrigerant";
import { dotted, type Format } from "@/services/wording/format";

import type { Choice } from "../forms/ChoiceList";

/** Recent ones first. "r410a" finds R-410A too. */
export function refrigerantChoices(
  { t }: Format,
  recent: RefrigerantName[],
): Choice<RefrigerantName>[] {
  return [...new Set([...recent, ...REFRIGERANT_NAMES])].map((name) => ({
    value: name,
    label: name,
    alias: name.replace("-", ""),
    detail: dotted(
      recent.includes(name) && t("refrigerant.recent"),
      REFRIGERANTS[name].safetyClass,
    ),
  }));
}
