import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { ChargeCriteria } from "@/domain/checks/charge";
import { orificeChargeForm, valveChargeForm } from "@/services/forms/checkForms";
import { asTyped } from "@/services/forms/fieldRules";

import type { JobChoice } from "./useJob";

/** The criteria of the two methods by which a charge can be judged, and how each starts its check. */
export function useChargeForms(
  { job, equipment }: JobChoice,
  measured: { outdoor: boolean; wetBulb: boolean },
) {
  const { checks, settings } = useServices();
  const format = useFormat();
  const remembered = settings.store.getState();
  const kelvin = (value: number | null) => asTyped(format, "temperatureDifference", value);
  const start = (criteria: ChargeCriteria) => checks.start({ kind: "charge", criteria }, job);

  const valve = useForm({
    resolver: zodResolver(valveChargeForm(format, remembered)),
    // The nameplate figure follows the chosen equipment, until the user types their own.
    values: {
      nameplateSubcoolingK: kelvin(equipment?.nameplateSubcoolingK ?? null),
      subcoolingToleranceK: kelvin(remembered.subcoolingToleranceK),
    },
    resetOptions: { keepDirtyValues: true },
  });

  const orifice = useForm({
    resolver: zodResolver(orificeChargeForm(format, remembered, measured)),
    defaultValues: {
      typedOutdoorCelsius: "",
      typedWetBulbCelsius: "",
      superheatToleranceK: kelvin(remembered.superheatToleranceK),
    },
  });

  return {
    isDirty: [valve.formState.isDirty, orifice.formState.isDirty].includes(true),
    expansionValve: {
      control: valve.control,
      start: valve.handleSubmit(async ({ nameplateSubcoolingK, subcoolingToleranceK }) => {
        await settings.update({ subcoolingToleranceK });
        await start({
          meteringDevice: "expansionValve",
          nameplateSubcoolingK,
          toleranceK: subcoolingToleranceK,
        });
      }),
    },
    fixedOrifice: {
      control: orifice.control,
      start: orifice.handleSubmit(async ({ superheatToleranceK, ...air }) => {
        await settings.update({ superheatToleranceK });
        await start({ meteringDevice: "fixedOrifice", ...air, toleranceK: superheatToleranceK });
      }),
    },
  };
}
