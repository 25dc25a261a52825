import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { LOW_BATTERY_PERCENT } from "@/domain/instruments/instrument";
import { useTask } from "@/hooks/useTask";
import { useVisibleStore } from "@/hooks/useVisibleStore";
import { refrigerantSettings } from "@/services/live/conditions";
import { instrumentName } from "@/services/wording/labels";

import { ConnectionWarning } from "./ConnectionWarning";
import { RefrigerantMismatch } from "./RefrigerantMismatch";
import { Banner } from "../base/Banner";

/** Whatever could make the numbers below wrong, or make them stop. */
export function LiveWarnings() {
  const { connections, live, placement } = useServices();
  const format = useFormat();
  const { t } = format;
  const links = useVisibleStore(connections.store, (state) => state);
  const lookSwapped = useVisibleStore(live.store, (state) => state.clampsLookSwapped);
  const swap = useTask(placement.swapClamps);

  const all = Object.values(links.connections);
  const lowBatteries = all.flatMap(({ instrument, status }) => {
    const percent = links.vitals[instrument.id]?.batteryPercent ?? null;
    const isLow = status === "connected" && percent !== null && percent <= LOW_BATTERY_PERCENT;
    return isLow
      ? [`${instrumentName(format, instrument)}: ${t("common.percent", { percent })}`]
      : [];
  });

  return (
    <>
      {all.map((connection) => (
        <ConnectionWarning key={connection.instrument.id} connection={connection} />
      ))}
      {lookSwapped && (
        <Banner
          tone="caution"
          icon="swap-vertical"
          title={t("live.swappedTitle")}
          detail={t("live.swappedText")}
          action={{ label: t("live.swap"), onPress: swap.run }}
        />
      )}
      {[...new Set(refrigerantSettings(links))].map((named) => (
        <RefrigerantMismatch key={named} source="manifold" named={named} />
      ))}
      {lowBatteries.length > 0 && (
        <Banner
          tone="caution"
          icon="battery-alert-variant-outline"
          title={t("live.lowBattery")}
          detail={lowBatteries.join("\n")}
        />
      )}
    </>
  );
}
