import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { ChannelQuantity } from "@/domain/measurement/quantity";

import { useVisibleStore } from "./useVisibleStore";

/** The reading of whichever of these channels measures that quantity: as a number, and in words. */
export function useReading(channelIds: string[], quantity: ChannelQuantity) {
  const format = useFormat();
  const { stored, state } = useVisibleStore(useServices().live.store, ({ channels, tiles }) => {
    const channel = channels.find(
      (one) => one.quantity === quantity && channelIds.includes(one.id),
    );
    const tile = channel && tiles[channel.id];
    return {
      stored: tile?.value ?? null,
      state: tile?.state ?? "expired",
    };
  });

  const figure = {
    label: format.t(`quantities.${quantity}`),
    value: format.value(quantity, stored),
    unit: format.symbol(quantity),
    note: state === "fresh" ? undefined : format.t(`readings.${state}`),
  };
  return { stored, figure };
}
