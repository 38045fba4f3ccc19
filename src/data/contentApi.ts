import axios, { type AxiosRequestConfig, type AxiosResponse, HttpStatusCode } from "axios";

import type { StoredVolume } from "@/src/storage/catalogStorage";

import {
  type ContentManifest,
  contentManifestSchema,
  type Volume,
  volumeContentSchema,
} from "./contentSchemas";
import type { AnalyticsEvent } from "./eventSchema";

const REQUEST_TIMEOUT_MS = 15_000;

/** Both platforms would otherwise answer from their own HTTP cache. */
const NO_CACHE_HEADERS = { "Cache-Control": "no-cache" };

export type ContentApi = {
  getAbsoluteUrl(url: string): string;
  fetchManifest(): Promise<ContentManifest>;
  /** Transfers the content only if it differs from that of `cachedVolume`. */
  fetchVolume(volume: Volume, version: number, cachedVolume?: StoredVolume): Promise<StoredVolume>;
  fetchText(url: string): Promise<string>;
  postEvent(event: AnalyticsEvent): Promise<void>;
};

export function createContentApi(baseUrl: string): ContentApi {
  const client = axios.create({ baseURL: baseUrl, withCredentials: false });

  // The `timeout` option of axios is an idle timeout on iOS, so a slow body could outlast it.
  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await client.request<Body>({ ...config, signal: controller.signal });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    getAbsoluteUrl: (url) => client.getUri({ url }),

    fetchManifest: async () => {
      const response = await sendRequest({ url: "manifest.json", headers: NO_CACHE_HEADERS });
      return contentManifestSchema.parse(response.data);
    },

    fetchVolume: async (volume, version, cachedVolume) => {
      const { status, data, headers } = await sendRequest({
        url: `volumes/${volume.id}/content.json`,
        params: { version },
        headers: { ...NO_CACHE_HEADERS, "If-None-Match": cachedVolume?.etag },
        validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotModified,
      });
      if (status === HttpStatusCode.NotModified && cachedVolume) return { ...cachedVolume, volume };
      return { volume, content: volumeContentSchema.parse(data), etag: headers.etag };
    },

    fetchText: async (url) => (await sendRequest<string>({ url, responseType: "text" })).data,

    postEvent: async (event) => {
      await sendRequest({ url: "events", method: "POST", data: event });
    },
  };
}
