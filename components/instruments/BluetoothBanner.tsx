import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { BluetoothAvailability } from "@/ports/bleTransport";

import { Banner } from "../base/Banner";

const REMEDIES = {
  off: "enableBluetooth",
  permissionDenied: "openForApp",
  locationOff: "openLocation",
} as const;

/** Why no scan is running, and the way to change that. */
export function BluetoothBanner({ availability }: { availability: BluetoothAvailability }) {
  const { ports, notices } = useServices();
  const { t } = useFormat();
  if (availability === "ready" || availability === "waiting") return null;

  const action = availability !== "unsupported" && {
    label: t(`bluetooth.${availability}.action`),
    onPress: () => void ports.systemSettings[REMEDIES[availability]]().catch(notices.report),
  };
  return (
    <Banner
      tone="danger"
      icon="bluetooth-off"
      title={t(`bluetooth.${availability}.title`)}
      detail={t(`bluetooth.${availability}.text`)}
      action={action}
    />
  );
}
