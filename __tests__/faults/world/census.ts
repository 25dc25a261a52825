import { Session } from "node:inspector/promises";
import v8 from "node:v8";

import { pass } from "../../support/time";

/** Counts the listeners that are added to the running services and not removed again. */
export function countListeners({ live, connections, conditions, recorder, registry, database }) {
  const stores = [live, connections, conditions, recorder, registry].map(({ store }) => store);
  const sources = [
    ...stores.map((store) => [store, "subscribe"]),
    [live, "onAboutToChange"],
    [live, "onCrossing"],
    [connections, "onFrame"],
    [database, "onChange"],
  ];
  const listening = new Set();

  for (const [owner, method] of sources) {
    const subscribe = owner[method];
    owner[method] = (listener) => {
      const unsubscribe = subscribe(listener);
      listening.add(unsubscribe);
      return () => {
        listening.delete(unsubscribe);
        unsubscribe();
      };
    };
  }
  return () => listening.size;
}

/** What survives a full collection, without the machine code that Node compiles as it goes. */
export async function liveHeapBytes() {
  const inspector = new Session();
  inspector.connect();
  // V8 lets go of unused bytecode only after several collections, which would mask a leak.
  for (let round = 0; round < 4; round++) await inspector.post("HeapProfiler.collectGarbage");
  // Leaves the inspector's own callback before closing it.
  await pass(0);
  inspector.disconnect();
  return v8
    .getHeapSpaceStatistics()
    .filter((space) => !space.space_name.startsWith("code"))
    .reduce((sum, space) => sum + space.space_used_size, 0);
}
