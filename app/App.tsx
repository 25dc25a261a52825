import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { BricolageGrotesque_700Bold } from "@expo-google-fonts/bricolage-grotesque/700Bold";
import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { FONTS } from "@/constants/design";
import type { Launcher } from "@/services/launcher";

import { LaunchFailureScreen } from "./LaunchFailureScreen";
import { Preferences } from "./Preferences";
import { RunningApp } from "./RunningApp";

const FONT_FILES = {
  [FONTS.display]: BricolageGrotesque_700Bold,
  [FONTS.regular]: Geist_400Regular,
  [FONTS.semibold]: Geist_600SemiBold,
  ...MaterialCommunityIcons.font,
};

export function App({ launcher }: { launcher: Launcher }) {
  const launch = useStore(launcher.store);
  // If the fonts fail to load, the app carries on in the system's.
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const hasLaunched = launch.stage === "ready" || launch.stage === "failed";
  const canShow = hasLaunched && (hasFonts || fontError !== null);

  useEffect(() => void launcher.start(), [launcher]);
  useEffect(() => {
    if (canShow) hideSplashScreen();
  }, [canShow]);

  if (!canShow) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Preferences settings={launcher.settings}>
            {launch.stage === "ready" ? (
              <RunningApp services={launch.services} />
            ) : (
              <LaunchFailureScreen problem={launch.problem} onRetry={() => void launcher.start()} />
            )}
          </Preferences>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
