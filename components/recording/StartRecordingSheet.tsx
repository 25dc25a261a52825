import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useStore } from "zustand";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useJob } from "@/hooks/useJob";
import { useSheet } from "@/hooks/useSheet";
import { useTask } from "@/hooks/useTask";
import { recordingForm } from "@/services/forms/campaignForms";

import { NewJobFields } from "./NewJobFields";
import { ActionButton } from "../base/ActionButton";
import { Banner } from "../base/Banner";
import { FieldPair } from "../forms/FieldPair";
import { NumberEntry } from "../forms/NumberEntry";
import { FloatingSheet } from "../sheets/FloatingSheet";

export function StartRecordingSheet({ onClosed }: { onClosed: () => void }) {
  const { recorder, settings, live, notices } = useServices();
  const navigation = useNavigation();
  const format = useFormat();
  const { t } = format;
  const sheet = useSheet(onClosed);
  const choice = useJob();
  const lacksRefrigerant = useStore(live.store, ({ outcomes }) =>
    Object.values(outcomes).includes("refrigerant"),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(recordingForm(format)),
    defaultValues: {
      intervalSeconds: String(settings.store.getState().intervalSeconds),
      durationMinutes: "",
    },
  });

  const start = useTask(
    handleSubmit(async ({ intervalSeconds, durationMinutes }) => {
      const durationSeconds = durationMinutes === null ? null : durationMinutes * 60;
      await recorder.start({ job: choice.job, intervalSeconds, durationSeconds });
      settings.update({ intervalSeconds }).catch(notices.report);
      sheet.close(() => navigation.navigate("Recording"));
    }),
  );

  const footer = (
    <ActionButton
      icon="record-circle-outline"
      label={t("common.start")}
      isBusy={start.isBusy}
      onPress={start.run}
    />
  );
  return (
    <FloatingSheet sheet={sheet} title={t("recording.newTitle")} height={580} footer={footer}>
      {lacksRefrigerant && (
        <Banner tone="caution" icon="alert-outline" title={t("recording.noRefrigerant")} />
      )}
      <NewJobFields choice={choice} />
      <FieldPair>
        <NumberEntry
          control={control}
          name="intervalSeconds"
          label={t("recording.interval")}
          unit="s"
        />
        <NumberEntry
          control={control}
          name="durationMinutes"
          label={t("recording.duration")}
          hint={t("common.optional")}
          unit="min"
        />
      </FieldPair>
    </FloatingSheet>
  );
}
