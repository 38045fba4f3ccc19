import type { OutgoingHttpHeaders, ServerResponse } from "node:http";
// Jest's fake timers replace the globals but not this module, so a delay passes in real time.
import { clearTimeout, setTimeout } from "node:timers";

import type { FastifyInstance, FastifyRequest, InjectOptions } from "fastify";
import omit from "lodash/omit";

import type { Fault, FaultSelector } from "./faults";

export type RecordedRequest = {
  method: string;
  /** Excludes the query string. */
  path: string;
  statusCode: number;
  /** The size of the response body as sent, after compression. */
  byteCount: number;
};

type FaultProxyOptions = {
  contentServer: FastifyInstance;
  consumeFault: FaultSelector["consumeFault"];
  recordRequest: (request: RecordedRequest) => void;
};

type ProxyRoute = { Body: Buffer | undefined };
type BufferedResponse = { statusCode: number; headers: OutgoingHttpHeaders; body: Buffer };

const HOP_BY_HOP_HEADERS = ["connection", "transfer-encoding"];
const CAPTIVE_PORTAL_HTML =
  "<!doctype html><title>School Wi-Fi</title><h1>Sign in to continue</h1>";

function createTextResponse(statusCode: number, mimeType: string, text: string): BufferedResponse {
  const headers = { "content-type": mimeType, "cache-control": "no-store" };
  return { statusCode, headers, body: Buffer.from(text) };
}

async function createResponse(
  contentServer: FastifyInstance,
  request: FastifyRequest<ProxyRoute>,
  fault: Fault | null,
): Promise<BufferedResponse> {
  if (fault?.type === "status") {
    return createTextResponse(fault.statusCode, "text/plain", "Injected fault");
  }
  if (fault?.type === "captivePortal") {
    return createTextResponse(200, "text/html", CAPTIVE_PORTAL_HTML);
  }
  const { statusCode, headers, rawPayload } = await contentServer.inject({
    method: request.method as InjectOptions["method"],
    url: request.url,
    headers: request.headers,
    body: request.body,
  });
  return { statusCode, headers: omit(headers, HOP_BY_HOP_HEADERS), body: rawPayload };
}

function selectSentBytes(body: Buffer, fault: Fault | null): Buffer {
  const isIncomplete = fault?.type === "stall" || fault?.type === "truncate";
  return isIncomplete ? body.subarray(0, Math.floor(body.length / 2)) : body;
}

function writeBody(response: ServerResponse, bytes: Buffer, fault: Fault | null): void {
  switch (fault?.type) {
    case "slow": {
      const timer = setTimeout(() => response.end(bytes), fault.delayMs);
      response.once("close", () => clearTimeout(timer));
      break;
    }
    case "stall":
      response.write(bytes);
      break;
    case "truncate":
      response.write(bytes, () => response.destroy());
      break;
    default:
      response.end(bytes);
  }
}

/** Forwards every request to `contentServer` in process, and records it before any delay. */
export async function registerFaultProxy(
  server: FastifyInstance,
  { contentServer, consumeFault, recordRequest }: FaultProxyOptions,
): Promise<void> {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) =>
    done(null, body),
  );

  server.route<ProxyRoute>({
    method: ["GET", "HEAD", "POST"],
    url: "/*",
    handler: async (request, reply) => {
      const [path] = request.url.split("?");
      const fault = consumeFault(path);
      const { statusCode, headers, body } = await createResponse(contentServer, request, fault);
      const sentBytes = selectSentBytes(body, fault);
      recordRequest({ method: request.method, path, statusCode, byteCount: sentBytes.length });

      reply.hijack();
      if (reply.raw.destroyed) return;
      reply.headers(headers);
      if (body.length > 0) reply.header("content-length", body.length);
      reply.raw.writeHead(statusCode, reply.getHeaders() as OutgoingHttpHeaders);
      writeBody(reply.raw, sentBytes, fault);
    },
  });
}
