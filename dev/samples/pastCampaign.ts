import { SECOND_MS } from "@/constants/time";
import {
  completeCampaign,
  insertCampaign,
  insertSlot,
  saveSeries,
} from "@/database/queries/recording";
import { SEA_LEVEL_BAR } from "@/domain/air/atmosphere";
import { instrumentIdOf } from "@/domain/instruments/instrument";
import { calculate, type LiveChannel, seriesFrom } from "@/domain/live/calculations";
import { channelSeries } from "@/domain/measurement/series";
import type { Campaign, Job } from "@/domain/records/campaign";
import { decodeDescription } from "@/protocol/description";
import { rememberedChannel } from "@/services/instruments/registry";
import type { Services } from "@/services/services";

import type { Blueprint } from "../simulator/blueprints";
import type { Spot } from "../simulator/plant";
import { seededRandom } from "../simulator/random";
import {
  type PlantTime,
  type PlantValues,
  type ScenarioName,
  SCENARIOS,
} from "../simulator/scenarios";
import { descriptionBytes } from "../simulator/wire";

export interface PastCampaign {
  job: Job;
  blueprints: Blueprint[];
  /** One of the simulator's by name, or a system of the caller's own. */
  scenario: ScenarioName | ((time: PlantTime) => PlantValues);
  startedAt: number;
  intervalSeconds: number;
  slots: number;
}

const CONDITIONS = { refrigerant: "R-410A", atmosphereBar: SEA_LEVEL_BAR } as const;
const NOISE = 0.04;

function channelsOf(blueprint: Blueprint): (LiveChannel & { reads: Spot })[] {
  const description = decodeDescription(Uint8Array.from(descriptionBytes(blueprint)));
  return blueprint.channels.flatMap(({ reads }, index) => {
    const described = description?.channels[index];
    if (!described) return [];
    const channel = rememberedChannel(instrumentIdOf(blueprint), described, undefined);
    return {
      ...channel,
      reads,
      series: channelSeries(channel, { ...blueprint, kind: description.kind }),
    };
  });
}

/** Stores a finished campaign as the recorder would have, without the wait. */
export function addPastCampaign(
  { database, ports }: Services,
  past: PastCampaign,
): Promise<Campaign> {
  const { job, scenario, startedAt, intervalSeconds, slots } = past;
  const plantAt = typeof scenario === "string" ? SCENARIOS[scenario] : scenario;
  const channels = past.blueprints.flatMap(channelsOf);
  const series = seriesFrom(channels);
  const numbers = new Map(series.map(({ key }, number) => [key, number]));
  const random = seededRandom(slots);

  function valuesAt(seconds: number): [number, number][] {
    const plant = plantAt({ seconds, heldSeconds: 0 });
    const measured = channels.map(({ series, reads }) => ({
      series,
      outcome: plant[reads] + NOISE * (random() - 0.5),
    }));
    const valueOf = ({ id }: { id: string }) =>
      measured.find((one) => one.series.key === id)?.outcome ?? null;
    const calculated = calculate({ ...CONDITIONS, channels, valueOf, decayOf: random });
    return [...measured, ...calculated].flatMap(({ series: { key }, outcome }) =>
      typeof outcome === "number" ? [[numbers.get(key) ?? 0, outcome]] : [],
    );
  }

  return database.write(async (handle) => {
    const id = ports.cryptography.newUuid();
    const campaign = await insertCampaign(handle, {
      ...job,
      ...CONDITIONS,
      id,
      status: "recording",
      startedAt,
      intervalSeconds,
    });
    for (const [number, one] of series.entries()) await saveSeries(handle, campaign, number, one);
    for (let slot = 0; slot < slots; slot++) {
      const seconds = slot * intervalSeconds;
      await insertSlot(handle, campaign, startedAt + seconds * SECOND_MS, valuesAt(seconds));
    }
    await completeCampaign(handle, campaign, startedAt + (slots - 1) * intervalSeconds * SECOND_MS);
    return campaign;
  });
}
