import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useFormat } from "@/contexts/FormatContext";

import { type Confirmation, useConfirm } from "./useConfirm";

/**
 * Asks before the screen is left by button, swipe or Android's back key. The returned function
 * lifts the guard, for when the work has been saved.
 */
export function useLeaveGuard(isGuarded: boolean, question?: Confirmation): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useFormat();
  const isLifted = useRef(false);

  const unsavedChanges = {
    title: t("forms.discardTitle"),
    message: t("forms.discardMessage"),
    action: t("forms.discard"),
  };

  usePreventRemove(isGuarded, ({ data: { action } }) => {
    if (isLifted.current) return navigation.dispatch(action);
    void confirm(question ?? unsavedChanges).then(
      (leaves) => leaves && navigation.dispatch(action),
    );
  });

  return () => {
    isLifted.current = true;
  };
}
