import { ActionButton } from "@/components/base/ActionButton";
import { FactList } from "@/components/base/FactList";
import { GroupHeading } from "@/components/base/GroupHeading";
import { MenuRow } from "@/components/base/MenuRow";
import { Row } from "@/components/base/Row";
import { RowGroup } from "@/components/base/RowGroup";
import { StateBadge } from "@/components/base/StateBadge";
import { InstrumentNotice } from "@/components/instruments/InstrumentNotice";
import { DetailScreen } from "@/components/layout/DetailScreen";
import { useFormat } from "@/contexts/FormatContext";
import type { Capability } from "@/domain/instruments/instrument";
import { useDisconnect } from "@/hooks/useDisconnect";
import { useInstrument } from "@/hooks/useInstrument";
import { factsOf } from "@/services/documents/campaignFacts";
import { dotted } from "@/services/wording/format";
import { rangeText } from "@/services/wording/labels";

import type { ScreenProps } from "../navigation/routes";

export function InstrumentScreen({ route: { params }, navigation }: ScreenProps<"Instrument">) {
  const { instrument, isConnected, batteryPercent } = useInstrument(params.instrumentId);
  const { kind, model, serial, firmware, capabilities, channels, locked, lastSeen } = instrument;
  const format = useFormat();
  const { t } = format;
  const disconnect = useDisconnect();
  const offers = (capability: Capability) => capabilities.includes(capability);

  const identity = factsOf([
    [t("instruments.model"), model],
    [t("directory.serial"), serial],
    [t("instruments.firmwareVersion"), firmware],
    [
      t("instruments.battery"),
      batteryPercent !== null && t("common.percent", { percent: batteryPercent }),
    ],
    [t("instruments.lastSeen"), !isConnected && format.dateTime(lastSeen)],
  ]);
  const ranges = channels.map((channel) => ({
    label: dotted(channel.label, t(`quantities.${channel.quantity}`)),
    value: rangeText(format, channel),
  }));
  const alarmsOn = channels.filter(({ threshold }) => threshold.enabled).length;

  return (
    <DetailScreen
      title={t(`kinds.${kind}`)}
      subtitle={dotted(model, serial)}
      accessory={
        isConnected && <StateBadge tone="good" label={t("instruments.states.connected")} />
      }
    >
      <InstrumentNotice {...params} />
      <RowGroup>
        {offers("parameters") && (
          <MenuRow
            icon="tune-variant"
            title={t("parameters.title")}
            onPress={() => navigation.navigate("Parameters", params)}
          />
        )}
        {offers("alarms") && (
          <MenuRow
            icon="bell-outline"
            title={t("alarms.title")}
            detail={t("alarms.onOf", { on: alarmsOn, all: channels.length })}
            onPress={() => navigation.navigate("Alarms", params)}
          />
        )}
        {offers("lock") && (
          <MenuRow
            icon={locked ? "lock-outline" : "lock-open-variant-outline"}
            title={t("lock.title")}
            detail={t(locked ? "lock.locked" : "lock.unlocked")}
            onPress={() => navigation.navigate("Lock", params)}
          />
        )}
        {offers("firmware") && (
          <MenuRow
            icon="chip"
            title={t("firmware.title")}
            onPress={() => navigation.navigate("Firmware", params)}
          />
        )}
      </RowGroup>

      <FactList title={t("instruments.identity")} facts={identity} />
      <GroupHeading>{t("instruments.capabilities")}</GroupHeading>
      <Row wrap>
        {["readings" as const, ...capabilities].map((name) => (
          <StateBadge key={name} tone="info" label={t(`capabilities.${name}`)} />
        ))}
      </Row>
      <FactList title={t("instruments.channels")} facts={ranges} />
      {isConnected && (
        <ActionButton
          look="outlined"
          label={t("instruments.disconnect")}
          onPress={() => disconnect(instrument)}
        />
      )}
    </DetailScreen>
  );
}
