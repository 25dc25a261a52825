import { orderOfVersions } from "@/domain/firmware/version";
import { MAX_FIRMWARE_BYTES } from "@/domain/limits";
import { Problem, type ProblemCode, problemCodeOf } from "@/domain/problem";
import type { FirmwareRelease } from "@/ports/firmwareFeed";

import type { Core } from "../core";
import { createHeldPackages, type PackageLabel } from "./heldPackages";
import { installAndReconnect } from "./install";
import { transferPackage } from "./transfer";
import type { Connections } from "../instruments/connections";
import { refuseIfLocked } from "../instruments/lock";
import type { Registry } from "../instruments/registry";
import type { Recorder } from "../recording/recorder";

export const LEAST_UPDATE_BATTERY_PERCENT = 30;

export interface FirmwareOffer {
  /** The feed's newest or, when the feed does not answer, the one held on the phone. */
  available: FirmwareRelease | PackageLabel | null;
  feedProblem: ProblemCode | null;
}

export type UpdateProgress =
  { step: "checking" | "downloading" | "restarting" } | { step: "transferring"; percent: number };

interface UpdateTask {
  signal: AbortSignal;
  onProgress: (progress: UpdateProgress) => void;
}

interface FirmwareNeeds {
  connections: Connections;
  registry: Registry;
  recorder: Recorder;
}

export function createFirmware(
  { ports }: Core,
  { connections, registry, recorder }: FirmwareNeeds,
) {
  const held = createHeldPackages(ports);
  const updating = new Set<string>();

  async function findOffer(model: string): Promise<FirmwareOffer> {
    try {
      return { available: await ports.firmwareFeed.newestRelease(model), feedProblem: null };
    } catch (error) {
      return { available: held.newestFor(model), feedProblem: problemCodeOf(error) };
    }
  }

  async function requireReady(id: string): Promise<void> {
    if (recorder.isBusy()) throw new Problem("updateWhileRecording");
    const { batteryPercent } = await refuseIfLocked(connections, id);
    if (batteryPercent === null) throw new Problem("batteryUnknown");
    if (batteryPercent < LEAST_UPDATE_BATTERY_PERCENT) throw new Problem("batteryTooLow");
  }

  async function obtain(wanted: FirmwareRelease | PackageLabel): Promise<Uint8Array> {
    const heldBytes = await held.readChecked(wanted);
    if (heldBytes) return heldBytes;
    if (!("url" in wanted)) throw new Problem("downloadCorrupt");

    const bytes = await ports.firmwareFeed.download(wanted);
    if (bytes.length > MAX_FIRMWARE_BYTES) throw new Problem("packageTooLarge");
    const checksum = await ports.cryptography.sha256Hex(bytes);
    if (checksum !== wanted.checksum) throw new Problem("downloadCorrupt");
    held.keep(wanted, bytes);
    return bytes;
  }

  async function runUpdate(id: string, wanted: PackageLabel, { signal, onProgress }: UpdateTask) {
    onProgress({ step: "checking" });
    await requireReady(id);
    onProgress({ step: "downloading" });
    const bytes = await obtain(wanted);
    if (signal.aborted) return "cancelled";

    let shownPercent = -1;
    function showTransfer(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent !== shownPercent) onProgress({ step: "transferring", percent });
      shownPercent = percent;
    }
    const task = { signal, onProgress: showTransfer };
    await transferPackage(connections.linkTo(id), { ...wanted, bytes }, task);
    if (signal.aborted) return "cancelled";

    onProgress({ step: "restarting" });
    await installAndReconnect(connections, id);
    const running = registry.store.getState()[id]?.firmware ?? "";
    if (orderOfVersions(running, wanted.version) !== 0) throw new Problem("versionUnchanged");
    return "updated";
  }

  return {
    findOffer,
    async update(id: string, wanted: PackageLabel, task: UpdateTask) {
      if (updating.has(id)) throw new Problem("updateRunning");
      updating.add(id);
      ports.screenWake.hold("firmware");
      try {
        return await runUpdate(id, wanted, task);
      } finally {
        updating.delete(id);
        if (updating.size === 0) ports.screenWake.release("firmware");
      }
    },
  };
}
