import { once } from "node:events";
import { createServer } from "node:http";
import { setTimeout as realPause } from "node:timers/promises";

import { createHttpFirmwareFeed } from "@/adapters/httpFirmwareFeed";

const RELEASE = { model: "M", version: "1.0.0", url: "/package", checksum: "a".repeat(64) };

let server;
let feed;

beforeEach(async () => {
  server = createServer();
  await once(server.listen(0, "127.0.0.1"), "listening");
  feed = createHttpFirmwareFeed(`http://127.0.0.1:${server.address().port}/`);
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

const answerWith = (status, body) =>
  server.on("request", (_, response) => response.writeHead(status).end(body));

/** Real time lets the bytes arrive. Fake time is what the feed's deadline counts. */
async function idleFor(seconds) {
  await realPause(200);
  jest.advanceTimersByTime(seconds * 1000);
}

async function slowDownload() {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  const outcome = feed.download(RELEASE).then(
    (bytes) => bytes.length,
    ({ code }) => code,
  );
  const [, response] = await once(server, "request");
  return { outcome, response };
}

it("reads a release", async () => {
  answerWith(200, JSON.stringify(RELEASE));

  expect(await feed.newestRelease("M")).toEqual(RELEASE);
});

it.each([
  ["a 404", 404, "{}"],
  ["a 503", 503, "{}"],
  ["a hotel's sign-in page", 200, "<html>Welcome</html>"],
  ["a release without a checksum", 200, JSON.stringify({ ...RELEASE, checksum: "" })],
  ["another model's release", 200, JSON.stringify({ ...RELEASE, model: "N" })],
])("takes %s as a refusal", async (_, status, body) => {
  answerWith(status, body);

  await expect(feed.newestRelease("M")).rejects.toThrow("feedRefused");
});

it("takes a dead connection as being offline", async () => {
  server.on("connection", (socket) => socket.resetAndDestroy());

  await expect(feed.newestRelease("M")).rejects.toThrow("feedOffline");
});

it("gives up after 15 s without an answer", async () => {
  const { outcome } = await slowDownload();

  await idleFor(15);

  expect(await outcome).toBe("feedOffline");
});

it("gives up on a download that stalls for 15 s", async () => {
  const { outcome, response } = await slowDownload();

  response.write("a");
  await idleFor(15);

  expect(await outcome).toBe("feedOffline");
});

it("stays with a slow download that keeps moving", async () => {
  const { outcome, response } = await slowDownload();

  for (const part of "abc") {
    response.write(part);
    await idleFor(7);
  }
  response.end();

  expect(await outcome).toBe(3);
});

it("stops reading a package at 16 MB", async () => {
  answerWith(200, Buffer.alloc(16 * 1024 * 1024 + 1));

  await expect(feed.download(RELEASE)).rejects.toThrow("packageTooLarge");
});
