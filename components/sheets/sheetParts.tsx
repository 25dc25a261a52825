import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { View } from "react-native";

import { RADIUS } from "@/constants/design";
import { themedStyles } from "@/contexts/PaletteContext";

/* The library's own parts would introduce themselves to a screen reader, always in English. */

export function SheetBackdrop({ style, ...rest }: BottomSheetBackdropProps) {
  const styles = useThemed();
  return (
    <BottomSheetBackdrop
      {...rest}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useThemed();
  return <View style={[style, styles.background]} />;
}

export function SheetGrip() {
  const styles = useThemed();
  return <View style={styles.grip} />;
}

const useThemed = themedStyles((palette) => ({
  backdrop: { backgroundColor: palette.scrim },
  background: { borderRadius: RADIUS.sheet, backgroundColor: palette.floating },
  grip: {
    width: 40,
    height: 5,
    margin: 10,
    alignSelf: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: palette.grip,
  },
}));
