import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { Grid } from "@/src/components/ui/Grid";
import { Icon } from "@/src/components/ui/Icon";
import { RaisedPressable } from "@/src/components/ui/RaisedPressable";
import { useLayout } from "@/src/hooks/useLayout";
import { spacing } from "@/src/theme/metrics";

const MAX_OPEN_KEY_FONT_SCALE = 1.3;

type Props = {
  canSubmit: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
  onSubmit(): void;
};

/** Replaces the system keyboard, which can cover a sheet on edge-to-edge Android. */
export function DigitPad({ canSubmit, onDigit, onDelete, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();

  function renderDigitKey(digit: string): ReactNode {
    return (
      <RaisedPressable
        key={digit}
        label={digit}
        style={[styles.key, !isCompact && styles.tallKey]}
        onPress={() => onDigit(digit)}
      >
        <AppText variant="heading">{digit}</AppText>
      </RaisedPressable>
    );
  }

  return (
    <Grid columnCount={3} gap={isCompact ? spacing.tiny : spacing.small}>
      {[
        ...[..."123456789"].map(renderDigitKey),
        <RaisedPressable
          key="delete"
          label={t("page.deleteDigit")}
          style={styles.key}
          onPress={onDelete}
        >
          <Icon name="backspace" size={20} />
        </RaisedPressable>,
        renderDigitKey("0"),
        <Button
          key="open"
          label={t("page.open")}
          maxFontScale={MAX_OPEN_KEY_FONT_SCALE}
          disabled={!canSubmit}
          style={styles.key}
          onPress={onSubmit}
        />,
      ]}
    </Grid>
  );
}

const styles = StyleSheet.create({ key: { flexGrow: 1 }, tallKey: { paddingVertical: 9 } });
