import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { VolumeSelector } from "@/src/components/book/VolumeSelector";
import type { RootScreenProps } from "@/src/components/navigation/routes";
import { AppText, Caption } from "@/src/components/ui/AppText";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import type { Page } from "@/src/data/contentSchemas";
import { lookUpPage } from "@/src/domain/pages";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { PaletteContext } from "@/src/hooks/usePalette";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useRememberLocation } from "@/src/hooks/useSettings";
import { useVolumeSelection } from "@/src/hooks/useVolumeSelection";
import { colors, volumePalettes } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

import { DigitPad } from "./DigitPad";
import { PageButtons } from "./PageButtons";

const MAX_DIGIT_COUNT = 3;

export function PageEntrySheet({ navigation }: RootScreenProps<"PageEntry">): ReactNode {
  const { t } = useTranslation();
  const { trackEvent } = useRuntime();
  const rememberLocation = useRememberLocation();
  const [volume, selectVolume] = useVolumeSelection();
  const [digits, setDigits] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);

  const palette = volumePalettes[volume.code];
  const lookup = lookUpPage(volume.pages, volume.pageCount, Number(digits));
  const errorMessages = {
    found: undefined,
    outOfRange: t("page.outOfRange", { volume: volume.code, pageCount: volume.pageCount }),
    noContent: t("page.noContent"),
  };
  const errorMessage = isSubmitted ? errorMessages[lookup.type] : undefined;
  useAnnouncement(errorMessage ?? digits);

  function handleDigitsChange(newDigits: string): void {
    setDigits(newDigits.slice(0, MAX_DIGIT_COUNT));
    setIsSubmitted(false);
  }

  function openPage(page: Page): void {
    rememberLocation({ lastVolumeId: page.volumeId });
    trackEvent("page_entered");
    navigation.replace("PageHub", { pageId: page.id });
  }

  function handleSubmit(): void {
    if (lookup.type === "found") openPage(lookup.page);
    else setIsSubmitted(true);
  }

  return (
    <PaletteContext value={palette}>
      <BottomSheet title={t("page.entryTitle")}>
        <VolumeSelector volumeId={volume.id} onChange={selectVolume} />
        <Card style={[styles.field, { borderColor: errorMessage ? colors.text : palette.main }]}>
          <AppText role="status" aria-label={t("page.numberField", { digits })} variant="word">
            {digits || " "}
          </AppText>
        </Card>
        {errorMessage ? (
          <View style={styles.error}>
            <Icon name="alert" size={16} />
            <AppText role="alert" variant="captionBold" style={styles.errorText}>
              {errorMessage}
            </AppText>
          </View>
        ) : (
          <Caption isCentered>{t("page.entryHint")}</Caption>
        )}
        {isSubmitted && lookup.type === "noContent" && (
          <PageButtons pages={lookup.nearestPages} onPress={openPage} />
        )}
        <DigitPad
          canSubmit={digits !== ""}
          onDigit={(digit) => handleDigitsChange(errorMessage ? digit : digits + digit)}
          onDelete={() => handleDigitsChange(digits.slice(0, -1))}
          onSubmit={handleSubmit}
        />
      </BottomSheet>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: "center", paddingVertical: 6, borderWidth: 2 },
  error: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
  },
  errorText: { flexShrink: 1 },
});
