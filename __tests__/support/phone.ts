import fs from "node:fs";

import { sql } from "drizzle-orm";

import { BRITISH, createNodePhone } from "@/dev/node/phone";
import { createSimulator } from "@/dev/simulator/simulator";
import { channelIdOf, instrumentIdOf } from "@/domain/instruments/instrument";
import { NO_JOB } from "@/domain/records/campaign";
import { createLauncher } from "@/services/launcher";

import { scratchFolder } from "./scratch";
import { finish, pass, restartClock, seconds } from "./time";

export const AMERICAN = { ...BRITISH, regionCode: "US", measurementSystem: "us" };
export const GERMAN = {
  languageCodes: ["de"],
  regionCode: "DE",
  measurementSystem: "metric",
  decimalSeparator: ",",
};

/**
 * The app's services on a simulated phone. `connected` and `nearby` are instruments around it,
 * and `prepare` may change the phone before the app starts.
 */
export async function startPhone(options = {}) {
  const { connected = [], nearby = [], locale, folder = scratchFolder(), now, prepare } = options;
  restartClock(now);
  const simulator = createSimulator([...connected, ...nearby]);
  const { ports, observed } = createNodePhone(folder, simulator, locale);
  prepare?.({ ports, simulator, folder });

  const launcher = createLauncher(ports);
  await launcher.start();
  const { services } = launcher.store.getState();

  const phone = {
    ...services,
    launcher,
    ports,
    observed,
    simulator,
    folder,
    probe: simulator.instrument,

    connect(blueprint) {
      const { bleId } = simulator.instrument(blueprint);
      return services.connections.connect({ ...blueprint, id: instrumentIdOf(blueprint), bleId });
    },
    connection: (blueprint) =>
      services.connections.store.getState().connections[instrumentIdOf(blueprint)],
    channel: (blueprint, index = 0) =>
      services.live.store.getState().channels.find(({ id }) => id === channelId(blueprint, index)),
    tile: (blueprint, index = 0) =>
      services.live.store.getState().tiles[channelId(blueprint, index)],
    outcome: (name) =>
      Object.entries(services.live.store.getState().outcomes).find(([key]) =>
        key.startsWith(name),
      )?.[1],

    async startRecording(plan = {}) {
      await services.recorder.start({
        job: NO_JOB,
        intervalSeconds: 1,
        durationSeconds: null,
        ...plan,
      });
      return services.recorder.store.getState().recording.campaign.id;
    },
    async record(milliseconds, plan) {
      const id = await phone.startRecording(plan);
      await pass(milliseconds);
      await services.recorder.stop();
      return id;
    },
    latestCampaign: async () => services.campaigns.open((await services.campaigns.list({}))[0].id),

    rows: (query) => services.database.read((handle) => handle.values(sql.raw(query))),
    sharedText: () => fs.readFileSync(observed.sharedPaths.at(-1), "utf8"),

    /** Kills the app without warning, and starts it again. */
    restart: (changes) =>
      startPhone({
        nearby: [...connected, ...nearby],
        locale,
        folder,
        now: Date.now(),
        ...changes,
      }),
  };

  if (services) simulator.followChecks(services);
  for (const blueprint of connected) await finish(phone.connect(blueprint));
  if (connected.length > 0) await pass(seconds(1));
  return phone;
}

export const channelId = (blueprint, index = 0) => channelIdOf(instrumentIdOf(blueprint), index);
export const unwatched = () => ({ signal: new AbortController().signal, onProgress() {} });
