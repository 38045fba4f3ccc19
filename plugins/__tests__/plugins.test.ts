import withAsyncStorageSize from "@/plugins/withAsyncStorageSize";
import withoutMlKitDownload from "@/plugins/withoutMlKitDownload";

const OTHER_ENTRY = { $: { "android:name": "other", "android:value": "1" } };
const REMOVAL_ENTRY = {
  $: { "android:name": "com.google.mlkit.vision.DEPENDENCIES", "tools:node": "remove" },
};

async function applyAndroidMod(plugin, modName, modResults) {
  const config = plugin({ name: "App", slug: "app" });
  const result = await config.mods.android[modName]({ ...config, modResults, modRequest: {} });
  return result.modResults;
}

function applyManifestMod(metaData) {
  const application = { $: { "android:name": ".MainApplication" }, "meta-data": metaData };
  return applyAndroidMod(withoutMlKitDownload, "manifest", {
    manifest: { $: {}, application: [application] },
  });
}

describe("withoutMlKitDownload", () => {
  test("adds the removal entry and the namespace that it needs", async () => {
    const { manifest } = await applyManifestMod(undefined);

    expect(manifest.application[0]["meta-data"]).toEqual([REMOVAL_ENTRY]);
    expect(manifest.$["xmlns:tools"]).toBe("http://schemas.android.com/tools");
  });

  test("leaves the entries unchanged on a repeated prebuild", async () => {
    const { manifest } = await applyManifestMod([OTHER_ENTRY, REMOVAL_ENTRY]);

    expect(manifest.application[0]["meta-data"]).toEqual([OTHER_ENTRY, REMOVAL_ENTRY]);
  });
});

describe("withAsyncStorageSize", () => {
  test("replaces an existing limit and keeps other properties", async () => {
    const properties = await applyAndroidMod(withAsyncStorageSize, "gradleProperties", [
      { type: "property", key: "hermesEnabled", value: "true" },
      { type: "property", key: "AsyncStorage_db_size_in_MB", value: "6" },
    ]);

    expect(properties).toEqual([
      { type: "property", key: "hermesEnabled", value: "true" },
      { type: "property", key: "AsyncStorage_db_size_in_MB", value: "50" },
    ]);
  });
});
