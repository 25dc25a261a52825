import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useStore } from "zustand";

import { SPACE } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import { themedStyles } from "@/contexts/PaletteContext";
import { useServices } from "@/contexts/ServicesContext";
import { useConnect } from "@/hooks/useConnect";
import { useDisconnect } from "@/hooks/useDisconnect";
import { type Connection, isActive } from "@/services/instruments/connectionState";
import type { Sighting } from "@/services/instruments/scanner";
import { dotted, spoken } from "@/services/wording/format";
import { instrumentName } from "@/services/wording/labels";

import { CONNECTION_TONES, KIND_ICONS } from "./instrumentLook";
import { SignalAndBattery, signalOf } from "./SignalAndBattery";
import { AppText } from "../base/AppText";
import { Icon } from "../base/Icon";
import { IconDisc } from "../base/IconDisc";
import { Row } from "../base/Row";
import { StateBadge } from "../base/StateBadge";
import { surfaceStyle } from "../base/surfaceStyle";
import { Touchable } from "../base/Touchable";

/** The card connects or disconnects. Once the instrument is known, its right end leads on. */
export function InstrumentCard({
  instrument,
  connection,
}: {
  instrument: Sighting;
  connection?: Connection;
}) {
  const { id, kind, model, serial, rssi, batteryPercent } = instrument;
  const navigation = useNavigation();
  const format = useFormat();
  const { t } = format;
  const styles = useThemed();
  const connect = useConnect();
  const disconnect = useDisconnect();
  const isKnown = useStore(useServices().registry.store, (known) => id in known);

  const status = connection?.status ?? "idle";
  const name = instrumentName(format, instrument);
  const state = t(`instruments.states.${status}`);
  const problem = connection?.status === "failed" && t(`problems.${connection.problem}`);
  const battery =
    batteryPercent !== null && t("instruments.batteryAt", { percent: batteryPercent });

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={spoken(
          name,
          model,
          state,
          problem,
          t(`instruments.signals.${signalOf(rssi)}`),
          battery,
        )}
        onPress={() => (isActive(connection) ? disconnect(instrument) : connect(instrument))}
        style={styles.main}
      >
        <IconDisc icon={KIND_ICONS[kind]} tone={CONNECTION_TONES[status]} />
        <View style={styles.lines}>
          <Row spread wrap gap="tiny">
            <AppText variant="strong">{t(`kinds.${kind}`)}</AppText>
            <SignalAndBattery rssi={rssi} batteryPercent={batteryPercent} />
          </Row>
          <Row spread wrap gap="tiny">
            <AppText variant="small" ink="quietText">
              {dotted(model, serial)}
            </AppText>
            <StateBadge label={state} tone={CONNECTION_TONES[status]} />
          </Row>
          {problem && (
            <AppText variant="label" ink="danger">
              {problem}
            </AppText>
          )}
        </View>
      </Touchable>
      {isKnown && (
        <Touchable
          aria-label={t("instruments.detailsOf", { name })}
          onPress={() => navigation.navigate("Instrument", { instrumentId: id })}
          style={styles.details}
        >
          <Icon name="chevron-right" size={24} />
        </Touchable>
      )}
    </View>
  );
}

const useThemed = themedStyles((palette) => ({
  card: { ...surfaceStyle(palette), flexGrow: 1, flexDirection: "row", padding: 0 },
  main: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, padding: SPACE.medium },
  lines: { flex: 1, gap: SPACE.tiny },
  details: {
    alignItems: "center",
    justifyContent: "center",
    borderLeftWidth: 1,
    borderColor: palette.outline,
  },
}));
