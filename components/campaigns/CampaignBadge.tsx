import { useFormat } from "@/contexts/FormatContext";
import type { Campaign } from "@/domain/records/campaign";

import { VerdictBadge } from "./VerdictBadge";
import { StateBadge } from "../base/StateBadge";

const STATUS_TONES = { recording: "info", completed: "good", interrupted: "caution" } as const;

/** A finished check's verdict, or else the campaign's status. */
export function CampaignBadge({ campaign: { status, check } }: { campaign: Campaign }) {
  const { t } = useFormat();
  if (check && status !== "recording") return <VerdictBadge verdict={check.outcome.verdict} />;
  return <StateBadge tone={STATUS_TONES[status]} label={t(`campaigns.statuses.${status}`)} />;
}
