import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { ParameterSetting } from "@/domain/instruments/parameter";
import { parameterField, parametersForm, typedParameters } from "@/services/forms/instrumentForms";
import { parameterName, parameterValue } from "@/services/wording/parameters";

import { InstrumentForm } from "./InstrumentForm";
import { ParameterField } from "./ParameterField";

export function ParametersForm({
  instrumentId,
  initial,
}: {
  instrumentId: string;
  initial: ParameterSetting[];
}) {
  const { parameters } = useServices();
  const format = useFormat();
  const [current, setCurrent] = useState(initial);
  const form = useForm({
    resolver: zodResolver(parametersForm(format, current)),
    defaultValues: typedParameters(format, initial),
  });

  async function save(values: Record<string, number>) {
    const changes = current.flatMap(({ parameter, value: before }) => {
      const value = values[parameterField(parameter)] ?? before;
      return value === before ? [] : [{ parameter, value }];
    });
    const { settings, kept } = await parameters.write(instrumentId, changes);
    setCurrent(settings);
    return {
      readBack: typedParameters(format, settings),
      kept: kept.map(
        (one) => `${parameterName(format, one.parameter)}: ${parameterValue(format, one)}`,
      ),
    };
  }

  return (
    <InstrumentForm
      title={format.t("parameters.title")}
      instrumentId={instrumentId}
      form={form}
      onSave={save}
      confirmation={format.t("parameters.saved")}
    >
      {current.map(({ parameter }) => (
        <ParameterField key={parameter.id} parameter={parameter} control={form.control} />
      ))}
    </InstrumentForm>
  );
}
