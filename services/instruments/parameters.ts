import type { ParameterSetting } from "@/domain/instruments/parameter";
import { problemCodeOf } from "@/domain/problem";
import { commands } from "@/protocol/commands";

import type { Connections } from "./connections";

export function createParameters(connections: Connections) {
  async function read(instrumentId: string): Promise<ParameterSetting[]> {
    const link = connections.linkTo(instrumentId);
    const settings: ParameterSetting[] = [];
    for (const parameter of connections.store.getState().parameters[instrumentId] ?? []) {
      settings.push({ parameter, value: await link.send(commands.readParameter(parameter)) });
    }
    return settings;
  }

  async function writeOne(instrumentId: string, { parameter, value }: ParameterSetting) {
    try {
      await connections.linkTo(instrumentId).send(commands.writeParameter(parameter, value));
    } catch (error) {
      // One refused value does not stop the others: the read-back shows what was kept.
      if (problemCodeOf(error) !== "instrumentRefused") throw error;
    }
  }

  /** Writes, then reads everything back. `kept` lists the values that did not change as asked. */
  async function write(instrumentId: string, changes: ParameterSetting[]) {
    for (const change of changes) await writeOne(instrumentId, change);
    await connections.refreshVitals(instrumentId);

    const settings = await read(instrumentId);
    const kept = settings.filter(({ parameter, value }) =>
      changes.some((asked) => asked.parameter.id === parameter.id && asked.value !== value),
    );
    return { settings, kept };
  }

  return { read, write };
}
