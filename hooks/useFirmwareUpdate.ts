import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { orderOfVersions } from "@/domain/firmware/version";
import type { Instrument } from "@/domain/instruments/instrument";
import { problemCodeOf } from "@/domain/problem";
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
    try {
      const task = { signal: newSignal(), onProgress: setProgress };
      setUpdated((await firmware.update(id, available, task)) === "updated");
    } catch (error) {
      // The package on offer may have just been discarded.
      if (problemCodeOf(error) === "downloadCorrupt") void offer.refetch();
      throw error;
    }
  }, "inline");

  return {
    availableVersion: available?.version ?? null,
    isNewer: available !== null && orderOfVersions(available.version, runningVersion) > 0,
    isAsking: offer.isFetching,
    feedProblem: offer.isFetching ? null : (offer.data?.feedProblem ?? null),
    askAgain: () => void offer.refetch(),
    update,
    progress: update.isBusy ? progress : null,
    isUpdated,
  };
}
