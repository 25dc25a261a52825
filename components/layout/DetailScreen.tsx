import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BUTTON_HEIGHT, READABLE_WIDTH, SPACE } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import { themedStyles } from "@/contexts/PaletteContext";

import { Page } from "./Page";
import { AppText } from "../base/AppText";
import { DiscButton } from "../base/DiscButton";
import { Row } from "../base/Row";

interface Props {
  title: string;
  subtitle?: string;
  /** A badge or a button, at the header's right. */
  accessory?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** For content that lays itself out across a tablet. A form keeps to one readable column. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Room above the keyboard for the footer, and for the focused field's error. */
const KEYBOARD_CLEARANCE = BUTTON_HEIGHT + 3 * SPACE.huge;

export function DetailScreen({ title, subtitle, accessory, footer, isFullWidth, children }: Props) {
  const navigation = useNavigation();
  const { t } = useFormat();
  const styles = useThemed();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = SPACE.large + (footer ? 0 : bottom);

  return (
    <Page>
      <Row gap="medium" style={styles.header}>
        <DiscButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          <AppText role="heading" variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="small" ink="quietText" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {accessory}
      </Row>

      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.content, !isFullWidth && styles.readable, { paddingBottom }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>

      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }} style={styles.footer}>
          <View style={[styles.content, styles.readable, { paddingBottom: bottom + SPACE.medium }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Page>
  );
}

const useThemed = themedStyles((palette) => ({
  header: { paddingHorizontal: SPACE.large, paddingTop: SPACE.small, paddingBottom: SPACE.medium },
  titles: { flex: 1 },
  content: { gap: SPACE.medium, paddingHorizontal: SPACE.large },
  readable: { width: "100%", maxWidth: READABLE_WIDTH, alignSelf: "center" },
  footer: { paddingTop: SPACE.medium, backgroundColor: palette.page },
}));
