import fastifyCors from "@fastify/cors";
import fastify, { type FastifyInstance, type FastifyPluginAsync } from "fastify";

import { createContentServer } from "@/server/contentServer";
import type { AnalyticsEvent } from "@/src/data/eventSchema";

import { type RecordedRequest, registerFaultProxy } from "./faultProxy";
import { createFaultSelector, type Fault } from "./faults";

export type { Fault };

type FakeServerOptions = {
  contentDirectory: string;
  port?: number;
  host?: string;
  /** Additional routes. Their requests are neither recorded nor subject to faults. */
  plugins?: FastifyPluginAsync[];
};

export type FakeServer = {
  /** The origin, without a trailing slash. */
  url: string;
  requests: RecordedRequest[];
  events: AnalyticsEvent[];
  setFault(fault: Fault | null): void;
  /** Closes the port and every open connection, so that new connections are refused. Idempotent. */
  stop(): Promise<void>;
  /** Listens on the same port again. Keeps `requests`, `events` and the fault. */
  restart(): Promise<void>;
};

/** Starts the production content server behind a proxy that records requests and injects faults. */
export async function startFakeServer({
  contentDirectory,
  port = 0,
  host = "127.0.0.1",
  plugins = [],
}: FakeServerOptions): Promise<FakeServer> {
  const requests: RecordedRequest[] = [];
  const events: AnalyticsEvent[] = [];
  const { setFault, consumeFault } = createFaultSelector();
  const contentServer = createContentServer({
    contentDirectory,
    recordEvent: (event) => events.push(event),
  });
  await contentServer.ready();

  function createProxyServer(): FastifyInstance {
    const server = fastify({ forceCloseConnections: true });
    // Without keep-alive, no client reuses a dead socket after `stop` and `restart`.
    server.addHook("onRequest", async (_request, reply) => {
      reply.header("connection", "close");
    });
    server.register(fastifyCors, { exposedHeaders: ["ETag"] });
    server.register(registerFaultProxy, {
      contentServer,
      consumeFault,
      recordRequest: (request: RecordedRequest) => requests.push(request),
    });
    for (const plugin of plugins) server.register(plugin);
    return server;
  }

  let proxyServer = createProxyServer();
  const url = await proxyServer.listen({ port, host });
  const boundPort = Number(new URL(url).port);

  async function stop(): Promise<void> {
    await proxyServer.close();
  }

  async function restart(): Promise<void> {
    await stop();
    // A closed Fastify instance cannot listen again.
    proxyServer = createProxyServer();
    await proxyServer.listen({ port: boundPort, host });
  }

  return { url, requests, events, setFault, stop, restart };
}
