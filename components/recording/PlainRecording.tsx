import { useFormat } from "@/contexts/FormatContext";
import { useStopRecording } from "@/hooks/useStopRecording";
import type { Recording } from "@/services/recording/recorder";
import { duration, stopwatch } from "@/services/wording/dates";

import { RecordingTrouble } from "./RecordingTrouble";
import { ActionButton } from "../base/ActionButton";
import { Meter } from "../base/Meter";
import { Row } from "../base/Row";
import { Spotlight } from "../base/Spotlight";
import { SpotlightFigure } from "../base/SpotlightFigure";
import { LiveGraph } from "../graph/LiveGraph";
import { DetailScreen } from "../layout/DetailScreen";
import { LiveWarnings } from "../live/LiveWarnings";

export function PlainRecording({
  recording,
  subtitle,
}: {
  recording: Recording;
  subtitle: string;
}) {
  const { campaign, elapsedSeconds, durationSeconds, sampleCount } = recording;
  const { t } = useFormat();
  const stop = useStopRecording();
  const isCompact = elapsedSeconds >= 3600;
  const timeLeft =
    durationSeconds === null
      ? undefined
      : t("recording.timeLeft", { time: stopwatch(durationSeconds - elapsedSeconds) });

  return (
    <DetailScreen
      isFullWidth
      title={t("recording.title")}
      subtitle={subtitle}
      footer={
        <ActionButton
          icon="stop"
          label={t("recording.stop")}
          isBusy={stop.isBusy}
          onPress={stop.run}
        />
      }
    >
      <LiveWarnings />
      <RecordingTrouble recording={recording} />
      <Spotlight>
        <Row>
          <SpotlightFigure
            isCompact={isCompact}
            label={t("recording.elapsed")}
            value={stopwatch(elapsedSeconds)}
            note={timeLeft}
          />
          <SpotlightFigure
            isCompact={isCompact}
            label={t("recording.samples")}
            value={String(sampleCount)}
            note={t("recording.every", { interval: duration(campaign.intervalSeconds) })}
          />
        </Row>
        {durationSeconds !== null && (
          <Meter
            ink="onAccent"
            label={t("recording.duration")}
            fraction={elapsedSeconds / durationSeconds}
          />
        )}
      </Spotlight>
      <LiveGraph />
    </DetailScreen>
  );
}
