import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { ScreenWake } from "@/ports/device";

/** Both calls reject while Android has no activity, and then there is no screen to keep on. */
export const screenWake: ScreenWake = {
  hold: (reason) => void activateKeepAwakeAsync(reason).catch(() => undefined),
  release: (reason) => void deactivateKeepAwake(reason).catch(() => undefined),
};
