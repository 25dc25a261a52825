import { createStore } from "zustand/vanilla";

import type { Check } from "@/domain/checks/check";
import type { Position } from "@/domain/measurement/position";
import { Problem } from "@/domain/problem";
import type { Job } from "@/domain/records/campaign";

import type { Core } from "../core";
import { type ChargePlan, createChargeGuide } from "./chargeGuide";
import { createEvacuationGuide, type EvacuationPlan } from "./evacuationGuide";
import type { HoldGuide, HoldProgress } from "./holdGuide";
import { createTightnessGuide, type TightnessPlan } from "./tightnessGuide";
import type { Connections } from "../instruments/connections";
import type { Live } from "../live/live";
import type { Guide } from "../recording/guide";
import type { Recorder } from "../recording/recorder";

export type CheckPlan = TightnessPlan | EvacuationPlan | ChargePlan;

interface ChecksNeeds {
  live: Live;
  recorder: Recorder;
  connections: Connections;
}

/** Any slower, and one reading would fill most of a 10 s median. */
const SLOWEST_SAMPLING_MS = 2000;
const CIRCUIT_POSITIONS: (Position | null)[] = ["lowSide", "highSide", "suctionLine", "liquidLine"];

interface ChecksState {
  /** The running check. */
  check: Check | null;
  hold: HoldProgress | null;
}

/** Runs a guided check as an ordinary campaign at a one-second interval. */
export function createChecks({ ports, clock }: Core, { live, recorder, connections }: ChecksNeeds) {
  const store = createStore<ChecksState>(() => ({ check: null, hold: null }));
  let running: (Guide & Partial<HoldGuide>) | null = null;

  function show(): void {
    store.setState({ check: running?.check() ?? null, hold: running?.progress?.() ?? null });
  }

  function requireQuickProbes({ kind, seriesKeys }: Check): void {
    const { vitals } = connections.store.getState();
    const judged = live.store
      .getState()
      .channels.filter(({ id, position }) =>
        kind === "charge" ? CIRCUIT_POSITIONS.includes(position) : seriesKeys.includes(id),
      );
    const intervalsMs = judged.map(
      ({ instrumentId }) => vitals[instrumentId]?.samplingIntervalMs ?? 0,
    );
    if (intervalsMs.some((ms) => ms > SLOWEST_SAMPLING_MS)) throw new Problem("samplingTooSlow");
  }

  function guideFor(plan: CheckPlan): Guide {
    switch (plan.kind) {
      case "tightness":
        return createTightnessGuide(plan, live);
      case "evacuation":
        return createEvacuationGuide(plan, live, ports.vibrator);
      case "charge":
        if (live.store.getState().outcomes.superheat === "refrigerant") {
          throw new Problem("refrigerantMissing");
        }
        return createChargeGuide(plan, live.snapshotAt(clock.now()).values);
    }
  }

  recorder.store.subscribe(({ recording }) => {
    if (!recording) running = null;
    show();
  });

  return {
    store,

    async start(plan: CheckPlan, job: Job): Promise<void> {
      const guide = guideFor(plan);
      requireQuickProbes(guide.check());
      // Nitrogen has no saturation temperature.
      const conditions = plan.kind === "tightness" ? { refrigerant: null } : {};
      await recorder.start({ job, intervalSeconds: 1, durationSeconds: null, conditions, guide });
      running = guide;
      show();
    },

    beginHold: () => {
      running?.beginHold?.();
      show();
    },
  };
}
