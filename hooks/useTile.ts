import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { LiveChannel } from "@/domain/live/calculations";
import { spoken } from "@/services/wording/format";
import { seriesName } from "@/services/wording/labels";

import { useVisibleStore } from "./useVisibleStore";

/** One channel's reading in words. It re-renders only when those words change. */
export function useTile({ id, instrumentId, quantity, series }: LiveChannel) {
  const { live, connections } = useServices();
  const format = useFormat();
  const { t } = format;

  const isReconnecting = useVisibleStore(
    connections.store,
    (links) => links.connections[instrumentId]?.status === "reconnecting",
  );
  const { state, digits, trend, alarm } = useVisibleStore(live.store, ({ tiles }) => ({
    state: tiles[id]?.state ?? "expired",
    digits: format.value(quantity, tiles[id]?.value ?? null),
    trend: tiles[id]?.trend ?? null,
    alarm: tiles[id]?.alarm ?? null,
  }));

  const name = seriesName(format, series);
  const value = state === "fault" ? t("readings.err") : digits;
  const unit = state === "fresh" ? format.symbol(quantity) : undefined;
  const trouble = isReconnecting
    ? t("instruments.states.reconnecting")
    : state !== "fresh" && t(`readings.${state}`);
  const alarmWord = alarm && t(`alarms.sides.${alarm}`);
  const label = spoken(
    name,
    unit ? `${value} ${unit}` : value,
    trouble,
    alarm && t(`alarms.spoken.${alarm}`),
    trend && t(`trends.${trend}`),
  );

  return { name, value, unit, trouble, trend, alarmWord, label, isExpired: state === "expired" };
}
