import { createStore } from "zustand/vanilla";

import { atmosphereBarAt } from "@/domain/air/atmosphere";
import type { Conditions } from "@/domain/live/calculations";
import { Problem } from "@/domain/problem";
import { findRefrigerant, type RefrigerantName } from "@/domain/refrigerants/refrigerant";

import type { Core } from "../core";
import type { Connections } from "../instruments/connections";
import { type ConnectionState, isOnLive } from "../instruments/connectionState";

const RECENT_REFRIGERANTS = 5;

interface ConditionsState extends Conditions {
  altitudeMetres: number;
  /** True for the length of a campaign. */
  isFixed: boolean;
}

/** The refrigerants that connected instruments are set to, as they spell them. */
export function refrigerantSettings({ connections, vitals }: ConnectionState): string[] {
  return Object.values(connections)
    .filter(isOnLive)
    .flatMap(({ instrument }) => vitals[instrument.id]?.refrigerant ?? []);
}

/** The refrigerant and the atmosphere that every calculation uses. */
export function createConditions({ settings, notices }: Core, connections: Connections) {
  function fromSettings(): ConditionsState {
    const { refrigerant, altitudeMetres } = settings.store.getState();
    const atmosphereBar = atmosphereBarAt(altitudeMetres);
    return { refrigerant, altitudeMetres, atmosphereBar, isFixed: false };
  }

  const store = createStore(fromSettings);

  async function chooseRefrigerant(refrigerant: RefrigerantName): Promise<void> {
    if (store.getState().isFixed) throw new Problem("refrigerantFixed");
    const recent = new Set([refrigerant, ...settings.store.getState().recentRefrigerants]);
    const recentRefrigerants = [...recent].slice(0, RECENT_REFRIGERANTS);
    await settings.update({ refrigerant, recentRefrigerants });
  }

  settings.store.subscribe(() => {
    if (!store.getState().isFixed) store.setState(fromSettings());
  });

  connections.store.subscribe((state) => {
    const { refrigerant, isFixed } = store.getState();
    if (refrigerant !== null || isFixed) return;
    const adopted = refrigerantSettings(state).map(findRefrigerant).find(Boolean);
    if (adopted) chooseRefrigerant(adopted).catch(notices.report);
  });

  return {
    store,
    chooseRefrigerant,
    fix: (overrides: Partial<Conditions>) => store.setState({ ...overrides, isFixed: true }),
    release: () => store.setState(fromSettings()),
  };
}

export type ConditionsService = ReturnType<typeof createConditions>;
