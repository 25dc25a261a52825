import { useRef, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { type ProblemCode, problemCodeOf } from "@/domain/problem";

/**
 * Runs what a button asks for, once however often it is tapped. A failure appears as a passing
 * notice or, "inline", stays in `problem` for the screen to show.
 */
export function useTask<Arguments extends unknown[]>(
  work: (...args: Arguments) => unknown,
  failure: "notice" | "inline" = "notice",
) {
  const { notices } = useServices();
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<ProblemCode | null>(null);

  async function perform(args: Arguments): Promise<void> {
    isRunning.current = true;
    setBusy(true);
    setProblem(null);
    try {
      await work(...args);
    } catch (error) {
      if (failure === "inline") setProblem(problemCodeOf(error));
      else notices.report(error);
    }
    isRunning.current = false;
    setBusy(false);
  }

  function run(...args: Arguments): void {
    if (!isRunning.current) void perform(args);
  }

  return { run, isBusy, problem };
}
