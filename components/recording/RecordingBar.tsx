import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useServices } from "@/contexts/ServicesContext";
import { useVisibleStore } from "@/hooks/useVisibleStore";
import { stopwatch } from "@/services/wording/dates";

import { AppText } from "../base/AppText";
import { Banner } from "../base/Banner";
import { Icon } from "../base/Icon";
import { Touchable } from "../base/Touchable";

/** On every tab: the way back to a running recording, or to one that ended out of sight. */
export function RecordingBar() {
  const { recorder } = useServices();
  const navigation = useNavigation();
  const { t } = useFormat();
  const palette = usePalette();
  const { recording, ending } = useVisibleStore(recorder.store, (state) => state);

  if (recording) {
    const ink = recording.saveProblem || recording.isEveryChannelLost ? "danger" : "info";
    const lostOrRunning = recording.isEveryChannelLost ? "recording.noReadings" : "recording.title";
    const title = t(recording.saveProblem ? "recording.notSaving" : lostOrRunning);
    return (
      <Touchable
        accessibilityHint={t("recording.backTo")}
        onPress={() => navigation.navigate("Recording")}
        style={[styles.place, styles.bar, { backgroundColor: palette.tints[ink] }]}
      >
        <Icon name={ink === "danger" ? "alert" : "record-circle"} ink={ink} />
        <AppText variant="strong" ink={ink} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="figure" ink={ink}>
          {stopwatch(recording.elapsedSeconds)}
        </AppText>
        <Icon name="chevron-right" ink={ink} />
      </Touchable>
    );
  }

  if (!ending) return null;
  const { campaignId, reason } = ending;
  return (
    <View style={styles.place}>
      <Banner
        tone={reason === "finished" || reason === "stopped" ? "good" : "caution"}
        icon="chart-line"
        title={t(`recording.endings.${reason}`)}
        action={{
          label: t("common.open"),
          onPress: () => navigation.navigate("Campaign", { campaignId }),
        }}
        onDismiss={recorder.dismissEnding}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { marginHorizontal: SPACE.large, marginBottom: SPACE.small },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.small,
    paddingHorizontal: SPACE.large,
    borderRadius: RADIUS.pill,
  },
  title: { flex: 1 },
});
