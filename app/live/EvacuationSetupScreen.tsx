import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { GroupHeading } from "@/components/base/GroupHeading";
import { RowGroup } from "@/components/base/RowGroup";
import { CheckSetup } from "@/components/checks/CheckSetup";
import { ProbePicker } from "@/components/checks/ProbePicker";
import { ProbeRow } from "@/components/checks/ProbeRow";
import { FieldPair } from "@/components/forms/FieldPair";
import { NumberEntry } from "@/components/forms/NumberEntry";
import { QuantityEntry } from "@/components/forms/QuantityEntry";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { Problem } from "@/domain/problem";
import { useJob } from "@/hooks/useJob";
import { useProbeChoice } from "@/hooks/useProbeChoice";
import { evacuationForm } from "@/services/forms/checkForms";

export function EvacuationSetupScreen() {
  const { checks, settings } = useServices();
  const format = useFormat();
  const { t } = format;
  const choice = useJob();
  const vacuum = useProbeChoice("vacuum");
  const remembered = settings.store.getState();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(evacuationForm(format, remembered)),
    defaultValues: {
      evacuationHoldMinutes: format.shortNumber(remembered.evacuationHoldMinutes),
      evacuationLimitMicrons: format.setting("vacuum", remembered.evacuationLimitMicrons),
    },
  });

  const start = handleSubmit(async (typed) => {
    if (!vacuum.chosen) throw new Problem("probesMissing");
    await settings.update(typed);
    const criteria = {
      holdSeconds: typed.evacuationHoldMinutes * 60,
      limitMicrons: typed.evacuationLimitMicrons,
    };
    await checks.start(
      { kind: "evacuation", criteria, vacuumChannelId: vacuum.chosen.id },
      choice.job,
    );
  });

  return (
    <CheckSetup kind="evacuation" choice={choice} isDirty={formState.isDirty} onStart={start}>
      <RowGroup title={t("checks.probes")}>
        <ProbeRow
          title={t("kinds.vacuum")}
          detail={t("checks.places.vacuum")}
          series={vacuum.chosen?.series}
        />
      </RowGroup>
      <ProbePicker label={t("kinds.vacuum")} probe={vacuum} />
      <GroupHeading>{t("checks.criteria")}</GroupHeading>
      <FieldPair>
        <NumberEntry
          control={control}
          name="evacuationHoldMinutes"
          label={t("checks.holdTime")}
          unit="min"
        />
        <QuantityEntry
          control={control}
          name="evacuationLimitMicrons"
          quantity="vacuum"
          label={t("checks.limit")}
        />
      </FieldPair>
    </CheckSetup>
  );
}
