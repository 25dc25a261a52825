import { createStore } from "zustand/vanilla";

import { channelIdOf } from "@/domain/instruments/instrument";
import { type LiveChannel, seriesFrom } from "@/domain/live/calculations";
import { freshValueOf, isLost, lifetimeMs } from "@/domain/live/reading";
import { channelSeries, type Series } from "@/domain/measurement/series";
import type { AlarmCrossing } from "@/domain/measurement/threshold";
import type { Frame } from "@/protocol/frame";
import { createListeners } from "@/utils/listeners";

import type { Core } from "../core";
import { createBoard, type Display } from "./board";
import type { ConditionsService } from "./conditions";
import type { Connections } from "../instruments/connections";
import { channelsOnLive, isOnLive } from "../instruments/connectionState";
import type { Registry } from "../instruments/registry";

export interface LiveState extends Display {
  /** These two change only with connections, positions and thresholds, never with a frame. */
  channels: LiveChannel[];
  series: Series[];
}

/** Screens are told this often, however fast frames arrive. */
const DISPLAY_INTERVAL_MS = 150;

interface LiveNeeds {
  connections: Connections;
  registry: Registry;
  conditions: ConditionsService;
}

/** Turns frames into readings, alarms and calculated values, whichever screen is open. */
export function createLive(
  { clock, ports }: Core,
  { connections, registry, conditions }: LiveNeeds,
) {
  let channels: LiveChannel[] = [];
  const board = createBoard(() => channels, conditions.store.getState);
  const store = createStore<LiveState>(() => ({ channels, series: [], ...board.displayAt(0) }));
  const aboutToChange = createListeners();
  const crossings = createListeners<{ series: Series; crossing: AlarmCrossing }>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let displayedAt = 0;

  function display(changes?: Partial<LiveState>): void {
    displayedAt = clock.now();
    clearTimeout(timer);
    if (channels.length > 0) timer = setTimeout(() => display(), DISPLAY_INTERVAL_MS);
    const shown = board.displayAt(displayedAt);
    board.rememberOutcomes(shown.outcomes, displayedAt);
    store.setState({ ...changes, ...shown });
  }

  function followInstruments(): void {
    aboutToChange.notify();
    const state = connections.store.getState();
    const known = registry.store.getState();
    for (const { id, instrumentId } of channels) {
      const connection = state.connections[instrumentId];
      if (connection?.status !== "connected") board.feedOf(id).expire();
      if (!isOnLive(connection)) board.feedOf(id).forgetAlarm();
    }
    channels = channelsOnLive(state, known).flatMap((channel) => {
      const instrument = known[channel.instrumentId];
      return instrument ? [{ ...channel, series: channelSeries(channel, instrument) }] : [];
    });
    display({ channels, series: seriesFrom(channels) });
  }

  function receive({ instrumentId, frame }: { instrumentId: string; frame: Frame }): void {
    const id = channelIdOf(instrumentId, frame.channelIndex);
    const channel = channels.find((candidate) => candidate.id === id);
    if (channel?.quantity !== frame.quantity) return;

    aboutToChange.notify();
    const at = clock.now();
    const samplingMs = connections.store.getState().vitals[instrumentId]?.samplingIntervalMs ?? 0;
    const feed = board.feedOf(id);
    const wasLost = isLost(feed.readingAt(at));
    const crossing = feed.receive(channel, frame, at, lifetimeMs(samplingMs));
    if (crossing) {
      ports.vibrator.vibrate();
      crossings.notify({ series: channel.series, crossing });
    }
    // Told at once, because a recording counts the time without channels until it hears of one.
    const isBack = wasLost && !isLost(feed.readingAt(at));
    // In the background, timers may stand still while frames keep coming.
    if (isBack || at - displayedAt > DISPLAY_INTERVAL_MS) display();
  }

  connections.onFrame(receive);
  registry.store.subscribe(followInstruments);
  connections.store.subscribe((state, before) => {
    if (state.connections !== before.connections) followInstruments();
  });

  return {
    store,
    /** Its times, like those of crossings and snapshots, are the steady clock's. */
    historyOf: board.historyOf,
    snapshotAt: board.snapshotAt,
    isEveryChannelLost: () => board.isEveryChannelLost(clock.now()),
    currentValue: (channelId: string) =>
      freshValueOf(board.feedOf(channelId).readingAt(clock.now())),
    /** The alarms that are on right now, which a recording that starts now would otherwise miss. */
    standingAlarms: () =>
      channels.flatMap((channel) => {
        const crossing = board.feedOf(channel.id).alarmAt(channel, clock.now());
        return crossing ? [{ series: channel.series, crossing }] : [];
      }),
    /** The last chance to take a snapshot of any moment since the change before. */
    onAboutToChange: aboutToChange.add,
    onCrossing: crossings.add,
  };
}

export type Live = ReturnType<typeof createLive>;
