import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { MessageView } from "@/src/components/ui/MessageView";
import { Screen } from "@/src/components/ui/Screen";

/** The error boundary's fallback. Resetting it mounts the app again at Scan. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <MessageView
        mascot="puzzledMascot"
        badge="exclamation"
        title={t("errors.crashTitle")}
        body={t("errors.crashBody")}
      >
        <Button icon="retry" label={t("errors.restart")} onPress={() => resetErrorBoundary()} />
      </MessageView>
    </Screen>
  );
}
