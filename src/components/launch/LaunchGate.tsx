import { useQuery, useSuspenseQuery } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import boldFont from "@/assets/fonts/Nunito-ExtraBold.ttf";
import regularFont from "@/assets/fonts/Nunito-SemiBold.ttf";
import { iconFonts } from "@/src/components/ui/Icon";
import { CatalogContext } from "@/src/hooks/useCatalog";
import { useRuntime } from "@/src/hooks/useRuntime";
import type { AppRuntime } from "@/src/services/appRuntime";
import { configureAudioSession } from "@/src/services/playback/audioSession";
import {
  catalogQuery,
  favouritesQuery,
  progressQuery,
  settingsQuery,
} from "@/src/services/queries";
import { fontFamilies } from "@/src/theme/typography";

import { FirstLaunchScreen } from "./FirstLaunchScreen";
import { useInterfaceLanguage } from "./useInterfaceLanguage";

type Props = { children: ReactNode };

/** Loads everything local in parallel, so that no later screen suspends. It uses no network. */
async function prepareApp(runtime: AppRuntime): Promise<true> {
  const { queryClient, mediaLibrary, screenOrientation } = runtime;
  await Promise.all([
    loadFonts({ ...iconFonts, [fontFamilies.regular]: regularFont, [fontFamilies.bold]: boldFont }),
    mediaLibrary.loadFiles(),
    queryClient.ensureQueryData(settingsQuery),
    queryClient.ensureQueryData(catalogQuery),
    queryClient.ensureQueryData(favouritesQuery),
    queryClient.ensureQueryData(progressQuery),
    // The app is usable if the system refuses either of these.
    Promise.allSettled([screenOrientation.lockPortrait(), configureAudioSession()]),
  ]);
  return true;
}

function CatalogProvider({ children }: Props): ReactNode {
  const { data: catalog } = useSuspenseQuery(catalogQuery);
  useInterfaceLanguage();
  useEffect(() => hideSplashScreen(), []);

  if (!catalog) return <FirstLaunchScreen />;
  return <CatalogContext value={catalog}>{children}</CatalogContext>;
}

/** Shows the splash screen, then the first launch if there is no catalog, then `children`. */
export function LaunchGate({ children }: Props): ReactNode {
  const runtime = useRuntime();
  const { isSuccess } = useQuery({
    queryKey: ["launch"],
    queryFn: () => prepareApp(runtime),
    throwOnError: true,
  });
  return isSuccess && <CatalogProvider>{children}</CatalogProvider>;
}
