import { createStore } from "zustand/vanilla";

import type { Database } from "@/database/database";
import { listInstruments, saveInstrument } from "@/database/queries/instruments";
import {
  type Channel,
  type ChannelDescription,
  channelIdOf,
  type Instrument,
} from "@/domain/instruments/instrument";
import { NO_THRESHOLD } from "@/domain/measurement/threshold";

export type KnownInstruments = Record<string, Instrument>;

/** A channel as its instrument describes it now, with what the user has chosen for it before. */
export function rememberedChannel(
  instrumentId: string,
  described: ChannelDescription,
  known: Instrument | undefined,
): Channel {
  const id = channelIdOf(instrumentId, described.index);
  const before = known?.channels.find(
    (old) => old.id === id && old.quantity === described.quantity,
  );
  return {
    ...described,
    id,
    instrumentId,
    position: before?.positionChosenAt ? before.position : described.position,
    positionChosenAt: before?.positionChosenAt ?? null,
    threshold: before?.threshold ?? NO_THRESHOLD,
  };
}

function byId(instruments: Instrument[]): KnownInstruments {
  return Object.fromEntries(instruments.map((instrument) => [instrument.id, instrument]));
}

/** Every instrument that this phone has been connected to. Changes apply at once, then are stored. */
export function createRegistry(database: Database) {
  const store = createStore<KnownInstruments>(() => ({}));

  function save(instruments: Instrument[]): Promise<void> {
    store.setState(byId(instruments));
    return database.writeQuietly(async (handle) => {
      for (const instrument of instruments) await saveInstrument(handle, instrument);
    });
  }

  return {
    store,
    save,

    async load(): Promise<void> {
      store.setState(byId(await database.read(listInstruments)));
    },

    /** Takes the changes by channel id. */
    changeChannels(changes: Record<string, Partial<Channel>>): Promise<void> {
      const owners = Object.values(store.getState()).filter(({ channels }) =>
        channels.some(({ id }) => id in changes),
      );
      return save(
        owners.map((owner) => ({
          ...owner,
          channels: owner.channels.map((channel) => ({ ...channel, ...changes[channel.id] })),
        })),
      );
    },
  };
}

export type Registry = ReturnType<typeof createRegistry>;
