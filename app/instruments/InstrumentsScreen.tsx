import { ActivityIndicator, RefreshControl } from "react-native";

import { Aside } from "@/components/base/Aside";
import { DiscButton } from "@/components/base/DiscButton";
import { GroupHeading } from "@/components/base/GroupHeading";
import { NothingHere } from "@/components/base/NothingHere";
import { Row } from "@/components/base/Row";
import { BluetoothBanner } from "@/components/instruments/BluetoothBanner";
import { InstrumentCard } from "@/components/instruments/InstrumentCard";
import { ReconnectOffer } from "@/components/instruments/ReconnectOffer";
import { Grid } from "@/components/layout/Grid";
import { TabScreen } from "@/components/layout/TabScreen";
import { TabScroll } from "@/components/layout/TabScroll";
import { SECOND_MS } from "@/constants/time";
import { useFormat } from "@/contexts/FormatContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useServices } from "@/contexts/ServicesContext";
import { MAX_CONNECTED_INSTRUMENTS } from "@/domain/limits";
import { useTask } from "@/hooks/useTask";
import { useVisibleStore } from "@/hooks/useVisibleStore";
import { useWhileInView } from "@/hooks/useWhileInView";
import { instrumentList } from "@/services/instruments/instrumentList";
import type { Sighting } from "@/services/instruments/scanner";
import { pause } from "@/utils/pause";

export function InstrumentsScreen() {
  const { scanner, connections } = useServices();
  const { t } = useFormat();
  const { quietText } = usePalette();
  const { availability, nearby, hasSearchedLong } = useVisibleStore(
    scanner.store,
    (state) => state,
  );
  const links = useVisibleStore(connections.store, (state) => state);
  useWhileInView(scanner.start);

  // The pause keeps the spinner up long enough to be seen.
  const rescan = useTask(async () => {
    scanner.rescan();
    await pause(SECOND_MS);
  });

  const { connected, others } = instrumentList(links, nearby);
  const isScanning = availability === "ready";
  const hasFoundNothing = hasSearchedLong && connected.length + others.length === 0;

  const cardsOf = (instruments: Sighting[]) => (
    <Grid columns={1}>
      {instruments.map((one) => (
        <InstrumentCard key={one.id} instrument={one} connection={links.connections[one.id]} />
      ))}
    </Grid>
  );

  return (
    <TabScreen
      title={t("tabs.instruments")}
      overline={t("instruments.connectedOf", {
        connected: connected.length,
        most: MAX_CONNECTED_INSTRUMENTS,
      })}
      headerButtons={
        <DiscButton icon="refresh" label={t("instruments.rescan")} onPress={rescan.run} />
      }
    >
      <TabScroll
        refreshControl={
          <RefreshControl refreshing={rescan.isBusy} onRefresh={rescan.run} tintColor={quietText} />
        }
      >
        <BluetoothBanner availability={availability} />
        {isScanning && connected.length === 0 && <ReconnectOffer />}

        {connected.length > 0 && <GroupHeading>{t("instruments.connected")}</GroupHeading>}
        {cardsOf(connected)}
        {others.length > 0 && <GroupHeading>{t("instruments.nearby")}</GroupHeading>}
        {cardsOf(others)}

        {isScanning && hasFoundNothing && (
          <NothingHere
            icon="bluetooth-connect"
            title={t("instruments.noneFound")}
            text={t("instruments.tips")}
          />
        )}
        {isScanning && !hasSearchedLong && (
          <Row>
            <ActivityIndicator color={quietText} />
            <Aside>{t("instruments.searching")}</Aside>
          </Row>
        )}
      </TabScroll>
    </TabScreen>
  );
}
