import { useNavigation } from "@react-navigation/native";

import { useFormat } from "@/contexts/FormatContext";
import { CHECK_KINDS } from "@/domain/checks/check";

import { CHECK_ICONS } from "./checkIcons";
import { MenuSheet } from "../sheets/MenuSheet";

const SETUP_SCREENS = {
  tightness: "TightnessSetup",
  evacuation: "EvacuationSetup",
  charge: "ChargeSetup",
} as const;

export function ChecksSheet({ onClosed }: { onClosed: () => void }) {
  const navigation = useNavigation();
  const { t } = useFormat();
  const entries = CHECK_KINDS.map((kind) => ({
    icon: CHECK_ICONS[kind],
    title: t(`checks.kinds.${kind}`),
    detail: t(`checks.${kind}.purpose`),
    onPress: () => navigation.navigate(SETUP_SCREENS[kind]),
  }));
  return <MenuSheet title={t("checks.title")} entries={entries} onClosed={onClosed} />;
}
