import { StyleSheet } from "react-native";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { Series } from "@/domain/measurement/series";
import { useVisibleStore } from "@/hooks/useVisibleStore";
import { shownValue } from "@/services/live/shownValue";

import { IconDisc } from "../base/IconDisc";
import { Row } from "../base/Row";
import { StateBadge } from "../base/StateBadge";
import { Titled } from "../base/Titled";

interface Props {
  title: string;
  /** Where the probe goes. */
  detail: string;
  series: Series | undefined;
}

/** Something that a check needs, and what it reads right now. */
export function ProbeRow({ title, detail, series }: Props) {
  const { t, valueWithUnit } = useFormat();
  const { reading, lack } = useVisibleStore(useServices().live.store, (state) => {
    if (!series) return {};
    if (state.tiles[series.key]?.state === "overRange") return { reading: t("readings.overRange") };
    const value = shownValue(state, series.key);
    if (value !== null) return { reading: valueWithUnit(series.quantity, value) };
    const outcome = state.outcomes[series.key];
    return { lack: typeof outcome === "string" && t(`lacks.${outcome}`) };
  });
  const tone = reading ? "good" : "caution";

  return (
    <Row accessible gap="medium" style={styles.row}>
      <IconDisc icon={reading ? "check" : "alert-outline"} tone={tone} />
      <Titled title={title} detail={lack ? `${detail}\n${lack}` : detail} />
      <StateBadge tone={tone} label={reading ?? t("checks.missing")} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
