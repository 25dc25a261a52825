import { AppRegistry, PermissionsAndroid } from "react-native";
import { RNBackgroundActions as service } from "react-native-background-actions/src/RNBackgroundActionsModule";

import { createBackgroundRecording } from "@/adapters/backgroundRecording";

import { describeOn, setUpAndroid } from "./platform";

// Only the library's native half is replaced.
jest.mock("react-native-background-actions/src/RNBackgroundActionsModule", () => ({
  RNBackgroundActions: { start: jest.fn(), stop: jest.fn(), updateNotification: jest.fn() },
  nativeEventEmitter: { addListener: jest.fn() },
}));

const NOTICE = { title: "Sightglass is recording", text: "Tap to see the readings." };

function runTask({ taskName }) {
  AppRegistry.startHeadlessTask(1, taskName, {});
}

function neverRunTask() {}

jest.useFakeTimers();
beforeEach(() => {
  jest.clearAllMocks();
  service.start.mockImplementation(runTask);
  setUpAndroid();
});

describeOn("iOS", () => {
  it("starts no service", async () => {
    await createBackgroundRecording().start(NOTICE);

    expect(service.start).not.toHaveBeenCalled();
  });
});

describeOn("Android", () => {
  it("starts a connected-device service", async () => {
    await createBackgroundRecording().start(NOTICE);

    expect(service.start.mock.lastCall[0].foregroundServiceType).toEqual(["connectedDevice"]);
  });

  it("shows the given notice", async () => {
    await createBackgroundRecording().start(NOTICE);

    expect(service.start.mock.lastCall[0]).toMatchObject({
      taskTitle: NOTICE.title,
      taskDesc: NOTICE.text,
    });
  });

  it("keeps the service running until it is told to stop", async () => {
    await createBackgroundRecording().start(NOTICE);

    await jest.runAllTimersAsync();

    expect(service.stop).not.toHaveBeenCalled();
  });

  it("stops the service", async () => {
    const recording = createBackgroundRecording();
    await recording.start(NOTICE);

    await recording.stop();

    expect(service.stop).toHaveBeenCalledTimes(1);
  });

  it("does not stop a service that is still starting", async () => {
    service.start.mockImplementation(neverRunTask);
    const recording = createBackgroundRecording();

    recording.start(NOTICE).catch(() => undefined);
    void recording.stop();
    await jest.advanceTimersByTimeAsync(1000);
    jest.clearAllTimers();

    expect(service.stop).not.toHaveBeenCalled();
  });

  it("fails when the system silently refuses the service", async () => {
    service.start.mockImplementation(neverRunTask);

    const failure = createBackgroundRecording().start(NOTICE).catch(String);
    await jest.runAllTimersAsync();

    expect(await failure).toMatch("did not start");
  });

  it("refuses to start without the Bluetooth permission", async () => {
    setUpAndroid({ granted: [] });

    await expect(createBackgroundRecording().start(NOTICE)).rejects.toThrow("permission");
  });

  it("starts although the user refuses notifications", async () => {
    setUpAndroid({ allows: false });

    await createBackgroundRecording().start(NOTICE);

    expect(service.start).toHaveBeenCalledTimes(1);
  });

  it("asks to show notifications from Android 13 on", async () => {
    const { asked } = setUpAndroid({ apiLevel: 33 });

    await createBackgroundRecording().start(NOTICE);

    expect(asked).toEqual(["android.permission.POST_NOTIFICATIONS"]);
  });

  it("asks for nothing up to Android 12", async () => {
    const { asked } = setUpAndroid({ apiLevel: 32 });

    await createBackgroundRecording().start(NOTICE);

    expect(asked).toEqual([]);
  });

  it("posts the notice again once the user has allowed it", async () => {
    await createBackgroundRecording().start(NOTICE);

    expect(service.updateNotification.mock.lastCall[0].taskTitle).toBe(NOTICE.title);
  });

  it("posts no notice for a recording that ended during the prompt", async () => {
    const recording = createBackgroundRecording();
    PermissionsAndroid.request.mockImplementation(() => recording.stop());

    await recording.start(NOTICE);

    expect(service.updateNotification).not.toHaveBeenCalled();
  });
});
