import type { BottomSheetModal } from "@gorhom/bottom-sheet";
import { useCallback, useRef } from "react";
import { Keyboard } from "react-native";

/** `onClosed` is the parent's cue to unmount the sheet. */
export function useSheet(onClosed: () => void) {
  const modal = useRef<BottomSheetModal>(null);
  const afterwards = useRef<() => void>(undefined);

  /** What follows waits until the sheet is gone: iOS drops a share sheet that opens any sooner. */
  const close = useCallback((then?: () => void) => {
    afterwards.current ??= then;
    Keyboard.dismiss();
    modal.current?.dismiss();
  }, []);

  function onDismiss(): void {
    onClosed();
    afterwards.current?.();
  }

  return { modal, close, onDismiss };
}

export type Sheet = ReturnType<typeof useSheet>;
