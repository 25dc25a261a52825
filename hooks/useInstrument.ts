import { useStore } from "zustand";

import { useServices } from "@/contexts/ServicesContext";
import { Problem } from "@/domain/problem";

/** An instrument that has been connected before, and how it stands now. */
export function useInstrument(id: string) {
  const { registry, connections } = useServices();
  const instrument = useStore(registry.store, (known) => known[id]);
  const connection = useStore(connections.store, (state) => state.connections[id]);
  const batteryPercent = useStore(
    connections.store,
    (state) => state.vitals[id]?.batteryPercent ?? null,
  );
  if (!instrument) throw new Problem("recordMissing");

  const isConnected = connection?.status === "connected";
  return {
    instrument,
    connection,
    isConnected,
    batteryPercent: isConnected ? batteryPercent : null,
  };
}
