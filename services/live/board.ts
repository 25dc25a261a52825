import {
  calculate,
  type CalculationInputs,
  clampsLookSwapped,
  type Conditions,
  type LiveChannel,
  type Outcome,
} from "@/domain/live/calculations";
import { addValue, emptyHistory, type History } from "@/domain/live/history";
import { freshValueOf, isLost, type Reading } from "@/domain/live/reading";
import type { SeriesValue } from "@/domain/measurement/series";

import { type ChannelFeed, createChannelFeed, type TileState } from "./channelFeed";

/** How things stood at one moment. */
export interface Snapshot {
  /** Every fresh channel and calculated value. */
  values: SeriesValue[];
  /** By channel id. */
  readings: Record<string, Reading>;
}

export interface Display {
  /** By channel id. */
  tiles: Record<string, TileState>;
  /** By series key. */
  outcomes: Record<string, Outcome>;
  clampsLookSwapped: boolean;
}

/** The latest readings of all channels, and what follows from them. */
export function createBoard(channels: () => LiveChannel[], conditions: () => Conditions) {
  const feeds: Record<string, ChannelFeed> = {};
  const calculatedHistories: Record<string, History> = {};
  const feedOf = (channelId: string) => (feeds[channelId] ??= createChannelFeed());

  function inputsAt(at: number): CalculationInputs {
    return {
      ...conditions(),
      channels: channels(),
      valueOf: ({ id }) => freshValueOf(feedOf(id).readingAt(at)),
      decayOf: ({ id }) => feedOf(id).decayPerMinute(),
    };
  }

  function snapshotAt(at: number): Snapshot {
    const inputs = inputsAt(at);
    const candidates = [
      ...channels().map((channel) => ({
        series: channel.series,
        outcome: inputs.valueOf(channel),
      })),
      ...calculate(inputs),
    ];
    return {
      values: candidates.flatMap(({ series, outcome }) =>
        typeof outcome === "number" ? [{ series, value: outcome }] : [],
      ),
      readings: Object.fromEntries(channels().map(({ id }) => [id, feedOf(id).readingAt(at)])),
    };
  }

  function displayAt(at: number): Display {
    const inputs = inputsAt(at);
    return {
      tiles: Object.fromEntries(channels().map((one) => [one.id, feedOf(one.id).tileAt(one, at)])),
      outcomes: Object.fromEntries(calculate(inputs).map((one) => [one.series.key, one.outcome])),
      clampsLookSwapped: clampsLookSwapped(inputs),
    };
  }

  /** Channels add to their history frame by frame; calculated values do so here. */
  function rememberOutcomes(outcomes: Display["outcomes"], at: number): void {
    for (const key of Object.keys({ ...calculatedHistories, ...outcomes })) {
      const history = (calculatedHistories[key] ??= emptyHistory());
      const outcome = outcomes[key];
      if (typeof outcome === "number") addValue(history, at, outcome);
      else history.inGap = true;
    }
  }

  return {
    feedOf,
    snapshotAt,
    displayAt,
    rememberOutcomes,
    historyOf: (key: string) => feeds[key]?.history ?? calculatedHistories[key] ?? emptyHistory(),
    isEveryChannelLost: (at: number) =>
      channels().every(({ id }) => isLost(feedOf(id).readingAt(at))),
  };
}
