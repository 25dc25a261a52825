import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";

import { Aside } from "@/components/base/Aside";
import { OnOffRow } from "@/components/base/OnOffRow";
import { Surface } from "@/components/base/Surface";
import { FieldPair } from "@/components/forms/FieldPair";
import { QuantityEntry } from "@/components/forms/QuantityEntry";
import { InstrumentForm } from "@/components/instruments/InstrumentForm";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { Channel } from "@/domain/instruments/instrument";
import { channelSeries } from "@/domain/measurement/series";
import type { AlarmThreshold } from "@/domain/measurement/threshold";
import { useInstrument } from "@/hooks/useInstrument";
import { alarmsForm, channelField, typedThresholds } from "@/services/forms/instrumentForms";
import { dotted } from "@/services/wording/format";
import { rangeText, seriesName } from "@/services/wording/labels";

import type { ScreenProps } from "../navigation/routes";

export function AlarmsScreen({ route }: ScreenProps<"Alarms">) {
  const { instrumentId, channelId } = route.params;
  const { thresholds } = useServices();
  const { instrument } = useInstrument(instrumentId);
  const format = useFormat();
  const { t } = format;
  const channels = instrument.channels.filter(
    ({ id }) => channelId === undefined || id === channelId,
  );
  const form = useForm({
    resolver: zodResolver(alarmsForm(format, channels)),
    defaultValues: typedThresholds(format, channels),
  });
  const nameOf = (channel: Channel) => seriesName(format, channelSeries(channel, instrument));

  async function save(values: Record<string, AlarmThreshold>) {
    const saved: Channel[] = [];
    const kept: string[] = [];
    for (const channel of channels) {
      const asked = values[channelField(channel)] ?? channel.threshold;
      const { threshold, isAsAsked } = await thresholds.set(channel, asked);
      saved.push({ ...channel, threshold });
      if (!isAsAsked) kept.push(nameOf(channel));
    }
    return { readBack: typedThresholds(format, saved), kept };
  }

  return (
    <InstrumentForm
      title={t("alarms.title")}
      instrumentId={instrumentId}
      form={form}
      onSave={save}
      confirmation={t("alarms.saved")}
    >
      {channels.map((channel) => (
        <Surface key={channel.id}>
          <Controller
            control={form.control}
            name={`${channelField(channel)}.enabled`}
            render={({ field }) => (
              <OnOffRow
                title={nameOf(channel)}
                detail={dotted(channel.label, rangeText(format, channel))}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FieldPair>
            {(["low", "high"] as const).map((side) => (
              <QuantityEntry
                key={side}
                control={form.control}
                name={`${channelField(channel)}.${side}`}
                label={t(`alarms.sides.${side}`)}
                quantity={channel.quantity}
                // Whoever types a limit expects it to be watched.
                onChangeText={() => form.setValue(`${channelField(channel)}.enabled`, true)}
              />
            ))}
          </FieldPair>
        </Surface>
      ))}
      <Aside>
        {t(
          instrument.capabilities.includes("alarmStorage")
            ? "alarms.onInstrument"
            : "alarms.onPhone",
        )}
      </Aside>
    </InstrumentForm>
  );
}
