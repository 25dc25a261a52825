import { createPhonePorts } from "@/adapters/phonePorts";
import { createLauncher } from "@/services/launcher";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import { createBrowserStandIns } from "./browser/standIns";
import { DevApp } from "./DevApp";
import { createSimulator } from "./simulator/simulator";

const simulator = createSimulator();
const phone = createPhonePorts();

const launcher = createLauncher({
  ...phone,
  ...(Platform.OS === "web" && createBrowserStandIns()),
  radio: simulator.radio,
  firmwareFeed: process.env.EXPO_PUBLIC_FIRMWARE_FEED_URL
    ? phone.firmwareFeed
    : simulator.firmwareFeed,
});

// The recording service needs this permission, even for a radio that is simulated.
if (Platform.OS === "android") void phone.radio.requestPermission();

registerRootComponent(() => createElement(DevApp, { launcher, simulator }));
