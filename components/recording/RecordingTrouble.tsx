import { useFormat } from "@/contexts/FormatContext";
import type { Recording } from "@/services/recording/recorder";

import { Banner } from "../base/Banner";

export function RecordingTrouble({
  recording: { saveProblem, isEveryChannelLost },
}: {
  recording: Recording;
}) {
  const { t } = useFormat();
  return (
    <>
      {saveProblem && (
        <Banner
          tone="danger"
          icon="content-save-alert-outline"
          title={t("recording.notSaving")}
          detail={`${t(`problems.${saveProblem}`)} ${t("recording.savedSoFar")}`}
        />
      )}
      {isEveryChannelLost && (
        <Banner
          tone="danger"
          icon="bluetooth-off"
          title={t("recording.noReadings")}
          detail={t("recording.waiting")}
        />
      )}
    </>
  );
}
