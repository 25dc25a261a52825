import { View } from "react-native";

import { RADIUS, SPACE } from "@/constants/design";
import { themedStyles } from "@/contexts/PaletteContext";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress: () => void;
  /** Leave it out for a tag that simply acts. */
  isChosen?: boolean;
}

export function ChoiceTag({ label, onPress, isChosen }: Props) {
  const styles = useThemed();
  const role = isChosen === undefined ? "button" : "checkbox";
  return (
    <Touchable role={role} aria-checked={isChosen} onPress={onPress} style={styles.target}>
      <View style={[styles.tag, isChosen && styles.chosen]}>
        {isChosen && <Icon name="check" size={15} ink="page" />}
        <AppText variant="label" ink={isChosen ? "page" : "text"}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useThemed = themedStyles((palette) => ({
  target: { justifyContent: "center", maxWidth: "100%" },
  tag: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.tiny,
    paddingHorizontal: SPACE.medium,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.fieldOutline,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.text, borderColor: palette.text },
}));
