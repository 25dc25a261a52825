import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ActionButton } from "@/components/base/ActionButton";
import { LinkCard } from "@/components/base/LinkCard";
import { NothingHere } from "@/components/base/NothingHere";
import { SegmentBar } from "@/components/base/SegmentBar";
import { StateBadge } from "@/components/base/StateBadge";
import { UnitCard } from "@/components/directory/UnitCard";
import { SearchBox } from "@/components/forms/SearchBox";
import { ListControls } from "@/components/layout/ListControls";
import { TabList } from "@/components/layout/TabList";
import { TabScreen } from "@/components/layout/TabScreen";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useRecords } from "@/hooks/useRecords";

const SEGMENTS = ["customers", "operators", "equipment"] as const;
const ICONS = {
  customers: "domain",
  operators: "account-hard-hat-outline",
  equipment: "hvac",
} as const;
const FORMS = {
  customers: "EditCustomer",
  operators: "EditOperator",
  equipment: "EditEquipment",
} as const;

export function DirectoryScreen() {
  const { directory } = useServices();
  const navigation = useNavigation();
  const { t } = useFormat();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("customers");
  const [search, setSearch] = useState("");
  const customers = useRecords(["customers", search], () => directory.customers.list(search));
  const operators = useRecords(["operators", search], () => directory.operators.list(search));
  const equipment = useRecords(["equipment", search], () =>
    directory.equipment.list({ query: search }),
  );

  const whenEmpty = (
    <NothingHere
      icon={ICONS[segment]}
      title={t(`directory.${segment}.empty`)}
      text={t(`directory.${segment}.emptyText`)}
    />
  );
  const add = (
    <ActionButton
      icon="plus"
      label={t(`directory.${segment}.add`)}
      onPress={() => navigation.navigate(FORMS[segment], {})}
    />
  );

  return (
    <TabScreen title={t("tabs.directory")} overline={t("directory.overline")} floatingButtons={add}>
      <ListControls>
        <SegmentBar
          values={SEGMENTS}
          chosen={segment}
          onChoose={setSegment}
          labelOf={(name) => t(`directory.${name}.title`)}
        />
        <SearchBox label={t("common.search")} value={search} onChange={setSearch} />
      </ListControls>

      {segment === "customers" && (
        <TabList
          query={customers}
          search={search}
          whenEmpty={whenEmpty}
          cardOf={({ id, name, siteAddress, equipmentCount: count }) => (
            <LinkCard
              icon={ICONS.customers}
              title={name}
              lines={[siteAddress, count > 0 && t("directory.units", { count })]}
              onPress={() => navigation.navigate("Customer", { customerId: id })}
            />
          )}
        />
      )}
      {segment === "operators" && (
        <TabList
          query={operators}
          search={search}
          whenEmpty={whenEmpty}
          cardOf={({ id, name, certificationNo, isDefault }) => (
            <LinkCard
              icon={ICONS.operators}
              title={name}
              lines={[certificationNo]}
              badge={isDefault && <StateBadge tone="info" label={t("directory.default")} />}
              onPress={() => navigation.navigate("EditOperator", { operatorId: id })}
            />
          )}
        />
      )}
      {segment === "equipment" && (
        <TabList
          query={equipment}
          search={search}
          whenEmpty={whenEmpty}
          cardOf={(unit) => <UnitCard unit={unit} owner={unit.customerName} />}
        />
      )}
    </TabScreen>
  );
}
