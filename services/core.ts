import type { Database } from "@/database/database";
import type { Ports } from "@/ports/ports";
import type { SteadyClock } from "@/utils/steadyClock";

import type { Notices } from "./notices";
import type { SettingsService } from "./settings/settingsService";

/** What any service may build on. */
export interface Core {
  ports: Ports;
  clock: SteadyClock;
  database: Database;
  settings: SettingsService;
  notices: Notices;
}
