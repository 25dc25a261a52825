import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useFormat } from "@/contexts/FormatContext";
import { themedStyles } from "@/contexts/PaletteContext";
import type { GraphData } from "@/domain/graph/graphData";
import { layOutGraph } from "@/domain/graph/layout";
import { dotted } from "@/services/wording/format";
import { clamp } from "@/utils/statistics";

import { Legend } from "./Legend";
import { panelSummary } from "./panelSummary";
import { Plot } from "./Plot";
import { PLOT_MARGIN } from "./plotFrame";
import { TimeAxis } from "./TimeAxis";
import { AppText } from "../base/AppText";
import { Surface } from "../base/Surface";

interface Props {
  data: GraphData;
  onTouch?: (at: number) => void;
  /** Controls, below the graph. */
  children?: ReactNode;
}

const WIDTH_BEFORE_LAYOUT = 290;
const FINGERTIP_WIDTH = 8;

/** Under the last panel and every second one, so that times are in view however tall the graph. */
function showsTimes(panelIndex: number, panelCount: number): boolean {
  return panelIndex % 2 === 1 || panelIndex === panelCount - 1;
}

/** One panel for each quantity, on a shared time axis. A tap or a sideways drag reads values. */
export function Graph({ data, onTouch, children }: Props) {
  const format = useFormat();
  const styles = useThemed();
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const [touchedAt, setTouchedAt] = useState(NaN);

  const plotWidth = width - PLOT_MARGIN.left - PLOT_MARGIN.right;
  const { from, to } = data.range;
  const msPerPixel = Math.max(to - from, 1) / plotWidth;
  const isTouched = touchedAt >= from && touchedAt <= to;
  const touch = isTouched ? { at: touchedAt, reachMs: FINGERTIP_WIDTH * msPerPixel } : null;
  const cursorLeft = PLOT_MARGIN.left + (touchedAt - from) / msPerPixel;

  // Kept between touches, so that a drag moves only the cursor and the legend's values.
  const { layout, plots } = useMemo(() => {
    const panelCount = new Set(data.lines.map(({ quantity }) => quantity)).size;
    const size = { width: plotWidth, height: panelCount > 1 ? 96 : 170 };
    const layout = layOutGraph(data, format.units, size);
    const plots = layout.panels.map((panel) => (
      <View key={panel.quantity} accessible role="img" aria-label={panelSummary(format, panel)}>
        <Plot panel={panel} size={size} events={layout.events} />
      </View>
    ));
    return { layout, plots };
  }, [data, format, plotWidth]);

  function read({ x }: { x: number }): void {
    const at = clamp(Math.round(from + (x - PLOT_MARGIN.left) * msPerPixel), from, to);
    setTouchedAt(at);
    onTouch?.(at);
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-8, 8]).failOffsetY([-8, 8]).onUpdate(read),
    Gesture.Tap().runOnJS(true).withTestId("graph").onEnd(read),
  );

  const events = layout.events.map(({ at, label }) => `${label} ${format.time(at)}`);
  const whyEmpty = format.t(data.lines.length === 0 ? "graph.nothingChosen" : "graph.noReadings");
  const caption = touch
    ? format.moment(touch.at)
    : dotted(...events) || format.t("graph.touchHint");

  return (
    <Surface>
      <GestureDetector gesture={gesture}>
        {/* A screen that is covered by another measures as nothing. */}
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
          <AppText variant="small" ink={touch ? "text" : "quietText"}>
            {plots.length === 0 ? whyEmpty : caption}
          </AppText>
          {layout.panels.map((panel, index) => (
            <View key={panel.quantity}>
              <Legend panel={panel} touch={touch} />
              <View>
                {plots[index]}
                {touch && <View style={[styles.cursor, { left: cursorLeft }]} />}
              </View>
              {showsTimes(index, plots.length) && <TimeAxis times={layout.times} width={width} />}
            </View>
          ))}
        </View>
      </GestureDetector>
      {children}
    </Surface>
  );
}

const useThemed = themedStyles((palette) => ({
  cursor: {
    position: "absolute",
    top: PLOT_MARGIN.top,
    bottom: PLOT_MARGIN.bottom,
    width: 1,
    backgroundColor: palette.text,
  },
}));
