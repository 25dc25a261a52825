import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

const SIZE = 320;

/** A soft light that hangs off its parent's top right corner. */
export function Glow({ colour, strength }: { colour: string; strength: number }) {
  const id = useId();
  return (
    <View style={styles.corner}>
      <Svg width={SIZE} height={SIZE}>
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={colour} stopOpacity={strength} />
            <Stop offset={1} stopColor={colour} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={SIZE / 2} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", top: -140, right: -110, pointerEvents: "none" },
});
