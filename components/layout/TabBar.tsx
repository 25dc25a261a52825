import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Platform, View } from "react-native";

import { RADIUS, READABLE_WIDTH, SPACE, TAB_BAR_HEIGHT } from "@/constants/design";
import { themedStyles, usePalette } from "@/contexts/PaletteContext";
import { useTabBarEdges } from "@/hooks/useLayout";

import { AppText } from "../base/AppText";
import { Touchable } from "../base/Touchable";

/** VoiceOver announces nothing for the "tab" role. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const styles = useThemed();
  const palette = usePalette();
  const { bottom } = useTabBarEdges();

  return (
    <View style={[styles.place, { bottom }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const ink = focused ? "onAccent" : "quietText";
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={focused}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, focused && styles.focused]}
            >
              {tabBarIcon?.({ focused, color: palette[ink], size: 21 })}
              <AppText
                variant="badge"
                ink={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useThemed = themedStyles((palette) => ({
  place: {
    position: "absolute",
    left: SPACE.small,
    right: SPACE.small,
    alignItems: "center",
    pointerEvents: "box-none",
    // Without elevation, Android draws the screens over the bar.
    elevation: 1,
  },
  bar: {
    width: "100%",
    maxWidth: READABLE_WIDTH,
    height: TAB_BAR_HEIGHT,
    flexDirection: "row",
    padding: 5,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.floating,
    boxShadow: `0 12px 24px ${palette.shadow}`,
  },
  // Each tab is as wide as its word needs, which lets five fit a small phone in every language.
  tab: {
    minWidth: 52,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 26,
  },
  focused: { backgroundColor: palette.accent },
  label: { fontSize: 11, letterSpacing: -0.2 },
}));
