import { createStore } from "zustand/vanilla";

import { SECOND_MS } from "@/constants/time";
import { TIMEOUTS_MS } from "@/constants/timeouts";
import type { Instrument, InstrumentIdentity } from "@/domain/instruments/instrument";
import { MAX_CONNECTED_INSTRUMENTS } from "@/domain/limits";
import { Problem } from "@/domain/problem";
import { decodeFrame, type Frame } from "@/protocol/frame";
import { CHARACTERISTICS } from "@/protocol/gatt";
import { createListeners } from "@/utils/listeners";
import { createTaskQueue } from "@/utils/taskQueue";

import type { Core } from "../core";
import { type ConnectionState, isActive, isOnLive } from "./connectionState";
import { enrol } from "./enrol";
import { greet, readVitals } from "./handshake";
import type { Link } from "./link";
import type { Registry } from "./registry";
import { createSession, type Session, type SessionStatus } from "./session";

const VITALS_INTERVAL_MS = 10 * SECOND_MS;

/** The links to up to eight instruments. They live here, outside any screen. */
export function createConnections({ ports, clock, notices }: Core, registry: Registry) {
  const store = createStore<ConnectionState>(() => ({
    connections: {},
    vitals: {},
    parameters: {},
  }));
  const sessions = new Map<string, Session>();
  const polls = new Map<string, ReturnType<typeof setInterval>>();
  const frames = createListeners<{ instrumentId: string; frame: Frame }>();
  const takeTurn = createTaskQueue();
  let retriesForever = false;

  const all = () => Object.values(store.getState().connections);

  function linkTo(id: string): Link {
    const link = sessions.get(id)?.readyLink();
    if (!link) throw new Problem("notConnected");
    return link;
  }

  async function refreshVitals(id: string) {
    const vitals = await readVitals(linkTo(id), store.getState().parameters[id] ?? []);
    store.setState((state) => ({ vitals: { ...state.vitals, [id]: vitals } }));
    const known = registry.store.getState()[id];
    if (known && known.locked !== vitals.locked) {
      registry.save([{ ...known, locked: vitals.locked }]).catch(notices.report);
    }
    return vitals;
  }

  /** The first instrument to connect starts a new set of those "used last time". */
  function remember(instrument: Instrument): void {
    const earlierSet = all().some(isOnLive) ? [] : Object.values(registry.store.getState());
    const leaving = earlierSet.filter(
      ({ id, usedLastTime }) => usedLastTime && id !== instrument.id,
    );
    const changed = [instrument, ...leaving.map((other) => ({ ...other, usedLastTime: false }))];
    // A full disk must not keep a gauge from being read.
    registry.save(changed).catch(notices.report);
  }

  async function prepare(identity: InstrumentIdentity, link: Link): Promise<void> {
    const { id } = identity;
    const greeting = await greet(link, identity);
    remember(await enrol(link, identity, greeting, registry.store.getState()[id]));
    store.setState(({ vitals, parameters }) => ({
      vitals: { ...vitals, [id]: greeting.vitals },
      parameters: { ...parameters, [id]: greeting.description.parameters },
    }));
    link.subscribe(CHARACTERISTICS.readings, (bytes) => {
      const frame = decodeFrame(bytes);
      if (frame && link.isOpen()) frames.notify({ instrumentId: id, frame });
    });
  }

  function setStatus(instrument: InstrumentIdentity, status: SessionStatus): void {
    const { id } = instrument;
    clearInterval(polls.get(id));
    if (status.status === "connected") {
      // A missed poll leaves the last vitals showing, and a dropped link reports itself.
      const poll = () => void refreshVitals(id).catch(() => undefined);
      polls.set(id, setInterval(poll, VITALS_INTERVAL_MS));
    }
    store.setState(({ connections }) => ({
      connections: { ...connections, [id]: { ...status, instrument } },
    }));
  }

  function retryTimeoutMs(): number {
    const waiting = all().filter(({ status }) => status === "reconnecting").length;
    return Math.min(TIMEOUTS_MS.connect, Math.floor(TIMEOUTS_MS.reconnect / waiting));
  }

  /** Also cancels an attempt, or clears a failure. */
  function disconnect(id: string): void {
    clearInterval(polls.get(id));
    void sessions.get(id)?.end();
    sessions.delete(id);
    const others = all().filter(({ instrument }) => instrument.id !== id);
    store.setState({
      connections: Object.fromEntries(others.map((other) => [other.instrument.id, other])),
    });
  }

  /** Rejects only at the limit. Any other failure becomes that instrument's status. */
  async function connect(instrument: InstrumentIdentity): Promise<void> {
    if (isActive(store.getState().connections[instrument.id])) return;
    if (all().filter(isActive).length >= MAX_CONNECTED_INSTRUMENTS) {
      throw new Problem("connectionLimit");
    }
    disconnect(instrument.id);
    const session = createSession({
      bleId: instrument.bleId,
      radio: ports.radio,
      clock,
      takeTurn,
      retryTimeoutMs,
      retriesForever: () => retriesForever,
      prepare: (link) => prepare(instrument, link),
      onStatus: (status) => setStatus(instrument, status),
    });
    sessions.set(instrument.id, session);
    await session.start();
  }

  return {
    store,
    connect,
    disconnect,
    linkTo,
    refreshVitals,
    onFrame: frames.add,
    expectReboot: (id: string, expected: boolean) => sessions.get(id)?.expectReboot(expected),
    /** While a recording runs, a dropped link is retried until it ends. */
    setRetriesForever(forever: boolean): void {
      retriesForever = forever;
    },
  };
}

export type Connections = ReturnType<typeof createConnections>;
