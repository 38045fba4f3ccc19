import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyInstance, FastifyRequest } from "fastify";
import noop from "lodash/noop";

type CacheEntry = { etag: string; body: Promise<Buffer> };

const compressBuffer = promisify(gzip);

function canReceiveGzipBody({ method, headers }: FastifyRequest): boolean {
  return method === "GET" && negotiate(headers["accept-encoding"] ?? "", ["gzip"]) === "gzip";
}

/**
 * Compresses each static file of `server` once per ETag. @fastify/compress compresses once per
 * request, which causes timeouts when 1,000 connections request a volume's JSON.
 */
export function addCompressionHook(server: FastifyInstance): void {
  const cache = new Map<string, CacheEntry>();

  function getCompressedBody(pathname: string, etag: string, stream: Readable): Promise<Buffer> {
    const entry = cache.get(pathname);
    if (entry?.etag === etag) {
      // A destroyed stream still emits an error if opening its file fails.
      stream.on("error", noop).destroy();
      return entry.body;
    }
    const body = buffer(stream).then(compressBuffer);
    cache.set(pathname, { etag, body });
    body.catch(() => cache.delete(pathname));
    return body;
  }

  server.addHook<unknown, { Params: { "*": string } }>(
    "onSend",
    async (request, reply, payload) => {
      const isWholeFile = reply.statusCode === 200 && payload instanceof Readable;
      if (!isWholeFile || !canReceiveGzipBody(request)) return payload;

      const etag = String(reply.getHeader("etag"));
      const body = await getCompressedBody(request.params["*"], etag, payload);
      reply.headers({ "content-encoding": "gzip", "content-length": body.length });
      return body;
    },
  );
}
