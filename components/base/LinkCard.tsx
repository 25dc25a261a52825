import type { ReactNode } from "react";
import { View } from "react-native";

import { SPACE } from "@/constants/design";
import { themedStyles } from "@/contexts/PaletteContext";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Row } from "./Row";
import { surfaceStyle } from "./surfaceStyle";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  title: string;
  /** Empty ones are left out. */
  lines: (string | null | undefined | false)[];
  badge?: ReactNode;
  onPress: () => void;
}

export function LinkCard({ icon, title, lines, badge, onPress }: Props) {
  const styles = useThemed();
  const detail = lines.filter(Boolean).join("\n");
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <IconDisc icon={icon} />
      <View style={styles.words}>
        <Row spread wrap gap="tiny">
          <AppText variant="strong">{title}</AppText>
          {badge}
        </Row>
        {detail ? (
          <AppText variant="small" ink="quietText">
            {detail}
          </AppText>
        ) : null}
      </View>
      {!badge && <Icon name="chevron-right" ink="quietText" />}
    </Touchable>
  );
}

const useThemed = themedStyles((palette) => ({
  card: { ...surfaceStyle(palette), flexDirection: "row", alignItems: "center", gap: SPACE.medium },
  words: { flex: 1, gap: 2 },
}));
