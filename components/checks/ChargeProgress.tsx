import type { ReactNode } from "react";

import { useFormat } from "@/contexts/FormatContext";
import type { ChargeCheck } from "@/domain/checks/check";
import { chargeFinding, floodingWarning } from "@/services/documents/checkStatement";

import { VERDICT_ICONS } from "./checkIcons";
import { TargetBand } from "./TargetBand";
import { Banner } from "../base/Banner";
import { FigureTile } from "../base/FigureTile";
import { Row } from "../base/Row";
import { Spotlight } from "../base/Spotlight";
import { SpotlightFigure } from "../base/SpotlightFigure";
import { VERDICT_TONES } from "../campaigns/VerdictBadge";

export function ChargeProgress({ check, graph }: { check: ChargeCheck; graph: ReactNode }) {
  const { meteringDevice, toleranceK } = check.criteria;
  const { verdict, figures } = check.outcome;
  const { actualK, targetK, superheatK, subcoolingK, floodingRisk } = figures;
  const format = useFormat();
  const { t } = format;

  const difference = (label: string, kelvin: number | null) => ({
    label,
    value: format.value("temperatureDifference", kelvin),
    unit: format.symbol("temperatureDifference"),
  });
  const superheat = difference(t("calculations.superheat"), superheatK);
  const subcooling = difference(t("calculations.subcooling"), subcoolingK);
  const [judged, other] =
    meteringDevice === "fixedOrifice" ? [superheat, subcooling] : [subcooling, superheat];

  return (
    <>
      {floodingRisk && <Banner tone="danger" icon="alert" title={floodingWarning(format)} />}
      <Spotlight>
        <Row>
          <SpotlightFigure {...judged} />
          <SpotlightFigure
            {...difference(t("checks.target"), targetK)}
            note={`± ${format.valueWithUnit("temperatureDifference", toleranceK)}`}
          />
        </Row>
        {actualK !== null && targetK !== null && (
          <TargetBand actualK={actualK} targetK={targetK} toleranceK={toleranceK} />
        )}
      </Spotlight>
      <Banner
        tone={VERDICT_TONES[verdict]}
        icon={VERDICT_ICONS[verdict]}
        title={t(verdict === "inconclusive" ? "checks.charge.noVerdictYet" : `verdicts.${verdict}`)}
        detail={chargeFinding(format, check)}
      />
      {graph}
      <FigureTile {...other} />
    </>
  );
}
