import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ActionButton } from "@/components/base/ActionButton";
import { DiscButton } from "@/components/base/DiscButton";
import { NothingHere } from "@/components/base/NothingHere";
import { ChecksSheet } from "@/components/checks/ChecksSheet";
import { LiveGraph } from "@/components/graph/LiveGraph";
import { TabScreen } from "@/components/layout/TabScreen";
import { TabScroll } from "@/components/layout/TabScroll";
import { LiveTiles } from "@/components/live/LiveTiles";
import { LiveWarnings } from "@/components/live/LiveWarnings";
import { RefrigerantButton } from "@/components/live/RefrigerantButton";
import { StartRecordingSheet } from "@/components/recording/StartRecordingSheet";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useVisibleStore } from "@/hooks/useVisibleStore";
import { dotted } from "@/services/wording/format";

export function LiveScreen() {
  const { live, recorder, conditions } = useServices();
  const navigation = useNavigation();
  const { t, valueWithUnit } = useFormat();
  const count = useVisibleStore(live.store, ({ channels }) => channels.length);
  const isRecording = useVisibleStore(recorder.store, ({ recording }) => recording !== null);
  const altitudeMetres = useVisibleStore(conditions.store, (state) => state.altitudeMetres);
  const [showsGraph, setShowsGraph] = useState(false);
  const [sheet, setSheet] = useState<"recording" | "checks" | null>(null);

  const headerButtons = (
    <>
      <RefrigerantButton />
      {count > 0 && (
        <DiscButton
          icon={showsGraph ? "view-grid-outline" : "chart-line"}
          label={t(showsGraph ? "live.showTiles" : "live.showGraph")}
          onPress={() => setShowsGraph(!showsGraph)}
        />
      )}
    </>
  );

  const floatingButtons = count > 0 && !isRecording && (
    <>
      <ActionButton
        look="outlined"
        icon="clipboard-check-outline"
        label={t("checks.button")}
        onPress={() => setSheet("checks")}
      />
      <ActionButton
        icon="record-circle-outline"
        label={t("recording.start")}
        onPress={() => setSheet("recording")}
      />
    </>
  );

  return (
    <TabScreen
      title={t("tabs.live")}
      overline={dotted(
        t("live.channels", { count }),
        altitudeMetres !== 0 && valueWithUnit("altitude", altitudeMetres),
      )}
      headerButtons={headerButtons}
      floatingButtons={floatingButtons}
    >
      <TabScroll>
        <LiveWarnings />
        {count === 0 && (
          <NothingHere
            icon="gauge"
            title={t("live.emptyTitle")}
            text={t("live.emptyText")}
            action={{
              label: t("live.connect"),
              onPress: () => navigation.navigate("Tabs", { screen: "Instruments" }),
            }}
          />
        )}
        {count > 0 && (showsGraph ? <LiveGraph /> : <LiveTiles />)}
      </TabScroll>
      {sheet === "recording" && <StartRecordingSheet onClosed={() => setSheet(null)} />}
      {sheet === "checks" && <ChecksSheet onClosed={() => setSheet(null)} />}
    </TabScreen>
  );
}
