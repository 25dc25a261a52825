import type { FallbackProps } from "react-error-boundary";
import { useStore } from "zustand";

import { FailureScreen } from "@/components/layout/FailureScreen";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";

/** Shown when a screen throws. Links and the recording live outside React, and carry on. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useFormat();
  const isRecording = useStore(useServices().recorder.store, ({ recording }) => recording !== null);
  return (
    <FailureScreen
      title={t("failure.screenTitle")}
      text={t(isRecording ? "failure.stillRecording" : "failure.recordsSafe")}
      action={{ label: t("failure.carryOn"), onPress: resetErrorBoundary }}
    />
  );
}
