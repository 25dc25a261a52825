import { ActionButton } from "@/components/base/ActionButton";
import { DeleteButton } from "@/components/base/DeleteButton";
import { FactList } from "@/components/base/FactList";
import { FigureTable } from "@/components/base/FigureTable";
import { Prose } from "@/components/base/Prose";
import { CampaignActions } from "@/components/campaigns/CampaignActions";
import { CampaignBadge } from "@/components/campaigns/CampaignBadge";
import { CampaignResults } from "@/components/campaigns/CampaignResults";
import { CertificatesOf } from "@/components/certificates/CertificatesOf";
import { DetailScreen } from "@/components/layout/DetailScreen";
import { PendingScreen } from "@/components/layout/PendingScreen";
import { TwoColumns } from "@/components/layout/TwoColumns";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useCampaign } from "@/hooks/useCampaign";
import {
  factsOf,
  instrumentFacts,
  periodFacts,
  statisticsTable,
} from "@/services/documents/campaignFacts";
import { dotted } from "@/services/wording/format";
import { campaignHeading } from "@/services/wording/labels";

import type { ScreenProps } from "../navigation/routes";

export function CampaignScreen({ route, navigation }: ScreenProps<"Campaign">) {
  const { campaignId } = route.params;
  const { campaigns } = useServices();
  const format = useFormat();
  const { t } = format;
  const query = useCampaign(campaignId);
  const campaign = query.data;
  if (!campaign) return <PendingScreen title={t("campaigns.untitled")} query={query} />;

  const { title, subtitle } = campaignHeading(format, campaign);
  const when = format.dateTime(campaign.startedAt);
  const job = factsOf([
    [t("job.customer"), campaign.customer?.name ?? t("common.none")],
    [t("job.equipment"), campaign.equipment?.label ?? t("common.none")],
    [t("job.operator"), campaign.operator?.name ?? t("common.none")],
  ]);
  const recording = factsOf([
    [t("refrigerant.title"), campaign.refrigerant],
    ...periodFacts(format, campaign),
    [t("recording.samples"), String(campaign.sampleCount)],
    [t("alarms.title"), String(campaign.alarmCount)],
  ]);

  return (
    <DetailScreen
      isFullWidth
      title={title}
      subtitle={dotted(subtitle, when)}
      accessory={!campaign.check && <CampaignBadge campaign={campaign} />}
      footer={<CampaignActions campaignId={campaignId} />}
    >
      <TwoColumns first={<CampaignResults campaign={campaign} />}>
        <FigureTable title={t("statistics.title")} table={statisticsTable(format, campaign)} />
        <FactList title={t("job.title")} facts={job} />
        <Prose title={t("campaigns.notes")} text={campaign.notes} />
        <Prose title={t("campaigns.remarks")} text={campaign.remarks} />
        <ActionButton
          look="outlined"
          icon="pencil-outline"
          label={t("campaigns.edit")}
          onPress={() => navigation.navigate("EditCampaign", { campaignId })}
        />
        <CertificatesOf campaignId={campaignId} />
        <FactList title={t("documents.campaign")} facts={recording} />
        <FactList title={t("campaigns.instruments")} facts={instrumentFacts(format, campaign)} />
        <DeleteButton
          name={dotted(title, when)}
          message={t("campaigns.deleteMessage")}
          ways={[{ remove: () => campaigns.remove(campaignId) }]}
        />
      </TwoColumns>
    </DetailScreen>
  );
}
