import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { I18nextProvider } from "react-i18next";

import { createFakeDisk, createFakeFileStore } from "@/dev/fakes/fakeFileStore";
import { createFakeNetworkMonitor } from "@/dev/fakes/fakeNetworkMonitor";
import { updateCatalog } from "@/src/data/catalogUpdate";
import { CatalogContext } from "@/src/hooks/useCatalog";
import { RuntimeContext } from "@/src/hooks/useRuntime";
import { createI18n } from "@/src/i18n/createI18n";
import { createAppRuntime } from "@/src/services/appRuntime";
import { createDeviceScreenReader } from "@/src/services/device/deviceScreenReader";
import { favouritesQuery, progressQuery, settingsQuery } from "@/src/services/queries";

import { startFixtureServer } from "./fixtureServer";

/** Returns a real runtime and a `wrapper` for one component or hook. Cheaper than `launchApp`. */
export async function startTestRuntime() {
  const { server } = await startFixtureServer();
  const runtime = createAppRuntime({
    contentBaseUrl: server.url,
    fileStore: createFakeFileStore(createFakeDisk()),
    networkMonitor: createFakeNetworkMonitor(),
    screenReader: createDeviceScreenReader(),
  });
  const i18n = createI18n();
  const catalog = await updateCatalog(runtime.contentApi, null);
  await runtime.queryClient.ensureQueryData(settingsQuery);
  await runtime.queryClient.ensureQueryData(favouritesQuery);
  await runtime.queryClient.ensureQueryData(progressQuery);
  server.requests.length = 0;

  function Providers({ children }) {
    return (
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={runtime.queryClient}>
          <RuntimeContext value={runtime}>
            <CatalogContext value={catalog}>
              <NavigationContainer>{children}</NavigationContainer>
            </CatalogContext>
          </RuntimeContext>
        </QueryClientProvider>
      </I18nextProvider>
    );
  }

  return { server, runtime, catalog, wrapper: Providers };
}
