import { createStore } from "zustand/vanilla";

import { type ProblemCode, problemCodeOf } from "@/domain/problem";

export type Notice = { text: string; isWarning?: boolean } | { problem: ProblemCode };

/** The one short message at the foot of the screen. */
export function createNotices() {
  const store = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  return {
    store,
    confirm: (text: string) => store.setState({ notice: { text } }),
    warn: (text: string) => store.setState({ notice: { text, isWarning: true } }),
    report: (error: unknown) => {
      const problem = problemCodeOf(error);
      if (problem === "unexpected") console.warn(error);
      store.setState({ notice: { problem } });
    },
    clear: () => store.setState({ notice: null }),
  };
}

export type Notices = ReturnType<typeof createNotices>;
