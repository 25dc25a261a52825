import { RADIUS } from "@/constants/design";
import { themedStyles } from "@/contexts/PaletteContext";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Without its disc, for use inside a card or a field. */
  isBare?: boolean;
}

export function DiscButton({ icon, label, onPress, isBare }: Props) {
  const styles = useThemed();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, !isBare && styles.disc]}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useThemed = themedStyles((palette) => ({
  button: { alignItems: "center", justifyContent: "center" },
  disc: {
    backgroundColor: palette.floating,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
}));
