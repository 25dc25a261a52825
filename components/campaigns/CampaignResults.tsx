import { useEffect, useState } from "react";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { OpenCampaign } from "@/domain/records/campaign";
import { useSeriesChoice } from "@/hooks/useSeriesChoice";
import { checkSummary } from "@/services/documents/checkSummary";

import { CampaignGraph } from "./CampaignGraph";
import { Banner } from "../base/Banner";
import { FactList } from "../base/FactList";
import { CheckResult } from "../checks/CheckResult";
import { SeriesTags } from "../graph/SeriesTags";

/** How the campaign has just ended, if it has. Opening it counts as having seen that. */
function useEndReason(campaignId: string) {
  const { recorder } = useServices();
  const [{ ending }] = useState(recorder.store.getState);
  const reason = ending?.campaignId === campaignId ? ending.reason : null;

  useEffect(() => {
    if (reason) recorder.dismissEnding();
  }, [reason, recorder]);
  return reason;
}

export function CampaignResults({ campaign }: { campaign: OpenCampaign }) {
  const { id, series, check, startedAt } = campaign;
  const format = useFormat();
  const { keys, toggle } = useSeriesChoice(series, check?.seriesKeys);
  const reason = useEndReason(id);
  const summary = check && checkSummary(format, check, startedAt);

  return (
    <>
      {reason && reason !== "stopped" && reason !== "finished" && (
        <Banner
          tone="caution"
          icon="alert-outline"
          title={format.t(`recording.endings.${reason}`)}
        />
      )}
      {summary && <CheckResult summary={summary} />}
      <SeriesTags series={series} keys={keys} toggle={toggle} />
      <CampaignGraph campaign={campaign} keys={keys} />
      {summary && <FactList title={summary.title} facts={summary.facts} />}
    </>
  );
}
