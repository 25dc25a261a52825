import { PermissionsAndroid, Platform } from "react-native";
import BackgroundService from "react-native-background-actions";

import { SECOND_MS } from "@/constants/time";
import type { BackgroundRecording, RecordingNotice } from "@/ports/backgroundRecording";
import { withDeadline } from "@/utils/deadline";
import { createTaskQueue } from "@/utils/taskQueue";

import { mayConnect } from "./bluetooth/androidPermissions";

const ANDROID_13 = 33;
const START_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Resolves once the service runs our task. The library's own promise resolves sooner, even for a
 * start that Android then refuses, and stopping a service that is still starting crashes the app.
 */
function launchService({ title, text }: RecordingNotice): Promise<void> {
  return new Promise((resolve, reject) => {
    function runUntilStopped(): Promise<void> {
      resolve();
      return new Promise(() => undefined);
    }

    BackgroundService.start(runUntilStopped, {
      taskName: "recording",
      taskTitle: title,
      taskDesc: text,
      // plugins/withRecordingService.js adds this drawable.
      taskIcon: { name: "ic_recording", type: "drawable" },
      foregroundServiceType: ["connectedDevice"],
    }).catch(reject);
  });
}

async function startService(notice: RecordingNotice): Promise<void> {
  // Without this permission, Android 14 crashes the app where JavaScript cannot catch it.
  if (!(await mayConnect())) throw new Error("The Bluetooth permission is missing");
  const neverStarted = () => new Error("The foreground service did not start");
  await withDeadline(launchService(notice), START_TIMEOUT_MS, neverStarted);
}

/** Android drops a notice that was posted before the user allowed notifications. */
async function postNoticeAgain(): Promise<void> {
  if (BackgroundService.isRunning()) await BackgroundService.updateNotification({});
}

/** A connected-device foreground service. Its pending task holds the wake lock and keeps timers going. */
function createForegroundService(): BackgroundRecording {
  const enqueue = createTaskQueue();

  return {
    async start(notice) {
      await enqueue(() => startService(notice));
      // Asked afterwards: a refusal only hides the notice, and must not hold up the service.
      if (Number(Platform.Version) >= ANDROID_13) {
        await PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS");
        await enqueue(postNoticeAgain);
      }
    },
    stop: () => enqueue(() => BackgroundService.stop()),
  };
}

export function createBackgroundRecording(): BackgroundRecording {
  if (Platform.OS === "android") return createForegroundService();
  // On iOS, the bluetooth-central background mode wakes the app for each reading by itself.
  return { start: () => Promise.resolve(), stop: () => Promise.resolve() };
}
