import { App } from "@/app/App";
import type { Launcher } from "@/services/launcher";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { DialogHost } from "./browser/DialogHost";
import { Panel } from "./panel/Panel";
import type { Simulator } from "./simulator/simulator";

/** The app, untouched, below the simulator's panel. */
export function DevApp({ launcher, simulator }: { launcher: Launcher; simulator: Simulator }) {
  const services = useStore(launcher.store, (launch) =>
    launch.stage === "ready" ? launch.services : undefined,
  );
  useEffect(() => services && simulator.followChecks(services), [services, simulator]);

  return (
    <SafeAreaProvider>
      <Panel simulator={simulator} services={services} />
      <View testID="app" style={styles.app}>
        <App launcher={launcher} />
        <DialogHost />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
