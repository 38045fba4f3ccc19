import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { ClientRequest } from "node:http";

import { Image } from "expo-image";

const HTTP_CHANNEL_NAME = "http.client.request.start";
const GLOBAL_CLIENT_NAMES = ["fetch", "XMLHttpRequest", "WebSocket"];

/**
 * Runs `action` and returns the requests that this process made meanwhile, to any host. The fake
 * players and the fake file store use node:http too. Under Jest, expo-image and the global clients
 * send nothing, so their sources and their uses are recorded instead.
 */
export async function recordRequests(action) {
  const requests = [];
  const usedGlobalNames = [];
  const handleRequest = ({ request }) => requests.push(request);
  const writeSpy = jest.spyOn(ClientRequest.prototype, "write");
  const imageSpy = jest.spyOn(Image.prototype, "render");
  const originalGlobals = GLOBAL_CLIENT_NAMES.map((name) => [name, globalThis[name]]);
  for (const name of GLOBAL_CLIENT_NAMES) {
    globalThis[name] = jest.fn(() => usedGlobalNames.push(name));
  }
  subscribe(HTTP_CHANNEL_NAME, handleRequest);

  function describeRequest(request) {
    const { calls, contexts } = writeSpy.mock;
    const writeCalls = calls.filter((_, callIndex) => contexts[callIndex] === request);
    return {
      method: request.method,
      url: `${request.protocol}//${request.getHeader("host")}${request.path}`,
      headers: request.getHeaders(),
      body: writeCalls.map(([chunk]) => chunk).join(""),
      isPending: !request.destroyed,
    };
  }

  try {
    await action();
    const imageUris = imageSpy.mock.contexts.flatMap(({ props }) => props.source.uri ?? []);
    return {
      httpRequests: requests.map(describeRequest),
      imageUrls: imageUris.filter((uri) => !uri.startsWith("file:")),
      usedGlobalNames,
    };
  } finally {
    unsubscribe(HTTP_CHANNEL_NAME, handleRequest);
    Object.assign(globalThis, Object.fromEntries(originalGlobals));
    imageSpy.mockRestore();
    writeSpy.mockRestore();
  }
}
