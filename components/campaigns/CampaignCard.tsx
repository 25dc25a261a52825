import { useNavigation } from "@react-navigation/native";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { CampaignWithJob } from "@/domain/records/campaign";
import { dotted } from "@/services/wording/format";
import { campaignHeading } from "@/services/wording/labels";

import { CampaignBadge } from "./CampaignBadge";
import { LinkCard } from "../base/LinkCard";
import { CHECK_ICONS } from "../checks/checkIcons";

export function CampaignCard({ campaign }: { campaign: CampaignWithJob }) {
  const { id, check, status, startedAt } = campaign;
  const { recorder } = useServices();
  const navigation = useNavigation();
  const format = useFormat();
  const { title, subtitle } = campaignHeading(format, campaign);
  const interruption =
    check && status === "interrupted" && format.t("campaigns.statuses.interrupted");

  function open(): void {
    if (recorder.store.getState().recording?.campaign.id === id) navigation.navigate("Recording");
    else navigation.navigate("Campaign", { campaignId: id });
  }

  return (
    <LinkCard
      icon={check ? CHECK_ICONS[check.kind] : "chart-line"}
      title={title}
      lines={[subtitle, dotted(format.dateTime(startedAt), interruption)]}
      badge={<CampaignBadge campaign={campaign} />}
      onPress={open}
    />
  );
}
