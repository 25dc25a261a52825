import type { ChargeCheck, Check, EvacuationCheck, TightnessCheck } from "@/domain/checks/check";
import type { TightnessPoint } from "@/domain/checks/tightness";
import type { Quantity } from "@/domain/measurement/quantity";
import type { CheckSummary } from "@/domain/records/document";

import { factsOf, type MaybeFact } from "./campaignFacts";
import { checkStatement } from "./checkStatement";
import { duration } from "../wording/dates";
import { dotted, type Format } from "../wording/format";

function tightnessFacts(
  format: Format,
  { criteria, outcome: { figures } }: TightnessCheck,
): MaybeFact[] {
  const { t, valueWithUnit } = format;
  const gasState = ({ gaugeBar, celsius }: TightnessPoint) =>
    dotted(valueWithUnit("pressure", gaugeBar), valueWithUnit("temperature", celsius));
  return [
    [t("checks.holdTime"), duration(criteria.holdSeconds)],
    [t("checks.tolerance"), `${format.shortNumber(criteria.tolerancePercent)} %`],
    [t("checks.atStart"), figures && gasState(figures.start)],
    [t("checks.atEnd"), figures && gasState(figures.end)],
    [t("checks.expected"), figures && valueWithUnit("pressure", figures.expectedBar)],
    [t("checks.correctedLoss"), figures && valueWithUnit("pressure", figures.lossBar)],
  ];
}

function evacuationFacts(
  format: Format,
  { criteria, outcome: { figures } }: EvacuationCheck,
): MaybeFact[] {
  const { t } = format;
  const level = (microns: number | null) =>
    microns === null ? t("readings.overRange") : format.valueWithUnit("vacuum", microns);
  return [
    [t("checks.holdTime"), duration(criteria.holdSeconds)],
    [t("checks.limit"), format.settingWithUnit("vacuum", criteria.limitMicrons)],
    [t("checks.atStart"), figures && level(figures.startMicrons)],
    [t("checks.atEnd"), figures && level(figures.endMicrons)],
    [t("checks.peak"), figures && level(figures.peakMicrons)],
  ];
}

function chargeFacts(format: Format, { criteria, outcome: { figures } }: ChargeCheck): MaybeFact[] {
  const { t } = format;
  const known = (quantity: Quantity, value: number | null) =>
    value !== null && format.valueWithUnit(quantity, value);
  const air = (celsius: number | null, typed: number | null | undefined) => {
    const value = known("temperature", celsius);
    return typeof typed === "number" ? t("checks.typed", { value }) : value;
  };
  const orifice = criteria.meteringDevice === "fixedOrifice" ? criteria : undefined;
  return [
    [t("directory.meteringDevice"), t(`meteringDevices.${criteria.meteringDevice}`)],
    [t("checks.target"), known("temperatureDifference", figures.targetK)],
    [
      t("checks.tolerance"),
      `± ${format.valueWithUnit("temperatureDifference", criteria.toleranceK)}`,
    ],
    [t("calculations.superheat"), known("temperatureDifference", figures.superheatK)],
    [t("calculations.subcooling"), known("temperatureDifference", figures.subcoolingK)],
    [t("positions.outdoorAir"), air(figures.outdoorCelsius, orifice?.typedOutdoorCelsius)],
    [t("checks.returnWetBulb"), air(figures.wetBulbCelsius, orifice?.typedWetBulbCelsius)],
  ];
}

function checkFacts(format: Format, check: Check): MaybeFact[] {
  if (check.kind === "tightness") return tightnessFacts(format, check);
  return check.kind === "evacuation" ? evacuationFacts(format, check) : chargeFacts(format, check);
}

/** A check's criteria, figures and verdict, as screens and paper both give them. */
export function checkSummary(format: Format, check: Check, startedAt: number): CheckSummary {
  const { verdict } = check.outcome;
  return {
    title: format.t(`checks.kinds.${check.kind}`),
    when: format.dateTime(startedAt),
    verdict,
    verdictLabel: format.t(`verdicts.${verdict}`),
    statement: checkStatement(format, check),
    facts: factsOf(checkFacts(format, check)),
  };
}
