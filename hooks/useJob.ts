import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { type Job, NO_JOB } from "@/domain/records/campaign";

import { useRecords } from "./useRecords";

/** The job of a recording that is about to start, with the default operator chosen already. */
export function useJob() {
  const { directory } = useServices();
  const [chosen, setChosen] = useState<Partial<Job>>({});
  const defaultOperator = useRecords(["defaultOperator"], directory.operators.findDefault).data;
  const job: Job = { ...NO_JOB, operatorId: defaultOperator?.id ?? null, ...chosen };

  const { data: equipment = null } = useRecords(["jobEquipment", job.equipmentId], async () =>
    job.equipmentId ? directory.equipment.find(job.equipmentId) : null,
  );

  const change = (changes: Partial<Job>) => setChosen((before) => ({ ...before, ...changes }));
  return { job, equipment, change };
}

export type JobChoice = ReturnType<typeof useJob>;
