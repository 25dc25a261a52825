import { useQuery } from "@tanstack/react-query";
import { memo } from "react";

import { SECOND_MS } from "@/constants/time";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { periodOf } from "@/domain/records/campaign";
import { campaignGraph } from "@/services/campaigns/campaignGraph";

import { Pending } from "../base/Pending";
import { Graph } from "../graph/Graph";

const RELOAD_MS = 2 * SECOND_MS;

/** The whole check so far, read from its campaign: a hold is often longer than Live's ten minutes. */
export const CheckGraph = memo(function CheckGraph({ campaignId }: { campaignId: string }) {
  const { campaigns } = useServices();
  const format = useFormat();
  const query = useQuery({
    queryKey: ["checkGraph", campaignId],
    refetchInterval: RELOAD_MS,
    async queryFn() {
      const campaign = await campaigns.open(campaignId);
      const range = periodOf(campaign);
      const traces = await campaigns.traces(campaign, range);
      return campaignGraph(format, campaign, {
        traces,
        range,
        keys: campaign.check?.seriesKeys ?? [],
      });
    },
  });
  if (!query.data) return <Pending query={query} />;
  return query.data.lines.length > 0 && <Graph data={query.data} />;
});
