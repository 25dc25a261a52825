import { useCallback, useState } from "react";

import { SECOND_MS } from "@/constants/time";

import { useWhileInView } from "./useWhileInView";

/** The time on this clock, renewed each second while the screen is in view. */
export function useEverySecond(readClock: () => number): number {
  const [now, setNow] = useState(readClock);

  useWhileInView(
    useCallback(() => {
      setNow(readClock());
      const timer = setInterval(() => setNow(readClock()), SECOND_MS);
      return () => clearInterval(timer);
    }, [readClock]),
  );

  return now;
}
