/** Exports the release entry to Android and iOS bytecode, and checks what went into it. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

const PLATFORMS = ["android", "ios"];
const NEVER_SHIPPED = /^\/?(dev|server|bench|scripts|__tests__|node_modules\/sightglass-\w+)\//;
const sourceMap = z.object({ sources: z.array(z.string()) });

function sourcesOf(platform: string): string[] {
  const folder = path.join("dist/_expo/static/js", platform);
  const maps = readdirSync(folder).filter((name) => name.endsWith(".hbc.map"));
  return maps.flatMap(
    (name) => sourceMap.parse(JSON.parse(readFileSync(path.join(folder, name), "utf8"))).sources,
  );
}

const options = [...PLATFORMS.flatMap((platform) => ["--platform", platform]), "--source-maps"];
execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...options], {
  stdio: "inherit",
});

for (const platform of PLATFORMS) {
  const sources = sourcesOf(platform);
  // Proves that the map spells paths as the check below expects.
  if (!sources.includes("/app/App.tsx")) throw new Error(`The ${platform} bundle lacks the app`);
  const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or server/`);
}
