import { hours, minutes } from "../support/time";
import { audit } from "./oracle/audit";
import { liveThroughDay } from "./world/day";
import { FAULT_KINDS } from "./world/faults";

const FAULT_SEED = process.env.FAULT_SEED;
if (FAULT_SEED && !/^\d{1,6}$/.test(FAULT_SEED)) {
  throw new Error("FAULT_SEED must be a whole number below a million");
}
const SEED = FAULT_SEED ? Number(FAULT_SEED) : 410;
const HOURS = FAULT_SEED ? 24 : 2.5;
/** What the engine itself may gather, such as notes for its optimiser. */
const HEAP_NOISE_BYTES = 1024 * 1024;

describe(`${HOURS} hours of faults, from seed ${SEED}`, () => {
  let day;
  let found;
  const entries = (event) => day.journal.filter((entry) => entry.event === event);

  beforeAll(async () => {
    day = await liveThroughDay(SEED, hours(HOURS));
    found = await audit(day.phone, day.journal);
  }, minutes(HOURS));

  describe("the day", () => {
    it("has every kind of fault", () => {
      expect(new Set(entries("fault").map(({ kind }) => kind))).toEqual(new Set(FAULT_KINDS));
    });

    it("kills the app in the middle of writing a slot", () => {
      expect(entries("kill").map(({ inTransaction }) => inTransaction)).toContain(true);
    });

    it("ends recordings in every way", () => {
      expect(found.endings).toEqual(
        expect.arrayContaining(["stopped", "timeUp", "lost", "killed"]),
      );
    });

    it("records fourteen channels with their ten calculated values", () => {
      expect(found.seriesCount).toBe(24);
    });
  });

  describe("the app", () => {
    it("stores only what a channel really sent, while it was fresh", () => {
      expect(found.neverSent).toEqual([]);
    });

    it("stores only calculated values that follow from fresh readings", () => {
      expect(found.miscalculated).toEqual([]);
    });

    it("stores no value twice", () => {
      expect(found.storedTwice).toEqual([]);
    });

    it("misses no slot that had a fresh reading", () => {
      expect(found.missing).toEqual([]);
    });

    it("keeps summaries that agree with the samples", () => {
      expect(found.wrongSummaries).toEqual([]);
    });

    it("keeps sample counts that agree with the samples", () => {
      expect(found.wrongCounts).toEqual([]);
    });

    it("ends each recording as the rules say", () => {
      expect(found.wrongEndings).toEqual([]);
    });

    it("leaves nothing marked recording", () => {
      expect(entries("leftRecording").slice(0, 5)).toEqual([]);
    });

    it("gets back every instrument that can be reached", () => {
      expect(entries("neglected").slice(0, 5)).toEqual([]);
    });

    it("gathers no listeners", () => {
      expect(day.night.listeners).toBe(day.noon.listeners);
    });

    it("gathers no timers", () => {
      expect(day.night.timers).toBe(day.noon.timers);
    });

    it("gathers no memory", () => {
      expect(day.night.heapBytes - day.noon.heapBytes).toBeLessThan(HEAP_NOISE_BYTES);
    });
  });
});
