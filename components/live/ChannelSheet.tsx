import { useNavigation } from "@react-navigation/native";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { LiveChannel } from "@/domain/live/calculations";
import { type Position, POSITIONS_BY_QUANTITY } from "@/domain/measurement/position";
import { useConfirm } from "@/hooks/useConfirm";
import { useInstrument } from "@/hooks/useInstrument";
import { useSheet } from "@/hooks/useSheet";
import { useTask } from "@/hooks/useTask";
import { dotted } from "@/services/wording/format";
import { instrumentName } from "@/services/wording/labels";

import { MenuRow } from "../base/MenuRow";
import { RowGroup } from "../base/RowGroup";
import { ChoiceList } from "../forms/ChoiceList";
import { Field } from "../forms/Field";
import { FloatingSheet } from "../sheets/FloatingSheet";

/** What a tile opens: its position, its alarm and, for a gauge, zeroing. */
export function ChannelSheet({
  channel,
  onClosed,
}: {
  channel: LiveChannel;
  onClosed: () => void;
}) {
  const { id: channelId, instrumentId, quantity } = channel;
  const { placement, zeroing, notices } = useServices();
  const { instrument } = useInstrument(instrumentId);
  const navigation = useNavigation();
  const format = useFormat();
  const { t } = format;
  const sheet = useSheet(onClosed);
  const confirm = useConfirm();

  const place = useTask(async (position: Position | null) => {
    sheet.close();
    await placement.place(channelId, position);
  });

  const zero = useTask(async () => {
    const question = {
      title: t("zero.confirmTitle"),
      message: t("zero.confirmMessage"),
      action: t("zero.action"),
    };
    if (!(await confirm(question))) return;
    await zeroing.zero(channel);
    sheet.close(() => notices.confirm(t("zero.done")));
  });

  const positions = POSITIONS_BY_QUANTITY[quantity];
  const choices = [...positions, null].map((value) => ({
    value,
    label: t(`positions.${value ?? "none"}`),
  }));
  const openAlarms = () => navigation.navigate("Alarms", { instrumentId, channelId });

  return (
    <FloatingSheet
      sheet={sheet}
      title={dotted(instrumentName(format, instrument), channel.label)}
      height={360 + 50 * positions.length}
    >
      {positions.length > 0 && (
        <Field label={t("live.position")}>
          <ChoiceList choices={choices} chosen={channel.position} onChoose={place.run} />
        </Field>
      )}
      <RowGroup>
        {instrument.capabilities.includes("alarms") && (
          <MenuRow
            icon="bell-outline"
            title={t("alarms.title")}
            onPress={() => sheet.close(openAlarms)}
          />
        )}
        {instrument.capabilities.includes("zeroing") && quantity === "pressure" && (
          <MenuRow
            icon="numeric-0-circle-outline"
            title={t("zero.action")}
            detail={t("zero.hint")}
            onPress={zero.run}
          />
        )}
      </RowGroup>
    </FloatingSheet>
  );
}
