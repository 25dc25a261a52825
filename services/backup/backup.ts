import {
  type BackupInfo,
  copyDatabase,
  prepareBackup,
  usedBytes,
  withBackupAttached,
  writeBackupInfo,
} from "@/database/backup/backupFile";
import { compareWithBackup, type Comparison } from "@/database/backup/compare";
import { mergeBackup, type Preference } from "@/database/backup/merge";
import { Problem } from "@/domain/problem";
import type { SqlConnection } from "@/ports/sqlite";

import type { Core } from "../core";
import type { Registry } from "../instruments/registry";
import type { Recorder } from "../recording/recorder";
import { fileName } from "../reports/fileName";
import { readPortableSettings } from "../settings/settings";

/** A checked copy of the file that the user chose, waiting for the go-ahead. */
export interface PendingImport extends BackupInfo, Comparison {
  uri: string;
  settingsDiffer: boolean;
}

type OnProgress = (fraction: number) => void;

const PROGRESS_INTERVAL_MS = 200;
/** An import is written twice: to the write-ahead log, and from there into the database. */
const IMPORT_SPACE_FACTOR = 2;

export function createBackup(
  { ports, database, settings, notices }: Core,
  recorder: Recorder,
  registry: Registry,
) {
  const { files, sqlite, locale } = ports;
  const portable = (json: string) => JSON.stringify(readPortableSettings(json, locale));
  const ownSettingsJson = () => portable(JSON.stringify(settings.store.getState()));

  async function withFile<Result>(uri: string, work: (file: SqlConnection) => Promise<Result>) {
    const file = await sqlite.openFile(uri);
    try {
      return await work(file);
    } finally {
      await file.close();
    }
  }

  function requireSpace(bytes: number): void {
    if (files.freeBytes() < bytes) throw new Problem("storageFull");
  }

  function requireNoRecording(): void {
    if (recorder.isBusy()) throw new Problem("importWhileRecording");
  }

  async function writeFile(uri: string, createdAt: number, onProgress: OnProgress): Promise<void> {
    const expectedBytes = await database.read(usedBytes);
    requireSpace(expectedBytes);
    const showGrowth = () => onProgress(Math.min(files.sizeInBytes(uri) / expectedBytes, 1));
    const timer = setInterval(showGrowth, PROGRESS_INTERVAL_MS);
    try {
      await database.read((handle) => copyDatabase(handle, sqlite.pathOf(uri)));
      const info = { createdAt, settingsJson: ownSettingsJson() };
      await withFile(uri, (file) => writeBackupInfo(file, info));
    } catch (error) {
      files.remove(uri);
      throw error;
    } finally {
      clearInterval(timer);
    }
  }

  async function inspect(uri: string): Promise<PendingImport> {
    const fileBytes = files.sizeInBytes(uri);
    if (fileBytes === 0) throw new Problem("backupEmpty");
    const info = await withFile(uri, (file) => prepareBackup(file, fileBytes));
    const comparison = await withBackupAttached(database, sqlite.pathOf(uri), () =>
      database.read(compareWithBackup),
    );
    const settingsDiffer = portable(info.settingsJson) !== ownSettingsJson();
    return { ...info, ...comparison, uri, settingsDiffer };
  }

  return {
    async exportAndShare(onProgress: OnProgress): Promise<void> {
      const createdAt = Date.now();
      const uri = files.uriOf("exports", fileName(["sightglass", "backup"], createdAt, "sqlite"));
      files.remove(uri);
      await writeFile(uri, createdAt, onProgress);
      await ports.shareSheet.share(uri, "application/octet-stream");
    },

    /** Null if the user chose no file. Nothing on the phone changes yet. */
    async pickAndInspect(): Promise<PendingImport | null> {
      requireNoRecording();
      const pickedUri = await ports.filePicker.pick();
      if (pickedUri === null) return null;
      const uri = files.uriOf("exports", `import-${ports.cryptography.newUuid()}`);
      await files.move(pickedUri, uri);
      return inspect(uri).catch((error: unknown) => {
        files.remove(uri);
        throw error;
      });
    },

    async merge(pending: PendingImport, preference: Preference, onProgress: OnProgress) {
      requireNoRecording();
      requireSpace(IMPORT_SPACE_FACTOR * files.sizeInBytes(pending.uri));
      await withBackupAttached(database, sqlite.pathOf(pending.uri), () =>
        database.write((handle) => mergeBackup(handle, preference, onProgress)),
      );
      await registry.load().catch(notices.report);
    },

    adoptSettings: ({ settingsJson }: PendingImport) =>
      settings.update(readPortableSettings(settingsJson, locale)),

    /** Removes our copy of the file. */
    discard: (pending: PendingImport) => files.remove(pending.uri),
  };
}
