import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { faint } from "@/constants/palettes";
import { clamp } from "@/utils/statistics";

const RADIUS = 61;
const STROKE = 8;
const SWEEP = (240 / 180) * Math.PI;
const WIDTH = 2 * RADIUS + STROKE;
const HEIGHT = 1.5 * RADIUS + STROKE;

/** Clockwise from the lower left, for that share of the sweep. */
function arcPath(fraction: number): string {
  const point = (share: number) => {
    const angle = (share - 0.5) * SWEEP;
    return `${WIDTH / 2 + RADIUS * Math.sin(angle)} ${WIDTH / 2 - RADIUS * Math.cos(angle)}`;
  };
  const isOverHalfATurn = fraction * SWEEP > Math.PI ? 1 : 0;
  return `M${point(0)}A${RADIUS} ${RADIUS} 0 ${isOverHalfATurn} 1 ${point(fraction)}`;
}

/** A gauge's arc around its reading. */
export function Dial({
  fraction,
  colour,
  children,
}: {
  fraction: number;
  colour: string;
  children: ReactNode;
}) {
  const filled = clamp(fraction, 0, 1);
  return (
    <View style={styles.dial}>
      <Svg
        width={WIDTH}
        height={HEIGHT}
        fill="none"
        strokeWidth={STROKE}
        strokeLinecap="round"
        style={styles.arcs}
      >
        <Path d={arcPath(1)} stroke={faint(colour)} />
        {filled > 0 && <Path d={arcPath(filled)} stroke={colour} />}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { minHeight: HEIGHT, alignItems: "center", paddingTop: 43 },
  arcs: { position: "absolute", top: 0 },
});
