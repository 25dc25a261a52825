import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/design";
import type { Ink } from "@/constants/palettes";
import { NO_VALUE } from "@/services/wording/format";

import { AppText } from "./AppText";

interface Props {
  value: string;
  unit?: string;
  variant?: "numeral" | "heroNumeral";
  ink?: Ink;
}

/** A large value with its unit on the baseline. */
export function Numeral({ value, unit, variant = "numeral", ink = "text" }: Props) {
  return (
    <View style={styles.line}>
      <AppText variant={variant} ink={ink}>
        {value}
      </AppText>
      {unit && value !== NO_VALUE ? (
        <AppText variant="label" ink={ink === "text" ? "quietText" : ink}>
          {unit}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.tiny },
});
