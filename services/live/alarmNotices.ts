import type { Core } from "../core";
import type { Live } from "./live";
import { dotted } from "../wording/format";
import { seriesName } from "../wording/labels";

/** Says what a vibration was for, since the tile may be on another screen. */
export function announceAlarms({ settings, notices }: Core, live: Live): void {
  live.onCrossing(({ series, crossing }) => {
    const format = settings.formatStore.getState();
    notices.warn(dotted(seriesName(format, series), format.t(`alarms.spoken.${crossing.alarm}`)));
  });
}
