import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { usePalette } from "@/src/hooks/usePalette";
import { colors } from "@/src/theme/colors";
import { maxWidths, radii, spacing } from "@/src/theme/metrics";

import { AppText } from "./AppText";
import { Button, SecondaryButton } from "./Button";
import { Card } from "./Card";
import { EntranceAnimation } from "./EntranceAnimation";
import { FittedText } from "./FittedText";
import { Mascot } from "./Mascot";
import { Screen } from "./Screen";

type Props = {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  /** Called after either choice. */
  onClose(): void;
};

/** Asks before something is lost. The safe choice is the main button. */
export function ConfirmDialog({ title, body, onConfirm, onClose, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Screen palette={palette} backgroundColor={colors.scrim}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.backdrop}>
            <EntranceAnimation from={{ scale: 0.9 }} style={styles.container}>
              <Card style={styles.dialog}>
                <Mascot name="puzzledMascot" size={112} />
                <FittedText role="heading" variant="heading" isCentered>
                  {title}
                </FittedText>
                <AppText color={colors.textSecondary} isCentered style={styles.body}>
                  {body}
                </AppText>
                <Button label={props.cancelLabel ?? t("common.cancel")} onPress={onClose} />
                <SecondaryButton label={props.confirmLabel} onPress={handleConfirm} />
              </Card>
            </EntranceAnimation>
          </ScrollView>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: "center", padding: spacing.screen },
  container: { width: "100%", maxWidth: maxWidths.narrow, alignSelf: "center" },
  dialog: { gap: 10, padding: spacing.screen, borderRadius: radii.sheet },
  body: { marginBottom: spacing.small },
});
