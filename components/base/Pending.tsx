import { View } from "react-native";

import { RADIUS, SPACE } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import { themedStyles } from "@/contexts/PaletteContext";
import { problemCodeOf } from "@/domain/problem";

import { ProblemBanner } from "./ProblemBanner";

export interface Loading<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Stands in for data that has not come: still blocks while it loads, or why it failed. */
export function Pending({ query }: { query: Loading<unknown> }) {
  const { t } = useFormat();
  const styles = useThemed();
  if (query.error) {
    return (
      <ProblemBanner problem={problemCodeOf(query.error)} onRetry={() => void query.refetch()} />
    );
  }
  return (
    <View accessible aria-busy aria-label={t("common.loading")} style={styles.blocks}>
      <View style={styles.block} />
      <View style={styles.block} />
      <View style={styles.block} />
    </View>
  );
}

const useThemed = themedStyles((palette) => ({
  blocks: { gap: SPACE.small },
  block: { height: 70, borderRadius: RADIUS.card, backgroundColor: palette.outline },
}));
