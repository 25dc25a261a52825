import { ActionButton } from "@/components/base/ActionButton";
import { DeleteButton } from "@/components/base/DeleteButton";
import { DiscButton } from "@/components/base/DiscButton";
import { FactList } from "@/components/base/FactList";
import { GroupHeading } from "@/components/base/GroupHeading";
import { UnitCard } from "@/components/directory/UnitCard";
import { DetailScreen } from "@/components/layout/DetailScreen";
import { PendingScreen } from "@/components/layout/PendingScreen";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useRecords } from "@/hooks/useRecords";
import { factsOf } from "@/services/documents/campaignFacts";

import type { ScreenProps } from "../navigation/routes";

export function CustomerScreen({ route, navigation }: ScreenProps<"Customer">) {
  const { customerId } = route.params;
  const { customers, equipment } = useServices().directory;
  const { t, date } = useFormat();
  const query = useRecords(["customerOverview", customerId], async () => ({
    customer: await customers.find(customerId),
    units: await equipment.list({ customerId }),
    campaignCount: (await customers.campaignIds(customerId)).length,
  }));
  if (!query.data) return <PendingScreen title={t("job.customer")} query={query} />;

  const { customer, units, campaignCount } = query.data;
  const facts = factsOf([
    [t("directory.siteAddress"), customer.siteAddress],
    [t("directory.contact"), customer.contact],
    [t("directory.createdAt"), date(customer.createdAt)],
  ]);

  const consequences = [
    units.length > 0 && t("directory.deletesUnits", { count: units.length }),
    t("directory.certificatesStay"),
    campaignCount > 0 && t("directory.keepCampaignsQuestion", { count: campaignCount }),
  ];
  const keeping = { remove: () => customers.remove(customerId, "keep") };
  const eitherWay = [
    { ...keeping, label: t("directory.keepCampaigns") },
    { label: t("directory.deleteCampaigns"), remove: () => customers.remove(customerId, "delete") },
  ];

  return (
    <DetailScreen
      title={customer.name}
      subtitle={t("job.customer")}
      accessory={
        <DiscButton
          icon="pencil-outline"
          label={t("common.edit")}
          onPress={() => navigation.navigate("EditCustomer", { customerId })}
        />
      }
      footer={
        <ActionButton
          icon="plus"
          label={t("directory.equipment.add")}
          onPress={() => navigation.navigate("EditEquipment", { customerId })}
        />
      }
    >
      <FactList facts={facts} />
      {units.length > 0 && <GroupHeading>{t("directory.equipment.title")}</GroupHeading>}
      {units.map((unit) => (
        <UnitCard key={unit.id} unit={unit} />
      ))}
      <DeleteButton
        name={customer.name}
        message={consequences.filter(Boolean).join(" ")}
        ways={campaignCount > 0 ? eitherWay : [keeping]}
      />
    </DetailScreen>
  );
}
