import { StyleSheet } from "react-native";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { numberOf } from "@/domain/live/calculations";
import type { Series } from "@/domain/measurement/series";
import { useVisibleStore } from "@/hooks/useVisibleStore";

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
  const reading = useVisibleStore(useServices().live.store, ({ tiles, outcomes }) => {
    if (!series) return null;
    if (tiles[series.key]?.state === "overRange") return t("readings.overRange");
    const value = tiles[series.key]?.value ?? numberOf(outcomes[series.key]);
    return value === null ? null : valueWithUnit(series.quantity, value);
  });
  const tone = reading ? "good" : "caution";

  return (
    <Row accessible gap="medium" style={styles.row}>
      <IconDisc icon={reading ? "check" : "alert-outline"} tone={tone} />
      <Titled title={title} detail={detail} />
      <StateBadge tone={tone} label={reading ?? t("checks.missing")} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
