import { ScrollView, StyleSheet } from "react-native";

import { SPACE } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import type { Series } from "@/domain/measurement/series";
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
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tags}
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
  strip: { flexGrow: 0, marginHorizontal: -SPACE.large },
  tags: { gap: SPACE.small, paddingHorizontal: SPACE.large },
});
