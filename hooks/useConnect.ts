import { useServices } from "@/contexts/ServicesContext";
import type { InstrumentIdentity } from "@/domain/instruments/instrument";

/** Connects at the address last heard, since a stored one may be another phone's. */
export function useConnect() {
  const { connections, scanner, notices } = useServices();

  return (instrument: InstrumentIdentity): void => {
    const heard = scanner.store.getState().nearby.find(({ id }) => id === instrument.id);
    connections.connect(heard ?? instrument).catch(notices.report);
  };
}
