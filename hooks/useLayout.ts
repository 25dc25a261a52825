import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BUTTON_HEIGHT, SPACE, TAB_BAR_HEIGHT, TABLET_WIDTH } from "@/constants/design";

export function useIsWide(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}

/** How far the floating tab bar's lower and upper edges are from the foot of the screen. */
export function useTabBarEdges() {
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACE.medium) + SPACE.tiny;
  return { bottom, top: bottom + TAB_BAR_HEIGHT };
}

/** The padding that lets a tab's content scroll clear of the tab bar and the buttons above it. */
export function useTabClearance(): number {
  return useTabBarEdges().top + BUTTON_HEIGHT + SPACE.huge;
}
