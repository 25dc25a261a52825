import express, { type ErrorRequestHandler, type Response } from "express";

import { reasonOf } from "./command";
import type { FeedDatabase } from "./database";
import { findNewestRelease, findPackageBytes, isModel } from "./packages";

function refuse(response: Response, status: number, error: string): void {
  response.status(status).set("Cache-Control", "no-store").json({ error });
}

/** Logs the reason alone: no address, and nothing else of the request. */
const reportOutage: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  console.error(`The database did not answer: ${reasonOf(error)}`);
  refuse(response, 503, "The feed is unavailable. Try again later.");
};

/** `publicUrl` is the address that phones reach, where a proxy or a CDN stands in front. */
export function createFeedApp(database: FeedDatabase, publicUrl?: string) {
  const app = express();
  app.disable("x-powered-by");

  app.get("/firmware", async (request, response) => {
    const { model } = request.query;
    if (!isModel(model)) return refuse(response, 400, "Give one model, as in ?model=NAME.");
    const release = await findNewestRelease(database, model);
    if (!release) return refuse(response, 404, "There is no firmware for this model.");

    const { version, checksum } = release;
    const base = publicUrl?.replace(/\/+$/, "") || `${request.protocol}://${request.host}`;
    const url = `${base}/packages/${checksum}`;
    response.set("Cache-Control", "no-cache").json({ model, version, url, checksum });
  });

  // A package is named by its own checksum, so what this address gives can never change.
  app.get(/^\/packages\/(?<checksum>[0-9a-f]{64})$/, async (request, response) => {
    const checksum = String(request.params.checksum);
    const bytes = await findPackageBytes(database, checksum);
    if (!bytes) return refuse(response, 404, "There is no such package.");
    response.set({ "Cache-Control": "public, max-age=31536000, immutable", ETag: `"${checksum}"` });
    response.type("application/octet-stream").send(bytes);
  });

  app.use((_request, response) => refuse(response, 404, "There is nothing at this address."));
  app.use(reportOutage);
  return app;
}
