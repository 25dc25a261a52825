import fc from "fast-check";

import { removeScratchFolders } from "./scratch";

fc.configureGlobal({ seed: 410, numRuns: 200 });

afterAll(removeScratchFolders);
