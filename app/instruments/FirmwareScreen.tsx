import { ActionButton } from "@/components/base/ActionButton";
import { AppText } from "@/components/base/AppText";
import { Aside } from "@/components/base/Aside";
import { Banner } from "@/components/base/Banner";
import { FactList } from "@/components/base/FactList";
import { Meter } from "@/components/base/Meter";
import { ProblemBanner } from "@/components/base/ProblemBanner";
import { Row } from "@/components/base/Row";
import { Spotlight } from "@/components/base/Spotlight";
import { SpotlightFigure } from "@/components/base/SpotlightFigure";
import { InstrumentNotice } from "@/components/instruments/InstrumentNotice";
import { DetailScreen } from "@/components/layout/DetailScreen";
import { useFormat } from "@/contexts/FormatContext";
import { useFirmwareUpdate } from "@/hooks/useFirmwareUpdate";
import { useInstrument } from "@/hooks/useInstrument";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { factsOf } from "@/services/documents/campaignFacts";
import type { UpdateProgress } from "@/services/firmware/firmware";
import { NO_VALUE } from "@/services/wording/format";
import { instrumentName } from "@/services/wording/labels";

import type { ScreenProps } from "../navigation/routes";

function percentOf(progress: UpdateProgress): number {
  if (progress.step === "transferring") return progress.percent;
  return progress.step === "restarting" ? 100 : 0;
}

export function FirmwareScreen({ route }: ScreenProps<"Firmware">) {
  const { instrument, batteryPercent } = useInstrument(route.params.instrumentId);
  const {
    availableVersion,
    isNewer,
    isAsking,
    feedProblem,
    askAgain,
    update,
    progress,
    isUpdated,
  } = useFirmwareUpdate(instrument);
  const format = useFormat();
  const { t } = format;
  useLeaveGuard(update.isBusy, {
    title: t("firmware.leaveTitle"),
    message: t("firmware.leaveMessage"),
    action: t("firmware.leave"),
  });

  const isCurrent = availableVersion !== null && !isNewer && (isUpdated || !feedProblem);
  const battery = batteryPercent !== null && t("common.percent", { percent: batteryPercent });
  const buttonLabel = t(update.problem ? "common.retry" : "firmware.update");

  return (
    <DetailScreen
      title={t("firmware.title")}
      subtitle={instrumentName(format, instrument)}
      footer={
        isNewer && (
          <ActionButton
            icon="download"
            label={buttonLabel}
            isBusy={update.isBusy}
            onPress={update.run}
          />
        )
      }
    >
      <Spotlight>
        <Row>
          <SpotlightFigure isCompact label={t("firmware.current")} value={instrument.firmware} />
          <SpotlightFigure
            isCompact
            label={t("firmware.available")}
            value={availableVersion ?? NO_VALUE}
            note={isAsking ? t("firmware.asking") : undefined}
          />
        </Row>
        {progress && (
          <>
            <Meter
              ink="onAccent"
              label={t("firmware.title")}
              fraction={percentOf(progress) / 100}
            />
            <Row spread>
              <AppText variant="label" ink="onAccent">
                {t(`firmware.steps.${progress.step}`)}
              </AppText>
              <AppText variant="label" ink="onAccent">
                {t("common.percent", { percent: percentOf(progress) })}
              </AppText>
            </Row>
          </>
        )}
      </Spotlight>

      {!progress && <InstrumentNotice instrumentId={instrument.id} mindsLock />}
      {!progress && isCurrent && (
        <Banner
          tone="good"
          icon="check"
          title={t(isUpdated ? "firmware.updated" : "firmware.upToDate")}
        />
      )}
      {!isCurrent && <ProblemBanner problem={update.problem} />}
      <ProblemBanner
        problem={feedProblem}
        detail={isNewer ? t("firmware.held") : undefined}
        onRetry={askAgain}
      />
      <FactList
        facts={factsOf([
          [t("instruments.model"), instrument.model],
          [t("instruments.battery"), battery],
        ])}
      />
      <Aside>{t("firmware.explanation")}</Aside>
    </DetailScreen>
  );
}
