import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { Check } from "@/domain/checks/check";
import { useStopRecording } from "@/hooks/useStopRecording";
import { useTask } from "@/hooks/useTask";
import type { HoldProgress } from "@/services/checks/holdGuide";
import type { Recording } from "@/services/recording/recorder";

import { ChargeProgress } from "./ChargeProgress";
import { CheckGraph } from "./CheckGraph";
import { EvacuationProgress } from "./EvacuationProgress";
import { Steps } from "./Steps";
import { TightnessProgress } from "./TightnessProgress";
import { ActionButton } from "../base/ActionButton";
import { ButtonRow } from "../base/ButtonRow";
import { CampaignBadge } from "../campaigns/CampaignBadge";
import { DetailScreen } from "../layout/DetailScreen";
import { LiveWarnings } from "../live/LiveWarnings";
import { RecordingTrouble } from "../recording/RecordingTrouble";

interface Props {
  recording: Recording;
  check: Check;
  hold: HoldProgress | null;
  subtitle: string;
}

const STEPS = {
  tightness: ["settle", "hold", "result"],
  evacuation: ["pullDown", "hold", "result"],
  charge: ["settle", "adjust", "result"],
} as const;

export function RunningCheck({ recording, check, hold, subtitle }: Props) {
  const { checks } = useServices();
  const { t } = useFormat();
  const beginHold = useTask(checks.beginHold);

  const hasVerdict = check.outcome.verdict !== "inconclusive";
  const isPastFirstStep = hold ? hold.secondsLeft !== null : hasVerdict;
  const isHolding = hold !== null && isPastFirstStep;

  const stop = useStopRecording(
    isHolding &&
      !hasVerdict && {
        title: t("checks.stopEarlyTitle"),
        message: t("checks.stopEarlyMessage"),
        action: t("checks.stopEarly"),
      },
  );

  const footer = (
    <ButtonRow>
      {!hold && hasVerdict ? (
        <ActionButton
          icon="check"
          label={t("checks.charge.saveVerdict")}
          isBusy={stop.isBusy}
          onPress={stop.run}
        />
      ) : (
        <ActionButton
          look="outlined"
          label={t(isHolding ? "checks.stopEarly" : "recording.stop")}
          onPress={stop.run}
        />
      )}
      {hold && !isHolding && (
        <ActionButton
          icon="timer-outline"
          label={t(check.kind === "evacuation" ? "checks.pumpIsolated" : "checks.startHold")}
          onPress={beginHold.run}
        />
      )}
    </ButtonRow>
  );
  const graph = <CheckGraph campaignId={recording.campaign.id} />;

  return (
    <DetailScreen
      isFullWidth
      title={t(`checks.kinds.${check.kind}`)}
      subtitle={subtitle}
      accessory={<CampaignBadge campaign={recording.campaign} />}
      footer={footer}
    >
      <Steps
        labels={STEPS[check.kind].map((step) => t(`checks.steps.${step}`))}
        current={isPastFirstStep ? 1 : 0}
      />
      <LiveWarnings />
      <RecordingTrouble recording={recording} />
      {check.kind === "tightness" && hold && (
        <TightnessProgress check={check} hold={hold} graph={graph} />
      )}
      {check.kind === "evacuation" && hold && (
        <EvacuationProgress check={check} hold={hold} graph={graph} />
      )}
      {check.kind === "charge" && <ChargeProgress check={check} graph={graph} />}
    </DetailScreen>
  );
}
