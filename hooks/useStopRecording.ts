import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";

import { type Confirmation, useConfirm } from "./useConfirm";
import { useTask } from "./useTask";

/** Asks first if stopping would cost samples that are still unsaved, or whatever `question` says. */
export function useStopRecording(question?: Confirmation | false) {
  const { recorder } = useServices();
  const { t } = useFormat();
  const confirm = useConfirm();

  return useTask(async () => {
    const unsaved = {
      title: t("recording.notSaving"),
      message: t("recording.stopUnsaved"),
      action: t("recording.stop"),
    };
    const asked = recorder.store.getState().recording?.saveProblem ? unsaved : question;
    if (!asked || (await confirm(asked))) await recorder.stop();
  });
}
