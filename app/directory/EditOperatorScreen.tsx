import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";

import { DeleteButton } from "@/components/base/DeleteButton";
import { OnOffRow } from "@/components/base/OnOffRow";
import { RowGroup } from "@/components/base/RowGroup";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextEntry } from "@/components/forms/TextEntry";
import { PendingScreen } from "@/components/layout/PendingScreen";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { Operator } from "@/domain/records/directory";
import { useDraft } from "@/hooks/useRecords";
import { operatorForm } from "@/services/forms/directoryForms";

import type { ScreenProps } from "../navigation/routes";

export function EditOperatorScreen({ route }: ScreenProps<"EditOperator">) {
  const { operatorId } = route.params;
  const { operators } = useServices().directory;
  const title = useFormat().t(operatorId ? "directory.operators.edit" : "directory.operators.add");
  const query = useDraft(() => (operatorId ? operators.find(operatorId) : operators.blank()));
  if (!query.data) return <PendingScreen title={title} query={query} />;
  return <Form title={title} operator={query.data} isNew={!operatorId} />;
}

function Form({ title, operator, isNew }: { title: string; operator: Operator; isNew: boolean }) {
  const { operators } = useServices().directory;
  const format = useFormat();
  const { t } = format;
  const form = useForm({ resolver: zodResolver(operatorForm(format)), defaultValues: operator });

  function remove(): Promise<void> {
    // Nobody needs asking about unsaved changes to a record that is gone.
    form.reset();
    return operators.remove(operator.id);
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={(values) => operators.save({ ...operator, ...values })}
    >
      <TextEntry
        control={form.control}
        name="name"
        label={t("directory.name")}
        autoCapitalize="words"
      />
      <TextEntry
        control={form.control}
        name="certificationNo"
        label={t("directory.certificationNo")}
        hint={t("directory.certificationHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <RowGroup>
        <Controller
          control={form.control}
          name="isDefault"
          render={({ field }) => (
            <OnOffRow
              title={t("settings.defaultOperator")}
              detail={t("directory.defaultHint")}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      {!isNew && (
        <DeleteButton
          name={operator.name}
          message={t("directory.historyStays")}
          ways={[{ remove }]}
        />
      )}
    </FormScreen>
  );
}
