import { useNavigation } from "@react-navigation/native";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { Job, OpenCampaign } from "@/domain/records/campaign";
import { useTask } from "@/hooks/useTask";
import { refrigerantFacts } from "@/services/certificates/certificateContent";
import { factsOf } from "@/services/documents/campaignFacts";

import { FactList } from "../base/FactList";
import { GroupHeading } from "../base/GroupHeading";
import { MenuRow } from "../base/MenuRow";
import { RowGroup } from "../base/RowGroup";
import { JobFields } from "../recording/JobFields";

/** What the certificate takes from the campaign, with a way to fill each gap before it is frozen. */
export function CertificateSubject({ campaign }: { campaign: OpenCampaign }) {
  const { equipment, operator } = campaign;
  const { campaigns } = useServices();
  const navigation = useNavigation();
  const format = useFormat();
  const { t } = format;
  const change = useTask((changes: Partial<Job>) =>
    campaigns.setJob(campaign.id, { ...campaign, ...changes }),
  );

  return (
    <>
      <GroupHeading>{t("job.title")}</GroupHeading>
      <JobFields job={campaign} onChange={change.run} />
      <FactList
        facts={factsOf([
          ...refrigerantFacts(format, campaign),
          [t("directory.certificationNo"), operator?.certificationNo],
        ])}
      />
      <RowGroup>
        {equipment?.chargeKg === null && (
          <MenuRow
            icon="plus"
            title={t("certificates.addCharge")}
            onPress={() => navigation.navigate("EditEquipment", { equipmentId: equipment.id })}
          />
        )}
        {operator?.certificationNo === "" && (
          <MenuRow
            icon="plus"
            title={t("certificates.addCertification")}
            onPress={() => navigation.navigate("EditOperator", { operatorId: operator.id })}
          />
        )}
      </RowGroup>
    </>
  );
}
