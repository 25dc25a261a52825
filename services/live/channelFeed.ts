import type { Channel } from "@/domain/instruments/instrument";
import { alarmOf, createCrossingDetector } from "@/domain/live/alarm";
import { addCrossing, addValue, emptyHistory, type Trend, trendOf } from "@/domain/live/history";
import { EXPIRED, freshValueOf, type Reading, readingOf } from "@/domain/live/reading";
import { createDecayMeter } from "@/domain/live/vacuumDecay";
import type { Alarm, AlarmCrossing } from "@/domain/measurement/threshold";
import type { Frame } from "@/protocol/frame";

/** Flat, so that a tile can tell cheaply whether anything of its own has changed. */
export interface TileState {
  state: Reading["state"];
  value: number | null;
  trend: Trend | null;
  alarm: Alarm | null;
}

/** All that Live remembers of one channel. */
export function createChannelFeed() {
  const history = emptyHistory();
  const decay = createDecayMeter();
  let isNewCrossing = createCrossingDetector();
  let latest = { reading: EXPIRED, alarmBit: false, expiresAt: -Infinity };

  function readingAt(at: number): Reading {
    return at < latest.expiresAt ? latest.reading : EXPIRED;
  }

  function alarmAt(channel: Channel, at: number): AlarmCrossing | null {
    const reading = readingAt(at);
    const alarm = alarmOf(reading, channel.threshold, latest.alarmBit && reading !== EXPIRED);
    if (alarm === null) return null;
    const threshold = alarm === "instrument" ? null : channel.threshold[alarm];
    return { at, alarm, value: freshValueOf(reading), threshold };
  }

  /** Returns the crossing, if this frame is one. */
  function receive(channel: Channel, frame: Frame, at: number, lifetimeMs: number) {
    if (readingAt(at).state !== "fresh") history.inGap = true;
    const reading = readingOf(frame, channel);
    latest = { reading, alarmBit: frame.alarm, expiresAt: at + lifetimeMs };

    const value = freshValueOf(reading);
    if (value !== null) addValue(history, at, value);
    if (value !== null && channel.quantity === "vacuum") decay.add(at, value);

    const crossing = alarmAt(channel, at);
    // A faulty sensor says nothing of whether the value has come back inside.
    if (reading.state === "fault" && !crossing) return null;
    if (!isNewCrossing(crossing?.alarm ?? null, at) || !crossing) return null;
    addCrossing(history, crossing);
    return crossing;
  }

  function tileAt(channel: Channel, at: number): TileState {
    const reading = readingAt(at);
    const value = freshValueOf(reading);
    return {
      state: reading.state,
      value,
      trend: value === null ? null : trendOf(history, channel.quantity, value),
      alarm: alarmAt(channel, at)?.alarm ?? null,
    };
  }

  return {
    history,
    receive,
    readingAt,
    alarmAt,
    tileAt,
    decayPerMinute: decay.micronsPerMinute,
    /** For a channel that has left Live: an alarm that it comes back with is news again. */
    forgetAlarm(): void {
      isNewCrossing = createCrossingDetector();
    },
    expire(): void {
      latest.expiresAt = -Infinity;
    },
  };
}

export type ChannelFeed = ReturnType<typeof createChannelFeed>;
