import { PermissionsAndroid, Platform } from "react-native";
import BackgroundService from "react-native-background-actions";

import app from "@/app.json";
import type { BackgroundRecording, RecordingNotice } from "@/ports/backgroundRecording";
import { createTaskQueue } from "@/utils/taskQueue";

import { hasBluetoothPermissions } from "./bluetooth/androidPermissions";

const ANDROID_13 = 33;

/** A connected-device foreground service. Its pending task holds the wake lock and keeps timers going. */
function createForegroundService(): BackgroundRecording {
  const enqueue = createTaskQueue();

  async function startService({ title, text }: RecordingNotice): Promise<void> {
    // Without this permission, Android 14 crashes the app where JavaScript cannot catch it.
    if (!(await hasBluetoothPermissions())) return;
    await BackgroundService.start(() => new Promise<void>(() => undefined), {
      taskName: "recording",
      taskTitle: title,
      taskDesc: text,
      taskIcon: { name: "ic_launcher", type: "mipmap" },
      linkingURI: `${app.expo.scheme}://`,
      foregroundServiceType: ["connectedDevice"],
    });
  }

  return {
    async start(notice) {
      await enqueue(() => startService(notice));
      // Asked afterwards: a refusal only hides the notice, and must not hold up the service.
      if (Number(Platform.Version) >= ANDROID_13) {
        await PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS");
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
