import { useNavigation } from "@react-navigation/native";

import { useFormat } from "@/contexts/FormatContext";
import { useConnect } from "@/hooks/useConnect";
import { useInstrument } from "@/hooks/useInstrument";

import { Banner } from "../base/Banner";

/** What stands in the way of changing an instrument: no link or, where it matters, its lock. */
export function InstrumentNotice({
  instrumentId,
  mindsLock,
}: {
  instrumentId: string;
  mindsLock?: boolean;
}) {
  const { instrument, connection } = useInstrument(instrumentId);
  const navigation = useNavigation();
  const { t } = useFormat();
  const connect = useConnect();

  if (connection?.status === "connected") {
    if (!mindsLock || !instrument.locked) return null;
    const unlock = {
      label: t("lock.unlock"),
      onPress: () => navigation.navigate("Lock", { instrumentId }),
    };
    return (
      <Banner
        tone="caution"
        icon="lock-outline"
        title={t("problems.instrumentLocked")}
        action={unlock}
      />
    );
  }

  if (connection && connection.status !== "failed") {
    return (
      <Banner
        tone="caution"
        icon="bluetooth-connect"
        title={t(`instruments.states.${connection.status}`)}
      />
    );
  }

  return (
    <Banner
      tone="caution"
      icon="bluetooth-off"
      title={t(`problems.${connection?.problem ?? "notConnected"}`)}
      action={{ label: t("instruments.states.idle"), onPress: () => connect(instrument) }}
    />
  );
}
