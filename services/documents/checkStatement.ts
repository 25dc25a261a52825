import { LEAST_SAFE_SUPERHEAT_K, STEADY_SECONDS, STEADY_WITHIN_K } from "@/domain/checks/charge";
import type { ChargeCheck, Check, EvacuationCheck, TightnessCheck } from "@/domain/checks/check";
import { LEAST_TEST_BAR, MOST_TEMPERATURE_SWING_K } from "@/domain/checks/tightness";

import { duration } from "../wording/dates";
import type { Format } from "../wording/format";

function tightnessStatement(format: Format, { outcome }: TightnessCheck): string {
  const { t, settingWithUnit } = format;
  if (outcome.verdict === "inconclusive") {
    return t(`checks.doubts.${outcome.doubt}`, {
      swing: settingWithUnit("temperatureDifference", MOST_TEMPERATURE_SWING_K),
      least: settingWithUnit("pressure", LEAST_TEST_BAR),
    });
  }
  const { start, heldSeconds, lossBar, toleranceBar } = outcome.figures;
  return t(`checks.tightness.${outcome.verdict}`, {
    pressure: format.valueWithUnit("pressure", start.gaugeBar),
    duration: duration(heldSeconds),
    // With a decimal more than usual, or a loss just over its tolerance would print as equal to it.
    loss: settingWithUnit("pressure", lossBar),
    tolerance: settingWithUnit("pressure", toleranceBar),
  });
}

function evacuationStatement({ t, settingWithUnit }: Format, check: EvacuationCheck): string {
  const { outcome, criteria } = check;
  if (outcome.verdict === "inconclusive") return t(`checks.doubts.${outcome.doubt}`);
  const statement = t(`checks.evacuation.${outcome.verdict}`, {
    limit: settingWithUnit("vacuum", criteria.limitMicrons),
    duration: duration(outcome.figures.heldSeconds),
  });
  if (outcome.verdict === "pass" || outcome.likelyCause === null) return statement;
  return `${statement} ${t(`checks.causes.${outcome.likelyCause}`)}`;
}

export function floodingWarning({ t, settingWithUnit }: Format): string {
  const least = settingWithUnit("temperatureDifference", LEAST_SAFE_SUPERHEAT_K);
  return t("checks.charge.flooding", { least });
}

/** Without the flooding warning, which the running check shows on a banner of its own. */
export function chargeFinding(format: Format, { outcome, criteria }: ChargeCheck): string {
  const { t } = format;
  if (outcome.verdict === "inconclusive") {
    return t(`checks.doubts.${outcome.doubt}`, {
      within: format.settingWithUnit("temperatureDifference", STEADY_WITHIN_K),
      duration: duration(STEADY_SECONDS),
    });
  }
  const comparison = t(`checks.charge.comparisons.${criteria.meteringDevice}`, {
    actual: format.valueWithUnit("temperatureDifference", outcome.figures.actualK),
    target: format.valueWithUnit("temperatureDifference", outcome.figures.targetK),
  });
  if (outcome.verdict === "pass" || outcome.hint === null) return comparison;
  return `${comparison} ${t(`checks.hints.${outcome.hint}`)}`;
}

/** The verdict in a sentence or two: what was shown, and no more than that. */
export function checkStatement(format: Format, check: Check): string {
  if (check.kind === "tightness") return tightnessStatement(format, check);
  if (check.kind === "evacuation") return evacuationStatement(format, check);
  const finding = chargeFinding(format, check);
  return check.outcome.figures.floodingRisk ? `${finding} ${floodingWarning(format)}` : finding;
}
