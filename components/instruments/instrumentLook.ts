import type { Tone } from "@/constants/palettes";
import type { InstrumentKind } from "@/domain/instruments/instrument";
import type { Connection } from "@/services/instruments/connectionState";

import type { IconName } from "../base/Icon";

export const KIND_ICONS: Record<InstrumentKind, IconName> = {
  manifold: "gauge-full",
  vacuum: "gauge-empty",
  pressure: "gauge",
  temperature: "thermometer",
  psychrometry: "water-thermometer-outline",
  other: "access-point",
};

export const CONNECTION_TONES: Record<Connection["status"] | "idle", Tone> = {
  idle: "info",
  connecting: "info",
  connected: "good",
  reconnecting: "caution",
  failed: "danger",
};
