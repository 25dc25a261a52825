import { useEffect, useRef } from "react";

/** Signals for long work, which also ends when its screen is left. */
export function useCancellation() {
  const latest = useRef<AbortController>(null);
  useEffect(() => () => latest.current?.abort(), []);

  return {
    cancel: () => latest.current?.abort(),
    newSignal: () => {
      latest.current = new AbortController();
      return latest.current.signal;
    },
  };
}
