import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";

import app from "@/app.json";
import { MenuRow } from "@/components/base/MenuRow";
import { RowGroup } from "@/components/base/RowGroup";
import { TabScreen } from "@/components/layout/TabScreen";
import { TabScroll } from "@/components/layout/TabScroll";
import { TwoColumns } from "@/components/layout/TwoColumns";
import { ChoiceSetting } from "@/components/settings/ChoiceSetting";
import { CompanySettings } from "@/components/settings/CompanySettings";
import { MeasurementSettings } from "@/components/settings/MeasurementSettings";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { LANGUAGE_NAMES, LANGUAGES } from "@/locales/languages";
import { APPEARANCES } from "@/services/settings/settings";
import { lastBackupText } from "@/services/wording/labels";

export function SettingsScreen() {
  const { store, update } = useServices().settings;
  const { language, appearance, lastBackupAt } = useStore(store);
  const navigation = useNavigation();
  const format = useFormat();
  const { t } = format;

  return (
    <TabScreen title={t("tabs.settings")} overline={app.expo.name}>
      <TabScroll>
        <TwoColumns
          first={
            <>
              <CompanySettings />
              <MeasurementSettings />
            </>
          }
        >
          <RowGroup title={t("settings.app")}>
            <ChoiceSetting
              icon="translate"
              title={t("settings.language")}
              choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
              chosen={language}
              onChoose={(language) => update({ language })}
            />
            <ChoiceSetting
              icon="theme-light-dark"
              title={t("settings.appearance")}
              choices={APPEARANCES.map((value) => ({
                value,
                label: t(`settings.appearances.${value}`),
              }))}
              chosen={appearance}
              onChoose={(appearance) => update({ appearance })}
            />
            <MenuRow
              icon="backup-restore"
              title={t("backup.title")}
              detail={lastBackupText(format, lastBackupAt)}
              onPress={() => navigation.navigate("Backup")}
            />
            <MenuRow
              icon="information-outline"
              title={t("about.title")}
              detail={t("about.version", { version: app.expo.version })}
              onPress={() => navigation.navigate("About")}
            />
          </RowGroup>
        </TwoColumns>
      </TabScroll>
    </TabScreen>
  );
}
