import type { ReactNode } from "react";

import { useFormat } from "@/contexts/FormatContext";
import type { TightnessCheck } from "@/domain/checks/check";
import { useReading } from "@/hooks/useReading";
import type { HoldProgress } from "@/services/checks/holdGuide";

import { HoldSpotlight } from "./HoldSpotlight";
import { Banner } from "../base/Banner";
import { FigureTile } from "../base/FigureTile";
import { Grid } from "../layout/Grid";

export function TightnessProgress({
  check,
  hold,
  graph,
}: {
  check: TightnessCheck;
  hold: HoldProgress;
  graph: ReactNode;
}) {
  const { t, value, valueWithUnit, symbol } = useFormat();
  const pressure = useReading(check.seriesKeys, "pressure");
  const temperature = useReading(check.seriesKeys, "temperature");
  const hasReadings = pressure.stored !== null && temperature.stored !== null;
  const { figures, verdict } = check.outcome;
  const time = { holdSeconds: check.criteria.holdSeconds, secondsLeft: hold.secondsLeft };

  return (
    <>
      {hold.secondsLeft === null ? (
        <HoldSpotlight {...time} {...pressure.figure} goal={t("checks.tightness.settle")} />
      ) : (
        <HoldSpotlight
          {...time}
          label={t("checks.correctedLoss")}
          value={value("pressure", hasReadings && figures ? figures.lossBar : null)}
          unit={symbol("pressure")}
          goal={t("checks.mustStayUnder", {
            limit: valueWithUnit("pressure", figures?.toleranceBar ?? null),
          })}
        />
      )}
      {!hasReadings && (
        <Banner tone="danger" icon="alert" title={t("checks.doubts.inputMissing")} />
      )}
      {verdict === "fail" && (
        <Banner tone="danger" icon="alert" title={t("checks.tightness.overTolerance")} />
      )}
      {graph}
      <Grid columns={2}>
        <FigureTile {...pressure.figure} />
        <FigureTile {...temperature.figure} />
      </Grid>
    </>
  );
}
