import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect } from "react";
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { READABLE_WIDTH, SPACE } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import { InSheetContext } from "@/contexts/InSheetContext";
import type { Sheet } from "@/hooks/useSheet";

import { SheetBackdrop, SheetBackground, SheetGrip } from "./sheetParts";
import { AppText } from "../base/AppText";
import { DiscButton } from "../base/DiscButton";
import { Row } from "../base/Row";

interface Props {
  sheet: Sheet;
  title: string;
  /** As far as the screen allows. What does not fit scrolls. */
  height: number;
  footer?: ReactNode;
  /** False where a finger draws, and so must move neither the content nor the sheet. */
  scrolls?: boolean;
  /** They are drawn above the navigator, and so cannot use its hooks. */
  children: ReactNode;
}

const TALLEST_SHARE = 0.92;

/** It opens when mounted: a sheet that is reused can get stuck shut, so each opening has its own. */
export function FloatingSheet({ sheet, title, height, footer, scrolls = true, children }: Props) {
  const { modal, close, onDismiss } = sheet;
  const { t } = useFormat();
  const frame = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  // Android leaves its navigation bar out of the keyboard's height, so the sheet rises too little.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const marginBottom = Platform.OS === "android" && isTyping ? bottom : 0;

  useEffect(() => {
    modal.current?.present();
    if (Platform.OS !== "android") return;
    const backKey = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => backKey.remove();
  }, [modal, close]);

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={onDismiss}
      detached
      accessible={false}
      snapPoints={[Math.min(height, TALLEST_SHARE * (frame.height - top - bottom))]}
      enableDynamicSizing={false}
      enableContentPanningGesture={scrolls}
      keyboardBlurBehavior="restore"
      topInset={top}
      bottomInset={bottom + SPACE.small}
      backdropComponent={SheetBackdrop}
      style={{ marginHorizontal: Math.max(SPACE.small, (frame.width - READABLE_WIDTH) / 2) }}
      backgroundComponent={SheetBackground}
      handleComponent={SheetGrip}
    >
      <InSheetContext value>
        <View aria-modal role="dialog" style={styles.fill}>
          <Row spread style={styles.header}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <DiscButton isBare icon="close" label={t("common.close")} onPress={close} />
          </Row>
          {scrolls ? (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={styles.content}>{children}</View>
            </BottomSheetScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          <View style={[styles.footer, { marginBottom }]}>{footer}</View>
        </View>
      </InSheetContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingLeft: SPACE.large + SPACE.tiny, paddingRight: SPACE.small },
  content: { gap: SPACE.medium, paddingHorizontal: SPACE.large, paddingTop: SPACE.tiny },
  footer: { padding: SPACE.large, paddingTop: SPACE.small },
});
