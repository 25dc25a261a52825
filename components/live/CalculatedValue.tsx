import type { ComponentType } from "react";

import type { Series } from "@/domain/measurement/series";
import { useCalculated } from "@/hooks/useCalculated";

import type { Figure } from "../base/figure";

/** Follows one calculated value by itself, so that its neighbours need not re-render with it. */
export function CalculatedValue({
  series,
  label,
  as: Look,
}: {
  series: Series;
  label: string;
  as: ComponentType<Figure>;
}) {
  const figure = useCalculated(series);
  return <Look label={label} {...figure} />;
}
