import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import { useFormat } from "@/contexts/FormatContext";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useTask } from "@/hooks/useTask";

import { ActionButton } from "../base/ActionButton";
import { DetailScreen } from "../layout/DetailScreen";

interface Props<Typed extends FieldValues, Checked> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Typed, unknown, Checked>;
  onSave: (values: Checked) => Promise<void>;
  children: ReactNode;
}

/** A form that saves and goes back. Leaving it with changes asks first; a failed save stays put. */
export function FormScreen<Typed extends FieldValues, Checked>(props: Props<Typed, Checked>) {
  const { title, subtitle, form, onSave, children } = props;
  const navigation = useNavigation();
  const { t } = useFormat();
  const allowLeaving = useLeaveGuard(useFormState({ control: form.control }).isDirty);

  const save = useTask(
    form.handleSubmit(async (values) => {
      await onSave(values);
      allowLeaving();
      navigation.goBack();
    }),
  );

  const footer = (
    <ActionButton icon="check" label={t("common.save")} isBusy={save.isBusy} onPress={save.run} />
  );
  return (
    <DetailScreen title={title} subtitle={subtitle} footer={footer}>
      {children}
    </DetailScreen>
  );
}
