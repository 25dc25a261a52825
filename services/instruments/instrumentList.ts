import { type Connection, type ConnectionState, isOnLive } from "./connectionState";
import type { Sighting } from "./scanner";

/** The two groups of the Instruments screen. One that failed stays listed, even if no longer heard. */
export function instrumentList({ connections, vitals }: ConnectionState, nearby: Sighting[]) {
  const asSighting = ({ instrument, status }: Connection): Sighting => ({
    ...instrument,
    batteryPercent: vitals[instrument.id]?.batteryPercent ?? null,
    rssi: status === "connected" ? (vitals[instrument.id]?.rssi ?? null) : null,
  });

  const linked = Object.values(connections).map(asSighting);
  const unheard = linked.filter(({ id }) => !nearby.some((heard) => heard.id === id));
  return {
    connected: linked.filter(({ id }) => isOnLive(connections[id])),
    others: [...nearby, ...unheard].filter(({ id }) => !isOnLive(connections[id])),
  };
}
