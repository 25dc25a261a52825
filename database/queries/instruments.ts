import { eq } from "drizzle-orm";

import type { Instrument } from "@/domain/instruments/instrument";

import type { Handle } from "../database";
import { channels, instruments } from "../schema/instruments";

export async function listInstruments(handle: Handle): Promise<Instrument[]> {
  const allChannels = await handle.select().from(channels).orderBy(channels.index);
  const rows = await handle.select().from(instruments);
  return rows.map((row) => ({
    ...row,
    channels: allChannels.filter(({ instrumentId }) => instrumentId === row.id),
  }));
}

export async function saveInstrument(handle: Handle, instrument: Instrument): Promise<void> {
  const { channels: ownChannels, ...row } = instrument;
  await handle
    .insert(instruments)
    .values(row)
    .onConflictDoUpdate({ target: instruments.id, set: row });
  await handle.delete(channels).where(eq(channels.instrumentId, row.id));
  if (ownChannels.length > 0) await handle.insert(channels).values(ownChannels);
}
