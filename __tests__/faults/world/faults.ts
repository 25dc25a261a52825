import { minutes, seconds } from "../../support/time";
import { KIT } from "../kit";

/** How many cards each kind has in the deck, and the least and the most that it lasts. */
const FAULTS = {
  droppedLink: { cards: 8, lastsMs: [1, 1] },
  flappingLink: { cards: 6, lastsMs: [seconds(1), seconds(20)] },
  outOfRange: { cards: 5, lastsMs: [seconds(2), minutes(8)] },
  silentLink: { cards: 6, lastsMs: [seconds(3), minutes(8)] },
  deafInstrument: { cards: 2, lastsMs: [seconds(20), minutes(5)] },
  garbage: { cards: 10, lastsMs: [seconds(20), minutes(5)] },
  bluetoothOff: { cards: 3, lastsMs: [seconds(1), minutes(4)] },
  longOutage: { cards: 1, lastsMs: [minutes(5), minutes(7)] },
  pausedTimers: { cards: 10, lastsMs: [seconds(90), minutes(12)] },
  clockSetBack: { cards: 4, lastsMs: [1, 1], direction: -1 },
  clockSetForward: { cards: 3, lastsMs: [1, 1], direction: 1 },
  kill: { cards: 3, lastsMs: [seconds(5), minutes(2)] },
};
export const FAULT_KINDS = Object.keys(FAULTS);

const LONGEST_JUMP_SECONDS = 48 * 3600;
const DECK = FAULT_KINDS.flatMap((kind) => Array(FAULTS[kind].cards).fill(kind));

/** Deals faults from a shuffled deck, so that they overlap at random and every kind has its turn. */
export function createFaults({ dice, time, journal }) {
  let deck = [];
  let active = [];
  let nextAt = minutes(1);

  function begin(kind) {
    const { lastsMs, direction } = FAULTS[kind];
    const { id } = dice.pick(KIT);
    if (direction) time.jump(direction * seconds(dice.anyScale(2, LONGEST_JUMP_SECONDS)));
    active.push({ kind, id, until: time.elapsed() + dice.anyScale(...lastsMs) });
    journal.note("fault", { kind, id });
  }

  function deal(allowedKinds) {
    if (deck.length === 0) deck = dice.shuffle(DECK);
    const place = deck.findIndex((kind) => time.canJump(FAULTS[kind].direction ?? 0));
    if (place < 0) return;
    const [kind] = deck.splice(place, 1);
    if (allowedKinds.includes(kind)) begin(kind);
    nextAt = time.elapsed() + dice.anyScale(seconds(1), minutes(5));
  }

  return {
    /** Returns whether anything may have changed. A kind that is no longer allowed ends at once. */
    advance(allowedKinds) {
      const countBefore = active.length;
      active = active.filter(
        ({ kind, until }) => until > time.elapsed() && allowedKinds.includes(kind),
      );
      const isDue = allowedKinds.length > 0 && time.elapsed() >= nextAt;
      if (isDue) deal(allowedKinds);
      return isDue || active.length < countBefore;
    },
    end: (kind) => void (active = active.filter((fault) => fault.kind !== kind)),
    /** Without `id` for a fault of the phone itself. */
    isOn: (kind, id) => active.some((fault) => fault.kind === kind && (!id || fault.id === id)),
  };
}
