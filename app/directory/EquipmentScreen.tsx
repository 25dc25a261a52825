import { Aside } from "@/components/base/Aside";
import { DeleteButton } from "@/components/base/DeleteButton";
import { DiscButton } from "@/components/base/DiscButton";
import { FactList } from "@/components/base/FactList";
import { PagedSection } from "@/components/base/PagedSection";
import { CampaignCard } from "@/components/campaigns/CampaignCard";
import { CertificatesOf } from "@/components/certificates/CertificatesOf";
import { DetailScreen } from "@/components/layout/DetailScreen";
import { PendingScreen } from "@/components/layout/PendingScreen";
import { TwoColumns } from "@/components/layout/TwoColumns";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { usePagedRecords, useRecords } from "@/hooks/useRecords";
import { factsOf } from "@/services/documents/campaignFacts";

import type { ScreenProps } from "../navigation/routes";

export function EquipmentScreen({ route, navigation }: ScreenProps<"Equipment">) {
  const { equipmentId } = route.params;
  const { directory, campaigns } = useServices();
  const { t, settingWithUnit } = useFormat();
  const query = useRecords(["unit", equipmentId], () => directory.equipment.find(equipmentId));
  const history = usePagedRecords(["campaignsOf", equipmentId], (page) =>
    campaigns.list({ equipmentId, page }),
  );
  if (!query.data) return <PendingScreen title={t("job.equipment")} query={query} />;

  const {
    label,
    customerName,
    type,
    serial,
    refrigerant,
    chargeKg,
    meteringDevice,
    nameplateSubcoolingK,
  } = query.data;
  const facts = factsOf([
    [t("job.customer"), customerName],
    [t("directory.type"), type],
    [t("directory.serial"), serial],
    [t("refrigerant.title"), refrigerant],
    [t("directory.charge"), chargeKg !== null && settingWithUnit("mass", chargeKg)],
    [t("directory.meteringDevice"), meteringDevice && t(`meteringDevices.${meteringDevice}`)],
    [
      t("directory.nameplateSubcooling"),
      nameplateSubcoolingK !== null &&
        settingWithUnit("temperatureDifference", nameplateSubcoolingK),
    ],
  ]);

  return (
    <DetailScreen
      isFullWidth
      title={label}
      subtitle={t("job.equipment")}
      accessory={
        <DiscButton
          icon="pencil-outline"
          label={t("common.edit")}
          onPress={() => navigation.navigate("EditEquipment", { equipmentId })}
        />
      }
    >
      <TwoColumns first={<FactList facts={facts} />}>
        {history.data?.length === 0 && <Aside>{t("campaigns.empty")}</Aside>}
        <PagedSection
          title={t("campaigns.title")}
          query={history}
          cardOf={(campaign) => <CampaignCard campaign={campaign} />}
        />
        <CertificatesOf equipmentId={equipmentId} />
        <DeleteButton
          name={label}
          message={t("directory.historyStays")}
          ways={[{ remove: () => directory.equipment.remove(equipmentId) }]}
        />
      </TwoColumns>
    </DetailScreen>
  );
}
