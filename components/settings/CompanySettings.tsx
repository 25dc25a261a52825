import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useRecords } from "@/hooks/useRecords";

import { ChoiceSetting } from "./ChoiceSetting";
import { MenuRow } from "../base/MenuRow";
import { RowGroup } from "../base/RowGroup";

export function CompanySettings() {
  const { settings, directory } = useServices();
  const navigation = useNavigation();
  const { t } = useFormat();
  const companyName = useStore(settings.store, (state) => state.companyName);
  const operators = useRecords(["operators", ""], () => directory.operators.list()).data ?? [];
  const operatorRow = {
    icon: "account-hard-hat-outline",
    title: t("settings.defaultOperator"),
  } as const;

  return (
    <RowGroup title={t("settings.company")}>
      <MenuRow
        icon="domain"
        title={t("settings.letterhead")}
        detail={companyName || t("settings.notSet")}
        onPress={() => navigation.navigate("Company")}
      />
      {operators.length === 0 ? (
        <MenuRow
          {...operatorRow}
          detail={t("directory.operators.add")}
          onPress={() => navigation.navigate("EditOperator", {})}
        />
      ) : (
        <ChoiceSetting
          {...operatorRow}
          choices={[
            ...operators.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t("common.none") },
          ]}
          chosen={operators.find(({ isDefault }) => isDefault)?.id ?? null}
          onChoose={directory.operators.setDefault}
        />
      )}
    </RowGroup>
  );
}
