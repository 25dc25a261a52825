import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { Appearance, useColorScheme } from "react-native";
import { useStore } from "zustand";

import { DARK, LIGHT } from "@/constants/palettes";
import { FormatContext } from "@/contexts/FormatContext";
import { PaletteContext } from "@/contexts/PaletteContext";
import type { SettingsService } from "@/services/settings/settingsService";

/** Hands the chosen language, units and appearance to every screen. */
export function Preferences({
  settings,
  children,
}: {
  settings: SettingsService;
  children: ReactNode;
}) {
  const format = useStore(settings.formatStore);
  const appearance = useStore(settings.store, (state) => state.appearance);
  const systemAppearance = useColorScheme();
  const palette =
    (appearance === "system" ? systemAppearance : appearance) === "dark" ? DARK : LIGHT;

  // Alerts, the keyboard and the share sheet are drawn by the system.
  useEffect(() => {
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  // The window behind the app shows while the phone turns.
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  return (
    <FormatContext value={format}>
      <PaletteContext value={palette}>
        <StatusBar style={palette.isDark ? "light" : "dark"} />
        {children}
      </PaletteContext>
    </FormatContext>
  );
}
