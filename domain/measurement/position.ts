import type { ChannelQuantity } from "./quantity";

/** Where on the system a sensor sits, in the order that lists show them. */
export const POSITIONS = [
  "lowSide",
  "highSide",
  "suctionLine",
  "liquidLine",
  "outdoorAir",
  "returnAir",
  "supplyAir",
] as const;
export type Position = (typeof POSITIONS)[number];

export const POSITIONS_BY_QUANTITY: Record<ChannelQuantity, readonly Position[]> = {
  pressure: ["lowSide", "highSide"],
  temperature: ["suctionLine", "liquidLine", "outdoorAir", "returnAir", "supplyAir"],
  humidity: ["outdoorAir", "returnAir", "supplyAir"],
  vacuum: [],
};
