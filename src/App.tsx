import { QueryClientProvider, useQueryErrorResetBoundary } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { BackgroundTasks } from "./components/launch/BackgroundTasks";
import { ErrorScreen } from "./components/launch/ErrorScreen";
import { LaunchGate } from "./components/launch/LaunchGate";
import { SaveErrorToast } from "./components/launch/SaveErrorToast";
import { RootNavigator } from "./components/navigation/RootNavigator";
import { RuntimeContext } from "./hooks/useRuntime";
import { createI18n } from "./i18n/createI18n";
import { createAppRuntime } from "./services/appRuntime";
import type { AppServices } from "./services/appServices";

type Props = { services: AppServices };

export function App({ services }: Props): ReactNode {
  const [runtime] = useState(() => createAppRuntime(services));
  const [i18n] = useState(createI18n);
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={runtime.queryClient}>
            <RuntimeContext value={runtime}>
              <StatusBar style="dark" />
              <ErrorBoundary FallbackComponent={ErrorScreen} onReset={resetFailedQueries}>
                <LaunchGate>
                  <BackgroundTasks />
                  <RootNavigator />
                  <SaveErrorToast />
                </LaunchGate>
              </ErrorBoundary>
            </RuntimeContext>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
