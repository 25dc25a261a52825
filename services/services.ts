import { openDatabase } from "@/database/database";
import type { Ports } from "@/ports/ports";
import { createSteadyClock } from "@/utils/steadyClock";

import { createBackup } from "./backup/backup";
import { createCampaigns } from "./campaigns/campaigns";
import { createCertificates } from "./certificates/certificates";
import { createChecks } from "./checks/checks";
import type { Core } from "./core";
import { createDirectory } from "./directory/directory";
import { createFirmware } from "./firmware/firmware";
import { createConnections } from "./instruments/connections";
import { createLock } from "./instruments/lock";
import { createParameters } from "./instruments/parameters";
import { createRegistry } from "./instruments/registry";
import { createScanner } from "./instruments/scanner";
import { createThresholds } from "./instruments/thresholds";
import { createZeroing } from "./instruments/zeroing";
import { announceAlarms } from "./live/alarmNotices";
import { createConditions } from "./live/conditions";
import { createLive } from "./live/live";
import { createPlacement } from "./live/placement";
import { createNotices } from "./notices";
import { createRecorder } from "./recording/recorder";
import { createReports } from "./reports/reports";
import type { SettingsService } from "./settings/settingsService";

/** Opens the database and builds every service, each on those before it. */
export async function createServices(ports: Ports, settings: SettingsService) {
  const database = await openDatabase(ports.sqlite);
  const notices = createNotices();
  const core: Core = { ports, settings, database, notices, clock: createSteadyClock() };

  const registry = createRegistry(database);
  await registry.load();
  const connections = createConnections(core, registry);
  const conditions = createConditions(core, connections);
  const live = createLive(core, { connections, registry, conditions });
  const recorder = createRecorder(core, { live, connections, conditions });
  const reports = createReports(core);
  announceAlarms(core, live);

  // A full disk must not keep the app from starting: deleting a campaign is the way out of it.
  await recorder.recoverFromCrash().catch(notices.report);
  try {
    reports.removeLeftovers();
  } catch (error) {
    notices.report(error);
  }

  return {
    ...core,
    registry,
    connections,
    conditions,
    live,
    recorder,
    reports,
    scanner: createScanner(core),
    parameters: createParameters(connections),
    thresholds: createThresholds(connections, registry),
    lock: createLock(core, connections),
    zeroing: createZeroing(connections, live),
    placement: createPlacement(live, registry),
    firmware: createFirmware(core, { connections, registry, recorder }),
    checks: createChecks(core, { live, recorder, connections }),
    campaigns: createCampaigns(core, recorder),
    directory: createDirectory(core, recorder),
    certificates: createCertificates(core),
    backup: createBackup(core, recorder, registry),
  };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
