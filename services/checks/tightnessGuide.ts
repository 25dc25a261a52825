import {
  createTightnessHold,
  expectedGaugeBar,
  judgeTightnessHold,
  LEAST_TEST_BAR,
  type TightnessCriteria,
} from "@/domain/checks/tightness";
import { freshValueOf } from "@/domain/live/reading";
import { calculatedSeries } from "@/domain/measurement/series";
import { Problem } from "@/domain/problem";

import { type HoldGuide, createHoldTimer } from "./holdGuide";
import type { Live } from "../live/live";

export interface TightnessPlan {
  kind: "tightness";
  criteria: TightnessCriteria;
  pressureChannelId: string;
  temperatureChannelId: string;
}

export function createTightnessGuide(plan: TightnessPlan, live: Live): HoldGuide {
  const { kind, criteria, pressureChannelId, temperatureChannelId } = plan;
  const hold = createTightnessHold(criteria.holdSeconds);
  const timer = createHoldTimer(criteria.holdSeconds);
  const expected = calculatedSeries("expectedPressure");
  const seriesKeys = [pressureChannelId, temperatureChannelId, expected.key];
  let outcome = judgeTightnessHold(hold, criteria);

  function requirePressure(): void {
    const gaugeBar = live.currentValue(pressureChannelId);
    const celsius = live.currentValue(temperatureChannelId);
    if (gaugeBar === null || celsius === null) throw new Problem("probesMissing");
    if (gaugeBar < LEAST_TEST_BAR) throw new Problem("testPressureTooLow");
  }

  requirePressure();
  return {
    check: () => ({ kind, criteria, outcome, seriesKeys, holdStartedAt: timer.startedAt() }),
    progress: () => ({ secondsLeft: timer.secondsLeft() }),

    beginHold() {
      requirePressure();
      timer.request();
    },

    takeSlot(at, { readings }) {
      const seconds = timer.advanceTo(at);
      const gaugeBar = freshValueOf(readings[pressureChannelId]);
      const celsius = freshValueOf(readings[temperatureChannelId]);
      const isOver = timer.isOver();
      if (seconds === null || gaugeBar === null || celsius === null)
        return { ownValues: [], isOver };

      hold.add({ seconds, gaugeBar, celsius });
      outcome = judgeTightnessHold(hold, criteria);
      if (!outcome.figures) return { ownValues: [], isOver };
      const value = expectedGaugeBar(outcome.figures.start, celsius, criteria.atmosphereBar);
      return { ownValues: [{ series: expected, value }], isOver };
    },
  };
}
