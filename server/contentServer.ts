import fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from "fastify";

import { type EventRouteOptions, registerEventRoutes } from "./eventRoutes";
import { registerCatalogRoutes, registerMediaRoutes } from "./staticRoutes";

export type TlsCredentials = { cert: Buffer; key: Buffer };

type ContentServerOptions = EventRouteOptions & { contentDirectory: string; tls?: TlsCredentials };
type HttpError = FastifyError & { headers?: Record<string, string> };

/** Bounds the time to receive a request. A slow download is bounded only by the idle timeout. */
const REQUEST_TIMEOUT_MS = 30_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;

function sendError(reply: FastifyReply, statusCode: number, message: string): void {
  // A CDN that cached a 404 would keep returning it after the file is published.
  reply.code(statusCode).header("cache-control", "no-store").type("application/json");
  reply.send({ message });
}

function handleError(error: HttpError, request: FastifyRequest, reply: FastifyReply): void {
  if (error.statusCode && error.statusCode < 500) {
    reply.headers(error.headers ?? {});
    sendError(reply, error.statusCode, error.message);
    return;
  }
  // A file system error names an absolute path, so only the operator sees it.
  console.error(`${request.method} ${request.routeOptions.url} failed: ${error.message}`);
  sendError(reply, 500, "Internal Server Error");
}

export function createContentServer({
  contentDirectory,
  recordEvent,
  tls,
}: ContentServerOptions): FastifyInstance {
  const server = fastify({
    // Fastify's request log contains the client's IP address.
    logger: false,
    https: tls ?? null,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((_request, reply) => sendError(reply, 404, "Not Found"));
  server.register(registerCatalogRoutes, { contentDirectory });
  server.register(registerMediaRoutes, { contentDirectory });
  server.register(registerEventRoutes, { recordEvent });
  return server;
}
