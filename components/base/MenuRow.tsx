import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/design";

import { Icon, type IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Titled } from "./Titled";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  onPress: () => void;
}

export function MenuRow({ icon, title, detail, onPress }: Props) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconDisc icon={icon} />
      <Titled title={title} detail={detail} />
      <Icon name="chevron-right" ink="quietText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.medium, paddingVertical: 10 },
});
