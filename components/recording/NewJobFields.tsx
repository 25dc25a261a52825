import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { JobChoice } from "@/hooks/useJob";
import { useRecords } from "@/hooks/useRecords";
import { dotted } from "@/services/wording/format";

import { JobFields } from "./JobFields";
import { LinkCard } from "../base/LinkCard";
import { RefrigerantMismatch } from "../live/RefrigerantMismatch";

/** A commissioning is several recordings of one unit, so the last one's job is a tap away. */
export function NewJobFields({ choice: { job, equipment, change } }: { choice: JobChoice }) {
  const { campaigns } = useServices();
  const { t } = useFormat();
  const last = useRecords(["latestCampaigns"], () => campaigns.list({})).data?.[0];

  return (
    <>
      {last?.customer && job.customerId === null && (
        <LinkCard
          icon="history"
          title={t("job.sameAsLast")}
          lines={[dotted(last.equipment?.label, last.customer.name)]}
          onPress={() => change({ customerId: last.customerId, equipmentId: last.equipmentId })}
        />
      )}
      <JobFields job={job} onChange={change} />
      <RefrigerantMismatch source="equipment" named={equipment?.refrigerant} />
    </>
  );
}
