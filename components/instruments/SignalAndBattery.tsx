import { useFormat } from "@/contexts/FormatContext";
import { LOW_BATTERY_PERCENT } from "@/domain/instruments/instrument";

import { AppText } from "../base/AppText";
import { Icon, type IconName } from "../base/Icon";
import { Row } from "../base/Row";

const SIGNAL_ICONS = {
  none: "signal-cellular-outline",
  weak: "signal-cellular-1",
  fair: "signal-cellular-2",
  strong: "signal-cellular-3",
} as const;

export function signalOf(rssi: number | null): keyof typeof SIGNAL_ICONS {
  if (rssi === null) return "none";
  if (rssi < -80) return "weak";
  return rssi < -67 ? "fair" : "strong";
}

function batteryIcon(percent: number): IconName {
  if (percent <= LOW_BATTERY_PERCENT) return "battery-alert-variant-outline";
  return percent < 65 ? "battery-50" : "battery-80";
}

export function SignalAndBattery({
  rssi,
  batteryPercent,
}: {
  rssi: number | null;
  batteryPercent: number | null;
}) {
  const { t } = useFormat();
  const ink =
    batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT ? "danger" : "quietText";
  return (
    <Row gap="tiny">
      <Icon name={SIGNAL_ICONS[signalOf(rssi)]} size={15} ink="quietText" />
      {batteryPercent !== null && (
        <>
          <Icon name={batteryIcon(batteryPercent)} size={15} ink={ink} />
          <AppText variant="small" ink={ink}>
            {t("common.percent", { percent: batteryPercent })}
          </AppText>
        </>
      )}
    </Row>
  );
}
