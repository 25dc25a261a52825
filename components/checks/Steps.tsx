import { View } from "react-native";

import { useFormat } from "@/contexts/FormatContext";

import { AppText } from "../base/AppText";
import { Icon } from "../base/Icon";
import { useSegmentStyles } from "../base/SegmentBar";

export function Steps({ labels, current }: { labels: string[]; current: number }) {
  const { t } = useFormat();
  const styles = useSegmentStyles();
  return (
    <View
      accessible
      aria-label={t("checks.stepOf", {
        step: current + 1,
        steps: labels.length,
        name: labels[current],
      })}
      style={styles.bar}
    >
      {labels.map((label, step) => (
        <View key={label} style={[styles.segment, step === current && styles.chosen]}>
          {step < current && <Icon name="check" size={15} ink="quietText" />}
          <AppText variant="label" ink={step === current ? "page" : "quietText"}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
