import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { compareVersions } from "@/domain/firmware/version";
import type { Instrument } from "@/domain/instruments/instrument";
import type { UpdateProgress } from "@/services/firmware/firmware";

import { useCancellation } from "./useCancellation";
import { useTask } from "./useTask";

/** Asks the feed as the screen opens: the app's only use of the network. Leaving cancels an update. */
export function useFirmwareUpdate({ id, model, firmware: runningVersion }: Instrument) {
  const { firmware } = useServices();
  const { newSignal } = useCancellation();
  const [progress, setProgress] = useState<UpdateProgress>({ step: "checking" });
  const [isUpdated, setUpdated] = useState(false);
  const offer = useQuery({
    queryKey: ["firmware", model],
    queryFn: () => firmware.findOffer(model),
  });

  const available = offer.data?.available ?? null;
  const update = useTask(async () => {
    if (!available) return;
    const outcome = await firmware.update(id, available, {
      signal: newSignal(),
      onProgress: setProgress,
    });
    setUpdated(outcome === "updated");
  }, "inline");

  return {
    availableVersion: available?.version ?? null,
    isNewer: available !== null && compareVersions(available.version, runningVersion) > 0,
    isAsking: offer.isFetching,
    feedProblem: offer.isFetching ? null : (offer.data?.feedProblem ?? null),
    askAgain: () => void offer.refetch(),
    update,
    progress: update.isBusy ? progress : null,
    isUpdated,
  };
}
