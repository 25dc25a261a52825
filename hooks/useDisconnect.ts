import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { InstrumentIdentity } from "@/domain/instruments/instrument";
import { instrumentName } from "@/services/wording/labels";

import { useConfirm } from "./useConfirm";
import { useTask } from "./useTask";

/** During a recording it asks first, so that a stray tap leaves no gap. */
export function useDisconnect() {
  const { connections, recorder } = useServices();
  const format = useFormat();
  const confirm = useConfirm();

  return useTask(async (instrument: InstrumentIdentity) => {
    const question = {
      title: format.t("instruments.disconnectTitle", { name: instrumentName(format, instrument) }),
      message: format.t("instruments.disconnectMessage"),
      action: format.t("instruments.disconnect"),
    };
    if (!recorder.isBusy() || (await confirm(question))) connections.disconnect(instrument.id);
  }).run;
}
