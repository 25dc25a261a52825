import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { GroupHeading } from "@/components/base/GroupHeading";
import { RowGroup } from "@/components/base/RowGroup";
import { CheckSetup } from "@/components/checks/CheckSetup";
import { ProbePicker } from "@/components/checks/ProbePicker";
import { ProbeRow } from "@/components/checks/ProbeRow";
import { FieldPair } from "@/components/forms/FieldPair";
import { NumberEntry } from "@/components/forms/NumberEntry";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { Problem } from "@/domain/problem";
import { useJob } from "@/hooks/useJob";
import { useProbeChoice } from "@/hooks/useProbeChoice";
import { tightnessForm } from "@/services/forms/checkForms";

export function TightnessSetupScreen() {
  const { checks, settings, conditions } = useServices();
  const format = useFormat();
  const { t } = format;
  const choice = useJob();
  const pressure = useProbeChoice("pressure", ["highSide", "lowSide"]);
  const temperature = useProbeChoice("temperature", ["liquidLine", "suctionLine", "outdoorAir"]);
  const remembered = settings.store.getState();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(tightnessForm(format)),
    defaultValues: {
      tightnessHoldMinutes: format.shortNumber(remembered.tightnessHoldMinutes),
      tightnessTolerancePercent: format.shortNumber(remembered.tightnessTolerancePercent),
    },
  });

  const start = handleSubmit(async (typed) => {
    if (!pressure.chosen || !temperature.chosen) throw new Problem("probesMissing");
    await settings.update(typed);
    const criteria = {
      holdSeconds: typed.tightnessHoldMinutes * 60,
      tolerancePercent: typed.tightnessTolerancePercent,
      atmosphereBar: conditions.store.getState().atmosphereBar,
    };
    const probes = {
      pressureChannelId: pressure.chosen.id,
      temperatureChannelId: temperature.chosen.id,
    };
    await checks.start({ kind: "tightness", criteria, ...probes }, choice.job);
  });

  return (
    <CheckSetup kind="tightness" choice={choice} isDirty={formState.isDirty} onStart={start}>
      <RowGroup title={t("checks.probes")}>
        <ProbeRow
          title={t("quantities.pressure")}
          detail={t("checks.places.testPressure")}
          series={pressure.chosen?.series}
        />
        <ProbeRow
          title={t("quantities.temperature")}
          detail={t("checks.places.pipe")}
          series={temperature.chosen?.series}
        />
      </RowGroup>
      <ProbePicker label={t("quantities.pressure")} probe={pressure} />
      <ProbePicker label={t("quantities.temperature")} probe={temperature} />
      <GroupHeading>{t("checks.criteria")}</GroupHeading>
      <FieldPair>
        <NumberEntry
          control={control}
          name="tightnessHoldMinutes"
          label={t("checks.holdTime")}
          unit="min"
        />
        <NumberEntry
          control={control}
          name="tightnessTolerancePercent"
          label={t("checks.tolerance")}
          hint={t("checks.tightness.toleranceHint")}
          unit="%"
        />
      </FieldPair>
    </CheckSetup>
  );
}
