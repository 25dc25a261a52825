import { createReadings } from "./readings";
import { minutes, seconds } from "../../support/time";

/**
 * Works out from the journal alone what each campaign should hold. A frame on the very
 * millisecond of a slot comes after that slot.
 */
export function* expectedCampaigns(journal) {
  let readings = createReadings();
  let running = null;
  let frameTimes = [];
  let longLossSeenAt = null;

  function fillSlotsUntil(now) {
    const { origin, startedAt, intervalSeconds, plannedEnd, slots } = running;
    while (running.nextSlotAt <= now && running.nextSlotAt <= plannedEnd) {
      const values = readings.valuesAt(running.nextSlotAt);
      if (values.size > 0) slots.set(startedAt + running.nextSlotAt - origin, values);
      running.nextSlotAt += seconds(intervalSeconds);
    }
  }

  function endingOf({ at, cause }) {
    if (cause !== "byItself") return cause;
    if (at >= running.plannedEnd) return "timeUp";
    return longLossSeenAt === at ? "lost" : "unexplained";
  }

  function close(entry) {
    const { id, origin, startedAt, intervalSeconds, plannedEnd, slots } = running;
    const dateOf = (at) => startedAt + at - origin;
    // A kill may take the write under way with it, but nothing that an earlier frame set off.
    const safeAt = frameTimes.findLast((at) => at < entry.at) ?? origin;
    return {
      id,
      startedAt,
      intervalSeconds,
      slots,
      ending: endingOf(entry),
      endsInLongLoss: longLossSeenAt === entry.at,
      endedAt: dateOf(Math.min(entry.at, plannedEnd)),
      owedUntil: entry.cause === "killed" ? dateOf(safeAt) : Infinity,
    };
  }

  for (const entry of journal) {
    const { at, event } = entry;
    if (running) {
      fillSlotsUntil(at);
      if (at - Math.max(readings.allLostAt(), running.origin) > minutes(5)) longLossSeenAt = at;
    }

    if (event === "frame") {
      const counts = readings.hear(entry);
      if (counts && frameTimes.at(-1) !== at) frameTimes = [...frameTimes.slice(-1), at];
    } else if (event === "drop") {
      readings.loseLink(entry);
    } else if (event === "kill") {
      readings = createReadings();
    } else if (event === "start") {
      const plannedEnd = at + seconds(entry.durationSeconds ?? Infinity);
      running = { ...entry, origin: at, nextSlotAt: at, plannedEnd, slots: new Map() };
    } else if (event === "end") {
      yield close(entry);
      running = null;
    }
  }
}
