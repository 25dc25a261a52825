import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { LOW_BATTERY_PERCENT } from "@/domain/instruments/instrument";
import { useConnect } from "@/hooks/useConnect";
import { useTask } from "@/hooks/useTask";
import { useVisibleStore } from "@/hooks/useVisibleStore";
import { refrigerantSettings } from "@/services/live/conditions";
import { instrumentName } from "@/services/wording/labels";

import { RefrigerantMismatch } from "./RefrigerantMismatch";
import { Banner } from "../base/Banner";

/** Whatever could make the numbers below wrong, or make them stop. */
export function LiveWarnings() {
  const { connections, live, placement } = useServices();
  const format = useFormat();
  const { t } = format;
  const links = useVisibleStore(connections.store, (state) => state);
  const lookSwapped = useVisibleStore(live.store, (state) => state.clampsLookSwapped);
  const connect = useConnect();
  const swap = useTask(placement.swapClamps);

  const all = Object.values(links.connections);
  const lost = all.filter((link) => link.status === "failed" && link.problem === "connectionLost");
  const lowBatteries = all.flatMap(({ instrument, status }) => {
    const percent = links.vitals[instrument.id]?.batteryPercent ?? null;
    const isLow = status === "connected" && percent !== null && percent <= LOW_BATTERY_PERCENT;
    return isLow
      ? [`${instrumentName(format, instrument)}: ${t("common.percent", { percent })}`]
      : [];
  });

  return (
    <>
      {lost.map(({ instrument }) => (
        <Banner
          key={instrument.id}
          tone="danger"
          icon="bluetooth-off"
          title={t("problems.connectionLost")}
          detail={instrumentName(format, instrument)}
          action={{ label: t("live.reconnect"), onPress: () => connect(instrument) }}
          onDismiss={() => connections.disconnect(instrument.id)}
        />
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
