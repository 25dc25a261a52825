import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { numberOf } from "@/domain/live/calculations";
import type { Series } from "@/domain/measurement/series";

import { useVisibleStore } from "./useVisibleStore";

/** A calculated value in words, with what it lacks if it has none. */
export function useCalculated({ key, quantity }: Pick<Series, "key" | "quantity">) {
  const format = useFormat();
  return useVisibleStore(useServices().live.store, ({ outcomes }) => {
    const outcome = outcomes[key];
    return {
      value: format.value(quantity, numberOf(outcome)),
      unit: format.symbol(quantity),
      note: typeof outcome === "string" ? format.t(`lacks.${outcome}`) : undefined,
    };
  });
}
