import type { ReactNode } from "react";

import { useFormat } from "@/contexts/FormatContext";
import type { EvacuationCheck } from "@/domain/checks/check";
import { useReading } from "@/hooks/useReading";
import type { HoldProgress } from "@/services/checks/holdGuide";

import { HoldSpotlight } from "./HoldSpotlight";
import { Banner } from "../base/Banner";
import { FigureTile } from "../base/FigureTile";
import { Grid } from "../layout/Grid";

export function EvacuationProgress({
  check,
  hold,
  graph,
}: {
  check: EvacuationCheck;
  hold: HoldProgress;
  graph: ReactNode;
}) {
  const { holdSeconds, limitMicrons } = check.criteria;
  const { secondsLeft, riseLooksLike, decayMicronsPerMinute = null } = hold;
  const { t, value, symbol, settingWithUnit } = useFormat();
  const { stored: microns, figure } = useReading(check.seriesKeys, "vacuum");

  const limit = settingWithUnit("vacuum", limitMicrons);
  const isDeepEnough = microns !== null && microns <= limitMicrons;
  const pullDownGoal = t(
    isDeepEnough ? "checks.evacuation.isolateNow" : "checks.evacuation.pullDown",
    { limit },
  );
  const startMicrons = check.outcome.figures?.startMicrons ?? null;
  const rise = microns !== null && startMicrons !== null ? microns - startMicrons : null;

  return (
    <>
      <HoldSpotlight
        {...figure}
        holdSeconds={holdSeconds}
        secondsLeft={secondsLeft}
        goal={secondsLeft === null ? pullDownGoal : t("checks.mustStayUnder", { limit })}
      />
      {check.outcome.verdict === "fail" && (
        <Banner
          tone="danger"
          icon="alert"
          title={t("checks.evacuation.overLimit")}
          detail={t("checks.evacuation.keepWatching")}
        />
      )}
      {graph}
      {secondsLeft !== null && (
        <Grid columns={2}>
          <FigureTile
            label={t("checks.evacuation.decay")}
            value={value("vacuumRate", decayMicronsPerMinute)}
            unit={symbol("vacuumRate")}
          />
          <FigureTile
            label={t("checks.evacuation.rise")}
            value={value("vacuum", rise)}
            unit={symbol("vacuum")}
          />
        </Grid>
      )}
      {riseLooksLike && (
        <Banner
          tone={riseLooksLike === "leak" ? "caution" : "info"}
          icon="chart-bell-curve-cumulative"
          title={t(`checks.rises.${riseLooksLike}.title`)}
          detail={t(`checks.rises.${riseLooksLike}.text`)}
        />
      )}
    </>
  );
}
