import { View } from "react-native";

import { RADIUS, SPACE } from "@/constants/design";
import { themedStyles } from "@/contexts/PaletteContext";

import { Titled } from "./Titled";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which a gloved hand can hit. */
export function OnOffRow({ title, detail, isOn, onChange }: Props) {
  const styles = useThemed();
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <Titled title={title} detail={detail} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.knob, isOn && styles.knobOn]} />
      </View>
    </Touchable>
  );
}

const useThemed = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.medium,
    paddingVertical: SPACE.small,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.fieldOutline,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.accent, borderColor: palette.accent },
  knob: { width: 20, height: 20, borderRadius: RADIUS.pill, backgroundColor: palette.fieldOutline },
  knobOn: { backgroundColor: palette.onAccent },
}));
