import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { createPhonePorts } from "@/adapters/phonePorts";
import { App } from "@/app/App";
import { createLauncher } from "@/services/launcher";

const launcher = createLauncher(createPhonePorts());

// The app hides the splash screen once its fonts and database are ready.
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { launcher }));
