import type { Services } from "@/services/services";
import { useEffect, useReducer, useState } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { InstrumentControls } from "./InstrumentControls";
import { WorldControls } from "./WorldControls";
import type { Simulator } from "../simulator/simulator";

const REDRAW_MS = 200;

/** Sets values and causes faults. It pushes the app down, and so covers none of it. */
export function Panel({ simulator, services }: { simulator: Simulator; services?: Services }) {
  const { top } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  // The simulator is plain mutable state, which the app changes too.
  useEffect(() => {
    if (!isOpen) return;
    const timer = setInterval(redraw, REDRAW_MS);
    return () => clearInterval(timer);
  }, [isOpen]);

  return (
    <View testID="simulator" style={[styles.panel, { paddingTop: top }]}>
      <Pressable role="button" aria-label="Simulator" onPress={() => setOpen(!isOpen)}>
        <Text style={styles.title}>Simulator {isOpen ? "▴" : "▾"}</Text>
      </Pressable>
      {isOpen && services && (
        <ScrollView style={styles.controls} keyboardShouldPersistTaps="handled">
          <WorldControls simulator={simulator} services={services} />
          <InstrumentControls instruments={simulator.instruments} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: "#292524" },
  title: { lineHeight: 28, fontSize: 12, fontWeight: "700", textAlign: "center", color: "#FDE68A" },
  controls: { height: 250, paddingHorizontal: 8 },
});
