import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/design";

import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import type { Action } from "./Banner";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Surface } from "./Surface";

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  action?: Action;
}

export function NothingHere({ icon, title, text, action }: Props) {
  return (
    <Surface style={styles.card}>
      <IconDisc icon={icon} />
      <AppText variant="strong" style={styles.centred}>
        {title}
      </AppText>
      {text ? (
        <AppText ink="quietText" style={styles.centred}>
          {text}
        </AppText>
      ) : null}
      {action && (
        <View style={styles.action}>
          <ActionButton {...action} />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", padding: SPACE.huge },
  action: { minWidth: "60%" },
  centred: { textAlign: "center" },
});
