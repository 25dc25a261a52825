import type { Channel, InstrumentIdentity } from "@/domain/instruments/instrument";
import type { Parameter } from "@/domain/instruments/parameter";
import { settleRivalPositions } from "@/domain/instruments/positions";

import type { Vitals } from "./handshake";
import type { KnownInstruments } from "./registry";
import type { SessionStatus } from "./session";

export type Connection = SessionStatus & { instrument: InstrumentIdentity };

/** Each record is by instrument id. */
export interface ConnectionState {
  connections: Record<string, Connection>;
  vitals: Record<string, Vitals>;
  parameters: Record<string, Parameter[]>;
}

/** Whether it takes one of the eight places. */
export function isActive(connection: Connection | undefined): boolean {
  return connection !== undefined && connection.status !== "failed";
}

/** Whether its channels have tiles on Live. */
export function isOnLive(connection: Connection | undefined): boolean {
  return connection?.status === "connected" || connection?.status === "reconnecting";
}

export function channelsOnLive(state: ConnectionState, known: KnownInstruments): Channel[] {
  const onLive = Object.values(state.connections).filter(isOnLive);
  return settleRivalPositions(
    onLive.flatMap(({ instrument }) => known[instrument.id]?.channels ?? []),
  );
}
