import { type ReactNode, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { Keyboard } from "react-native";

import { useFormat } from "@/contexts/FormatContext";
import { useInstrument } from "@/hooks/useInstrument";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useTask } from "@/hooks/useTask";
import { instrumentName } from "@/services/wording/labels";

import { InstrumentNotice } from "./InstrumentNotice";
import { ActionButton } from "../base/ActionButton";
import { Banner } from "../base/Banner";
import { ProblemBanner } from "../base/ProblemBanner";
import { DetailScreen } from "../layout/DetailScreen";

interface Props<Typed extends FieldValues, Checked> {
  title: string;
  instrumentId: string;
  form: UseFormReturn<Typed, unknown, Checked>;
  /** Resolves with the form's new values, and a line for each that the instrument did not take. */
  onSave: (values: Checked) => Promise<{ readBack: Typed; kept: string[] }>;
  confirmation: string;
  children: ReactNode;
}

/** A form that writes to an instrument, then stays to show what the instrument has. */
export function InstrumentForm<Typed extends FieldValues, Checked>(props: Props<Typed, Checked>) {
  const { title, instrumentId, form, onSave, confirmation, children } = props;
  const format = useFormat();
  const { instrument } = useInstrument(instrumentId);
  const { isDirty } = useFormState({ control: form.control });
  const [kept, setKept] = useState<string[] | null>(null);
  useLeaveGuard(isDirty);

  const submit = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    setKept(null);
    const outcome = await onSave(values);
    form.reset(outcome.readBack);
    setKept(outcome.kept);
  });
  const save = useTask(submit, "inline");

  const footer = (
    <>
      <ProblemBanner problem={save.problem} />
      {!isDirty && kept?.length === 0 && <Banner tone="good" icon="check" title={confirmation} />}
      {!isDirty && kept && kept.length > 0 && (
        <Banner
          tone="caution"
          icon="alert-outline"
          title={format.t("instruments.kept")}
          detail={kept.join("\n")}
        />
      )}
      <ActionButton
        icon="check"
        label={format.t("common.save")}
        isBusy={save.isBusy}
        onPress={save.run}
      />
    </>
  );

  return (
    <DetailScreen title={title} subtitle={instrumentName(format, instrument)} footer={footer}>
      <InstrumentNotice instrumentId={instrumentId} mindsLock />
      {children}
    </DetailScreen>
  );
}
