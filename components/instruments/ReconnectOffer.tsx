import { useStore } from "zustand";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { MAX_CONNECTED_INSTRUMENTS } from "@/domain/limits";
import { useConnect } from "@/hooks/useConnect";
import { dotted } from "@/services/wording/format";

import { LinkCard } from "../base/LinkCard";

/** One tap for the instruments used last time. */
export function ReconnectOffer() {
  const { registry, scanner } = useServices();
  const { t } = useFormat();
  const connect = useConnect();
  const lastUsed = Object.values(useStore(registry.store))
    .filter(({ usedLastTime }) => usedLastTime)
    .sort((a, b) => a.lastSeen - b.lastSeen)
    .slice(-MAX_CONNECTED_INSTRUMENTS);
  if (lastUsed.length === 0) return null;

  /** Those in range go first: one that was left in the van would hold the others up. */
  function reconnect(): void {
    const nearbyIds = scanner.store.getState().nearby.map(({ id }) => id);
    lastUsed.filter(({ id }) => nearbyIds.includes(id)).forEach(connect);
    lastUsed.filter(({ id }) => !nearbyIds.includes(id)).forEach(connect);
  }

  const kinds = dotted(...lastUsed.map(({ kind }) => t(`kinds.${kind}`)));
  return (
    <LinkCard
      icon="history"
      title={t("instruments.reconnectLast")}
      lines={[kinds]}
      onPress={reconnect}
    />
  );
}
