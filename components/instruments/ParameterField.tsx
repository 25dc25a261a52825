import { type Control, useController } from "react-hook-form";

import { useFormat } from "@/contexts/FormatContext";
import type { Parameter } from "@/domain/instruments/parameter";
import { parameterField } from "@/services/forms/instrumentForms";
import { parameterName } from "@/services/wording/parameters";

import { OnOffRow } from "../base/OnOffRow";
import { RowGroup } from "../base/RowGroup";
import { NumberEntry } from "../forms/NumberEntry";
import { Picker } from "../forms/Picker";

interface Props {
  parameter: Parameter;
  control: Control<Record<string, string>, unknown, Record<string, number>>;
}

export function ParameterField({ parameter, control }: Props) {
  const label = parameterName(useFormat(), parameter);
  const name = parameterField(parameter);
  const { value, onChange } = useController({ control, name }).field;

  switch (parameter.type) {
    case "number":
      return (
        <NumberEntry
          control={control}
          name={name}
          label={label}
          unit={parameter.unit}
          isSigned={parameter.min < 0}
        />
      );
    case "choice": {
      const choices = parameter.choices.map((choice, index) => ({
        value: String(index),
        label: choice,
      }));
      return <Picker label={label} choices={choices} chosen={value} onChoose={onChange} />;
    }
    case "switch":
      return (
        <RowGroup>
          <OnOffRow
            title={label}
            isOn={value !== "0"}
            onChange={(isOn) => onChange(isOn ? "1" : "0")}
          />
        </RowGroup>
      );
  }
}
