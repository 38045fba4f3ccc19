/** Returns `url` if this build may use it. Only a development build may use plain HTTP. */
export function validateContentUrl(url: string | undefined, buildMode: string | undefined): string {
  const protocols = buildMode === "development" ? ["https://", "http://"] : ["https://"];
  if (url && protocols.some((protocol) => url.startsWith(protocol))) return url;
  throw new Error(
    `EXPO_PUBLIC_CONTENT_URL must start with ${protocols.join(" or ")}, but is ${url ?? "not set"}`,
  );
}
