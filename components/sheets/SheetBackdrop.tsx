import { BottomSheetBackdrop, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet";

import { usePalette } from "@/contexts/PaletteContext";

export function SheetBackdrop({ style, ...rest }: BottomSheetBackdropProps) {
  const backgroundColor = usePalette().scrim;
  return (
    <BottomSheetBackdrop
      {...rest}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor }]}
    />
  );
}
