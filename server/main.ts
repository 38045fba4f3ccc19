import { setImmediate, setTimeout } from "node:timers/promises";

import type { FastifyInstance } from "fastify";

import { readServerConfig } from "./config";
import { createContentServer } from "./contentServer";

/** Node's default of 511 drops connection attempts when 1,000 clients connect at once. */
const CONNECTION_BACKLOG = 4096;
const SHUTDOWN_TIMEOUT_MS = 5000;

/**
 * Node accepts one connection per event loop iteration. Starting one request per iteration keeps
 * iterations short, so busy keep-alive connections cannot starve new ones.
 */
function limitRequestsPerIteration(server: FastifyInstance): void {
  let lastRequestStart = Promise.resolve();
  server.addHook("onRequest", async () => {
    lastRequestStart = lastRequestStart.then(() => setImmediate());
    await lastRequestStart;
  });
}

async function stopServer(server: FastifyInstance): Promise<void> {
  await Promise.race([server.close(), setTimeout(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false })]);
  server.server.closeAllConnections();
}

async function startServer(): Promise<void> {
  const { port, host, contentDirectory, tls } = readServerConfig(process.env);
  const server = createContentServer({
    contentDirectory,
    tls,
    recordEvent: (event) => console.log(JSON.stringify(event)),
  });
  limitRequestsPerIteration(server);
  const url = await server.listen({ port, host, backlog: CONNECTION_BACKLOG });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stopServer(server));

  // stdout carries only events.
  console.error(`Serving ${contentDirectory} at ${url}`);
}

startServer().catch((error: Error) => {
  console.error(`Cannot start the content server: ${error.message}`);
  process.exitCode = 1;
});
