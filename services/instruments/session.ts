import { TIMEOUTS_MS } from "@/constants/timeouts";
import { Problem, type ProblemCode } from "@/domain/problem";
import { BleFailure, type BleTransport } from "@/ports/bleTransport";
import { pause } from "@/utils/pause";
import type { SteadyClock } from "@/utils/steadyClock";
import type { TaskQueue } from "@/utils/taskQueue";

import { createLink, type Link } from "./link";

export type SessionStatus =
  | { status: "connecting" | "connected" | "reconnecting" }
  | { status: "failed"; problem: ProblemCode };

interface SessionNeeds {
  bleId: string;
  radio: BleTransport;
  clock: SteadyClock;
  /** Shared by all sessions: Android connects to one device at a time. */
  takeTurn: TaskQueue;
  /** How long one retry may take, so that every dropped instrument gets its turn. */
  retryTimeoutMs: () => number;
  retriesForever: () => boolean;
  /** Makes a new link ready for use. If it throws, the attempt has failed. */
  prepare: (link: Link) => Promise<void>;
  onStatus: (status: SessionStatus) => void;
}

/** Android's catch-all error 133 usually clears on a second or third try. */
const FIRST_CONNECT_ATTEMPTS = 3;

const RADIO_PROBLEMS: Record<BleFailure["reason"], ProblemCode> = {
  timedOut: "connectTimedOut",
  unavailable: "bluetoothUnavailable",
  disconnected: "connectFailed",
  failed: "connectFailed",
};

function problemOf(error: unknown): ProblemCode {
  if (error instanceof BleFailure) return RADIO_PROBLEMS[error.reason];
  return error instanceof Problem && error.code !== "connectionLost" ? error.code : "connectFailed";
}

/** Keeps one instrument linked, from the first attempt through every drop, until it is ended. */
export function createSession(needs: SessionNeeds) {
  const { radio, clock } = needs;
  let link: Link | null = null;
  let isReady = false;
  let isWanted = true;
  let isRebooting = false;

  function report(status: SessionStatus): void {
    if (isWanted) needs.onStatus(status);
  }

  /** The radio may report a drop so late that the next link is already open. */
  function handleDrop(dropped: Link | null): void {
    dropped?.markClosed();
    if (isReady && dropped === link) void reconnect();
  }

  async function openLink(timeoutMs: number): Promise<Link> {
    if (!isWanted || timeoutMs <= 0) throw new Problem("connectTimedOut");
    let opened: Link | null = null;
    const onDropped = () => handleDrop(opened);
    const options = { timeoutMs, refreshServices: isRebooting, onDropped };
    opened = createLink(await radio.connect(needs.bleId, options));
    link = opened;
    // Closed within the turn, or it could end the link that a later session has just opened.
    if (!isWanted) await opened.close();
    return opened;
  }

  /** Null on success. */
  async function attempt(timeoutMs: () => number): Promise<ProblemCode | null> {
    try {
      const opened = await needs.takeTurn(() => openLink(timeoutMs()));
      await needs.prepare(opened);
      if (!opened.isOpen()) return "connectFailed";
    } catch (error) {
      if (link?.isOpen()) await link.close();
      return problemOf(error);
    }
    isReady = true;
    isRebooting = false;
    report({ status: "connected" });
    return null;
  }

  /** Its first attempt starts straight from the drop: iOS runs no timer for an app without a link. */
  async function reconnect(): Promise<void> {
    isReady = false;
    report({ status: "reconnecting" });
    const deadline = clock.now() + TIMEOUTS_MS[isRebooting ? "reboot" : "reconnect"];
    const timeLeftMs = () => (needs.retriesForever() ? Infinity : deadline - clock.now());

    while (isWanted && timeLeftMs() > 0) {
      const problem = await attempt(() => Math.min(needs.retryTimeoutMs(), timeLeftMs()));
      if (problem === null) return;
      if (problem !== "connectTimedOut") await pause(TIMEOUTS_MS.retryPause);
    }
    report({ status: "failed", problem: "connectionLost" });
  }

  return {
    /** Never rejects: the outcome is the session's status. */
    async start(): Promise<void> {
      report({ status: "connecting" });
      let problem = await attempt(() => TIMEOUTS_MS.connect);
      for (let tries = 1; problem === "connectFailed" && tries < FIRST_CONNECT_ATTEMPTS; tries++) {
        await pause(TIMEOUTS_MS.retryPause);
        problem = await attempt(() => TIMEOUTS_MS.connect);
      }
      if (problem) report({ status: "failed", problem });
    },

    readyLink: () => (isReady ? link : null),

    /** Gives the next drop longer to come back, and has the services discovered afresh. */
    expectReboot(expected: boolean): void {
      isRebooting = expected;
    },

    async end(): Promise<void> {
      isWanted = false;
      isReady = false;
      if (!link?.isOpen()) return;
      const closing = link.close();
      // Holding a turn keeps a quick second tap from connecting while this link is still closing.
      await needs.takeTurn(() => closing);
    },
  };
}

export type Session = ReturnType<typeof createSession>;
