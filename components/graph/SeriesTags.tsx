import { ScrollView, StyleSheet } from "react-native";

import { SPACE } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import type { Series } from "@/domain/measurement/series";
import { useIsWide } from "@/hooks/useLayout";
import { seriesLabel } from "@/services/wording/labels";

import { ChoiceTag } from "../base/ChoiceTag";

interface Props {
  series: Series[];
  keys: string[];
  toggle: (series: Series) => void;
}

/** Chooses the lines of a graph. */
export function SeriesTags({ series, keys, toggle }: Props) {
  const format = useFormat();
  // On a phone the strip runs out to the screen's edges. A tablet may have a column beside it.
  const bleed = useIsWide() ? 0 : SPACE.large;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { marginHorizontal: -bleed }]}
      contentContainerStyle={[styles.tags, { paddingHorizontal: bleed }]}
    >
      {series.map((one) => (
        <ChoiceTag
          key={`${one.key} ${one.position}`}
          label={seriesLabel(format, one, series)}
          isChosen={keys.includes(one.key)}
          onPress={() => toggle(one)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  tags: { gap: SPACE.small },
});
