import { useState } from "react";

import type { Series } from "@/domain/measurement/series";

function isUsuallyWanted({ calculation }: Series): boolean {
  return calculation === null || calculation === "superheat" || calculation === "subcooling";
}

/** Which series a graph draws. One that appears later follows the default too. */
export function useSeriesChoice(series: Series[], defaultKeys?: string[]) {
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const isChosen = (one: Series) =>
    choices[one.key] ?? defaultKeys?.includes(one.key) ?? isUsuallyWanted(one);

  return {
    keys: series.filter(isChosen).map(({ key }) => key),
    toggle: (one: Series) => setChoices({ ...choices, [one.key]: !isChosen(one) }),
  };
}
