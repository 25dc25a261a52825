import { createHash } from "node:crypto";

import { createHttpFirmwareFeed } from "@/adapters/httpFirmwareFeed";
import { LOW_SIDE_PROBE } from "@/dev/simulator/blueprints";
import { firmwareImage } from "@/dev/simulator/firmwareImage";
import { instrumentIdOf } from "@/domain/instruments/instrument";

import { runScript, startFeed } from "./feedProcess";
import { administer } from "./postgres";
import { startPhone, unwatched } from "../support/phone";

const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");

let feed;
const get = (path) => fetch(feed.address + path);
const newest = async () => (await get("/firmware?model=A%2F1")).json();

beforeAll(async () => {
  feed = await startFeed();
  await feed.publish("A/1", "1.10.0", "ten");
  await feed.publish("A/1", "1.9.0", "nine");
});

afterAll(() => feed?.stop());

describe("the feed", () => {
  it("names the numerically newest version", async () => {
    expect(await newest()).toEqual({
      model: "A/1",
      version: "1.10.0",
      url: expect.any(String),
      checksum: sha256("ten"),
    });
  });

  it("gives the bytes at the release's url", async () => {
    expect(await (await fetch((await newest()).url)).text()).toBe("ten");
  });

  it("lets a package be cached for good", async () => {
    const { headers } = await fetch((await newest()).url);

    expect(headers.get("Cache-Control")).toBe("public, max-age=31536000, immutable");
  });

  it.each([
    ["/firmware", 400],
    ["/firmware?model=", 400],
    ["/firmware?model=a&model=b", 400],
    ["/firmware?model=%00", 400],
    ["/firmware?model=unknown", 404],
    [`/packages/${"0".repeat(64)}`, 404],
    ["/packages/%zz", 404],
  ])("answers %s with %d", async (path, status) => {
    expect((await get(path)).status).toBe(status);
  });

  it("answers 503 during a database outage, then recovers", async () => {
    await administer(`ALTER DATABASE ${feed.name} ALLOW_CONNECTIONS false`);
    await administer(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${feed.name}'`,
    );
    const during = await get("/firmware?model=A%2F1");

    await administer(`ALTER DATABASE ${feed.name} ALLOW_CONNECTIONS true`);

    expect([during.status, (await get("/firmware?model=A%2F1")).status]).toEqual([503, 200]);
  });

  it("logs no address", () => {
    expect(feed.log()).not.toMatch(/127\.0\.0\.1|::1/);
  });

  it("shuts down cleanly with a connection open", async () => {
    const other = await startFeed();
    await fetch(`${other.address}/firmware?model=A`);

    expect(await other.stop()).toBe(0);
  });
});

describe("publishing", () => {
  it("prints the checksum, also for the same bytes again", async () => {
    expect(await feed.publish("A/1", "1.9.0", "nine")).toEqual({
      exitCode: 0,
      output: sha256("nine"),
    });
  });

  it.each([
    ["a malformed version", "v2", "bytes", "is not a version"],
    ["an empty file", "2.0.0", "", "is empty"],
    ["an oversized file", "2.0.0", Buffer.alloc(16 * 1024 * 1024 + 1), "16 MB"],
    ["other bytes under a published version", "1.9.0", "other", "already published"],
  ])("refuses %s", async (_, version, bytes, reason) => {
    expect(await feed.publish("A/1", version, bytes)).toEqual({
      exitCode: 1,
      output: expect.stringContaining(reason),
    });
  });
});

it.each(["server", "firmware:publish"])(
  "%s says in one line that it needs DATABASE_URL",
  async (script) => {
    expect(await runScript(script, [], "")).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^Set DATABASE_URL.*$/),
    });
  },
);

it("brings a published package all the way onto an instrument", async () => {
  const { model } = LOW_SIDE_PROBE;
  const id = instrumentIdOf(LOW_SIDE_PROBE);
  await feed.publish(model, "3.0.0", firmwareImage(model, "3.0.0", 500));
  const prepare = ({ ports }) => (ports.firmwareFeed = createHttpFirmwareFeed(feed.address));
  const phone = await startPhone({ nearby: [LOW_SIDE_PROBE], prepare });
  jest.useRealTimers();
  await phone.connect(LOW_SIDE_PROBE);

  const { available } = await phone.firmware.findOffer(model);
  await phone.firmware
    .update(id, available, unwatched())
    .finally(() => phone.connections.disconnect(id));

  expect(phone.probe(LOW_SIDE_PROBE).memory.firmware).toBe("3.0.0");
});
