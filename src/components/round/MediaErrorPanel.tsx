import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/src/components/ui/AppText";
import { Button, SecondaryButton } from "@/src/components/ui/Button";
import { Grid } from "@/src/components/ui/Grid";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { colors } from "@/src/theme/colors";

import { BottomPanel } from "./BottomPanel";

type Props = {
  message: string;
  secondaryActionLabel: string;
  onSecondaryAction(): void;
  onRetry(): void;
};

export function MediaErrorPanel({
  message,
  secondaryActionLabel,
  onSecondaryAction,
  onRetry,
}: Props): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <BottomPanel
      backgroundColor={colors.text}
      actions={
        <Grid columnCount={2}>
          <SecondaryButton
            label={secondaryActionLabel}
            style={screenStyles.grow}
            onPress={onSecondaryAction}
          />
          <Button label={t("common.retry")} style={screenStyles.grow} onPress={onRetry} />
        </Grid>
      }
    >
      <IconBadge icon="exclamation" size={44} backgroundColor={colors.highlight} />
      <AppText role="alert" variant="bodyBold" color={colors.onDark} style={screenStyles.fill}>
        {message}
      </AppText>
    </BottomPanel>
  );
}
