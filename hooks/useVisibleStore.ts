import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";
import { useShallow } from "zustand/react/shallow";

const ignoreChanges = () => () => undefined;

/** Follows one part of a busy store, but only while the screen is in view. */
export function useVisibleStore<State, Part>(
  store: StoreApi<State>,
  select: (state: State) => Part,
) {
  const selectStable = useShallow(select);
  const subscribe = useIsFocused() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => selectStable(store.getState()));
}
