import { useEffect } from "react";
import { useStore } from "zustand";

import { RunningCheck } from "@/components/checks/RunningCheck";
import { PlainRecording } from "@/components/recording/PlainRecording";
import { useServices } from "@/contexts/ServicesContext";
import { useRecords } from "@/hooks/useRecords";
import { dotted } from "@/services/wording/format";

import type { ScreenProps } from "../navigation/routes";

/** Only a view of the recorder: leaving it stops nothing. However the recording ends, its campaign opens. */
export function RecordingScreen({ navigation }: ScreenProps<"Recording">) {
  const { recorder, checks, campaigns } = useServices();
  const { recording, ending } = useStore(recorder.store);
  const { check, hold } = useStore(checks.store);
  const id = recording?.campaign.id;
  const job = useRecords(["recordingJob", id], async () => (id ? campaigns.open(id) : null)).data;

  useEffect(() => {
    if (ending) navigation.replace("Campaign", { campaignId: ending.campaignId });
  }, [ending, navigation]);

  if (!recording) return null;
  const subtitle = dotted(job?.equipment?.label ?? job?.customer?.name, job?.refrigerant);
  if (check)
    return <RunningCheck recording={recording} check={check} hold={hold} subtitle={subtitle} />;
  return <PlainRecording recording={recording} subtitle={subtitle} />;
}
