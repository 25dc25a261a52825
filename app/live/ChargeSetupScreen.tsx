import { useState } from "react";

import { Banner } from "@/components/base/Banner";
import { RowGroup } from "@/components/base/RowGroup";
import { CheckSetup } from "@/components/checks/CheckSetup";
import { ProbeRow } from "@/components/checks/ProbeRow";
import { ChoiceList } from "@/components/forms/ChoiceList";
import { Field } from "@/components/forms/Field";
import { QuantityEntry } from "@/components/forms/QuantityEntry";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { Problem } from "@/domain/problem";
import { METERING_DEVICES } from "@/domain/records/directory";
import { useChargeForms } from "@/hooks/useChargeForms";
import { useJob } from "@/hooks/useJob";
import { useVisibleStore } from "@/hooks/useVisibleStore";
import { CHARGE_SOURCES } from "@/services/checks/chargeGuide";
import { shownValue } from "@/services/live/shownValue";

const SYSTEMS = [...METERING_DEVICES, "heating"] as const;

export function ChargeSetupScreen() {
  const { live, recorder } = useServices();
  const { t } = useFormat();
  const choice = useJob();
  const series = useVisibleStore(live.store, (state) => state.series);
  const { outdoor, wetBulb } = useVisibleStore(live.store, (state) => {
    const reading = state.series.filter(({ key }) => shownValue(state, key) !== null);
    return {
      outdoor: reading.find(CHARGE_SOURCES.outdoorCelsius),
      wetBulb: reading.find(CHARGE_SOURCES.wetBulbCelsius),
    };
  });
  const forms = useChargeForms(choice, { outdoor: Boolean(outdoor), wetBulb: Boolean(wetBulb) });
  const { expansionValve: valve, fixedOrifice: orifice } = forms;

  const [chosenSystem, setChosenSystem] = useState<(typeof SYSTEMS)[number] | null>(null);
  const system = chosenSystem ?? choice.equipment?.meteringDevice ?? null;
  const isByWeight = system === "inverter" || system === "heating";

  async function start(): Promise<void> {
    if (system === null) throw new Problem("systemMissing");
    if (isByWeight)
      await recorder.start({ job: choice.job, intervalSeconds: 1, durationSeconds: null });
    else await forms[system].start();
  }

  return (
    <CheckSetup kind="charge" choice={choice} isDirty={forms.isDirty} onStart={start}>
      <Field label={t("checks.charge.system")}>
        <ChoiceList
          choices={SYSTEMS.map((value) => ({ value, label: t(`meteringDevices.${value}`) }))}
          chosen={system}
          onChoose={setChosenSystem}
        />
      </Field>

      {isByWeight && (
        <Banner
          tone="info"
          icon="scale"
          title={t("checks.charge.byWeightTitle")}
          detail={t("checks.charge.byWeightText")}
        />
      )}
      {system === "expansionValve" && (
        <>
          <QuantityEntry
            control={valve.control}
            name="nameplateSubcoolingK"
            quantity="temperatureDifference"
            label={t("directory.nameplateSubcooling")}
          />
          <QuantityEntry
            control={valve.control}
            name="subcoolingToleranceK"
            quantity="temperatureDifference"
            label={t("checks.tolerance")}
          />
        </>
      )}
      {system === "fixedOrifice" && (
        <>
          {!outdoor && (
            <QuantityEntry
              control={orifice.control}
              name="typedOutdoorCelsius"
              quantity="temperature"
              label={t("positions.outdoorAir")}
              hint={t("checks.charge.typeIt")}
            />
          )}
          {!wetBulb && (
            <QuantityEntry
              control={orifice.control}
              name="typedWetBulbCelsius"
              quantity="temperature"
              label={t("checks.returnWetBulb")}
              hint={t("checks.charge.typeIt")}
            />
          )}
          <QuantityEntry
            control={orifice.control}
            name="superheatToleranceK"
            quantity="temperatureDifference"
            label={t("checks.tolerance")}
          />
        </>
      )}

      <RowGroup title={t("checks.probes")}>
        <ProbeRow
          title={t("calculations.superheat")}
          detail={t("checks.places.superheat")}
          series={series.find(CHARGE_SOURCES.superheatK)}
        />
        <ProbeRow
          title={t("calculations.subcooling")}
          detail={t("checks.places.subcooling")}
          series={series.find(CHARGE_SOURCES.subcoolingK)}
        />
        {system === "fixedOrifice" && outdoor && (
          <ProbeRow
            title={t("positions.outdoorAir")}
            detail={t("checks.places.outdoor")}
            series={outdoor}
          />
        )}
        {system === "fixedOrifice" && wetBulb && (
          <ProbeRow
            title={t("checks.returnWetBulb")}
            detail={t("checks.places.returnAir")}
            series={wetBulb}
          />
        )}
      </RowGroup>
    </CheckSetup>
  );
}
