import { RADIUS, SPACE } from "@/constants/design";
import { themedStyles } from "@/contexts/PaletteContext";

import { Icon } from "../base/Icon";
import { Titled } from "../base/Titled";
import { Touchable } from "../base/Touchable";

interface Props {
  label: string;
  detail?: string;
  isChosen: boolean;
  onPress: () => void;
}

export function ChoiceRow({ label, detail, isChosen, onPress }: Props) {
  const styles = useThemed();
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={onPress} style={styles.row}>
      <Titled title={label} detail={detail} />
      <Icon
        name={isChosen ? "check-circle" : "circle-outline"}
        ink={isChosen ? "info" : "quietText"}
        size={22}
      />
    </Touchable>
  );
}

const useThemed = themedStyles((palette) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.small,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.control,
  },
}));
