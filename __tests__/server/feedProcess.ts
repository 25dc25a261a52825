import { execFile, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";

import { scripts } from "@/package.json";

import { administer, SERVER_URL } from "./postgres";
import { scratchFolder } from "../support/scratch";

/** A script's own arguments to Node, so that a signal reaches it and not npm. */
const argumentsOf = (script) => scripts[script].split(" ").slice(1);

export function runScript(script, args, databaseUrl) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [...argumentsOf(script), ...args],
      { env },
      (error, stdout, stderr) => {
        resolve({ exitCode: error?.code ?? 0, output: (stdout + stderr).trim() });
      },
    );
  });
}

/** The real server, as a process of its own, on a throwaway database. */
export async function startFeed() {
  const name = `sightglass_test_${randomBytes(6).toString("hex")}`;
  await administer(`CREATE DATABASE ${name}`);
  const databaseUrl = Object.assign(new URL(SERVER_URL), { pathname: name }).href;

  const env = { ...process.env, DATABASE_URL: databaseUrl, PORT: "0", PUBLIC_URL: "" };
  const server = spawn(process.execPath, argumentsOf("server"), { env });
  const exited = once(server, "exit");
  let log = "";
  for (const stream of [server.stdout, server.stderr]) stream.on("data", (text) => (log += text));
  await Promise.race([once(server.stdout, "data"), exited]);
  if (server.exitCode !== null) throw new Error(log);

  return {
    name,
    address: `http://127.0.0.1:${log.match(/port (\d+)/)[1]}`,
    log: () => log,

    publish(model, version, bytes) {
      const file = path.join(scratchFolder(), "package.bin");
      fs.writeFileSync(file, bytes);
      return runScript(
        "firmware:publish",
        ["--model", model, "--version", version, "--file", file],
        databaseUrl,
      );
    },

    /** Resolves with its exit code. */
    async stop() {
      server.kill("SIGTERM");
      const [exitCode] = await exited;
      await administer(`DROP DATABASE ${name} WITH (FORCE)`);
      return exitCode;
    },
  };
}
