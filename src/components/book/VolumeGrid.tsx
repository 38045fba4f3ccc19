import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Caption, GERMAN_LANGUAGE_TAG } from "@/src/components/ui/AppText";
import { FittedText } from "@/src/components/ui/FittedText";
import { FlatPressable } from "@/src/components/ui/FlatPressable";
import { Grid } from "@/src/components/ui/Grid";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import type { CatalogVolume } from "@/src/data/catalog";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useLayout } from "@/src/hooks/useLayout";
import { useMediaLibrary } from "@/src/hooks/useMediaLibrary";
import { colors, volumePalettes } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";
import { joinLabels } from "@/src/utils/text";

type Props = { onSelect(volumeId: string): void };

function VolumeTile({ volume, onSelect }: Props & { volume: CatalogVolume }): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isTablet } = useLayout();
  const { light, dark } = volumePalettes[volume.code];
  const isDownloaded = useMediaLibrary(({ hasFile }) =>
    Object.keys(volume.mediaSizes).every(hasFile),
  );
  const moduleCount = t("book.moduleCount", { count: volume.modules.length });
  const phonePictureSize = isCompact ? 68 : 110;
  return (
    <FlatPressable
      label={joinLabels([
        volume.code,
        volume.title,
        moduleCount,
        isDownloaded && t("downloads.downloaded"),
      ])}
      accessibilityLanguage={GERMAN_LANGUAGE_TAG}
      style={[styles.tile, { backgroundColor: light }]}
      onPress={() => onSelect(volume.id)}
    >
      <Thumbnail
        source={{ url: volume.imageUrl }}
        size={isTablet ? 140 : phonePictureSize}
        backgroundColor={colors.surface}
        isRound
      />
      <View style={styles.texts}>
        <FittedText variant="label" color={dark} isCentered isGerman>
          {volume.title}
        </FittedText>
        <FittedText variant={isCompact ? "heading" : "title"} isCentered>
          {volume.code}
        </FittedText>
        <Caption isCentered>{moduleCount}</Caption>
      </View>
      {isDownloaded && (
        <IconBadge icon="check" size={24} backgroundColor={dark} style={styles.badge} />
      )}
    </FlatPressable>
  );
}

export function VolumeGrid({ onSelect }: Props): ReactNode {
  const { volumes } = useCatalog();
  const { isWide } = useLayout();
  return (
    <Grid columnCount={isWide ? 4 : 2} style={screenStyles.grow}>
      {volumes.map((volume) => (
        <VolumeTile key={volume.id} volume={volume} onSelect={onSelect} />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.card,
  },
  texts: { alignSelf: "stretch" },
  badge: { position: "absolute", top: spacing.gap, right: spacing.gap },
});
