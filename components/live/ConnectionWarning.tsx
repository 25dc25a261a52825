import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useConnect } from "@/hooks/useConnect";
import { type Connection, isOnLive } from "@/services/instruments/connectionState";
import { instrumentName } from "@/services/wording/labels";

import { Banner } from "../base/Banner";

/** Accounts for an instrument that the user wants but that has no tiles. */
export function ConnectionWarning({ connection }: { connection: Connection }) {
  const { connections } = useServices();
  const format = useFormat();
  const { t } = format;
  const connect = useConnect();
  if (isOnLive(connection)) return null;

  const { instrument } = connection;
  const name = instrumentName(format, instrument);
  if (connection.status !== "failed") {
    return (
      <Banner
        tone="info"
        icon="bluetooth-connect"
        title={t("instruments.states.connecting")}
        detail={name}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon="bluetooth-off"
      title={t(`problems.${connection.problem}`)}
      detail={name}
      action={{ label: t("live.reconnect"), onPress: () => connect(instrument) }}
      onDismiss={() => connections.disconnect(instrument.id)}
    />
  );
}
