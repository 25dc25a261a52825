import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { LiveChannel } from "@/domain/live/calculations";
import { POSITIONS_BY_QUANTITY } from "@/domain/measurement/position";

import { ChannelTile } from "./ChannelTile";
import { AppText } from "../base/AppText";
import { ChoiceTag } from "../base/ChoiceTag";
import { Surface } from "../base/Surface";
import { Grid } from "../layout/Grid";

interface Props {
  /** One channel, or the two halves of a psychrometer. The last is the one that gets placed. */
  channels: LiveChannel[];
  onOpen: (channel: LiveChannel) => void;
}

/** The tiles of a sensor that has not said where it is, with one tap for each place it could be. */
export function PositionQuestion({ channels, onOpen }: Props) {
  const { placement, notices } = useServices();
  const { t } = useFormat();
  const asked = channels.at(-1);
  if (!asked) return null;

  return (
    <Surface style={styles.card}>
      <Grid columns={channels.length > 1 ? 2 : 1}>
        {channels.map((channel) => (
          <ChannelTile key={channel.id} channel={channel} onPress={() => onOpen(channel)} />
        ))}
      </Grid>
      <AppText variant="strong">{t("live.whereIsIt")}</AppText>
      <View style={styles.choices}>
        {[...POSITIONS_BY_QUANTITY[asked.quantity], null].map((position) => (
          <ChoiceTag
            key={position}
            label={t(`positions.${position ?? "none"}`)}
            onPress={() => void placement.place(asked.id, position).catch(notices.report)}
          />
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.small },
  choices: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
