import { useIsFocused } from "@react-navigation/native";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import type { Unsubscribe } from "@/utils/listeners";

function onAppStateChange(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Runs something for as long as the screen is focused and the app is in front. */
export function useWhileInView(start: () => Unsubscribe): void {
  const isInFront = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== "background",
  );
  const isInView = useIsFocused() && isInFront;
  useEffect(() => (isInView ? start() : undefined), [isInView, start]);
}
