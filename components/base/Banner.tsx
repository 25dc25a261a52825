import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/design";
import type { Tone } from "@/constants/palettes";
import { useFormat } from "@/contexts/FormatContext";
import { usePalette } from "@/contexts/PaletteContext";

import { ChoiceTag } from "./ChoiceTag";
import { DiscButton } from "./DiscButton";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Row } from "./Row";
import { Titled } from "./Titled";

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  action?: Action | false | null;
  onDismiss?: () => void;
}

export function Banner({ tone, icon, title, detail, action, onDismiss }: Props) {
  const { t } = useFormat();
  const tint = usePalette().tints[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint, borderColor: tint }]}
    >
      <Row gap="medium" style={styles.message}>
        <IconDisc icon={icon} tone={tone} />
        <Titled title={title} detail={detail} />
        {onDismiss && (
          <DiscButton isBare icon="close" label={t("common.dismiss")} onPress={onDismiss} />
        )}
      </Row>
      {action && <ChoiceTag {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: SPACE.small,
    padding: SPACE.medium,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  message: { flexGrow: 1, flexBasis: 230 },
});
