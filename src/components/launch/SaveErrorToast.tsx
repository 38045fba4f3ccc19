import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EntranceAnimation } from "@/src/components/ui/EntranceAnimation";
import { Notice } from "@/src/components/ui/Notice";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { useObservable } from "@/src/hooks/useObservable";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useTimeout } from "@/src/hooks/useTimeout";
import { spacing } from "@/src/theme/metrics";

const TOAST_DURATION_MS = 6_000;

export function SaveErrorToast(): ReactNode {
  const { t } = useTranslation();
  const { hasSaveError } = useRuntime();
  const insets = useSafeAreaInsets();
  const isVisible = useObservable(hasSaveError, Boolean);
  useTimeout(() => hasSaveError.setValue(false), isVisible ? TOAST_DURATION_MS : null);

  if (!isVisible) return null;
  return (
    <View style={[styles.overlay, { top: insets.top + spacing.small }]}>
      <EntranceAnimation from={{ y: -40 }} style={screenStyles.column}>
        <Notice message={t("errors.saveFailed")} />
      </EntranceAnimation>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});
