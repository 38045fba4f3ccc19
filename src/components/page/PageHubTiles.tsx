import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TrackType } from "@/src/components/navigation/routes";
import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { AppText } from "@/src/components/ui/AppText";
import type { ArtworkName } from "@/src/components/ui/Artwork";
import { Card } from "@/src/components/ui/Card";
import { FlatPressable } from "@/src/components/ui/FlatPressable";
import { Grid } from "@/src/components/ui/Grid";
import { Chevron, ListRow } from "@/src/components/ui/ListRow";
import { Picture } from "@/src/components/ui/Picture";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import { findRecords } from "@/src/data/catalog";
import type { Page } from "@/src/data/contentSchemas";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { articlePalettes, colors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";
import { formatSeconds, joinDetails, joinLabels } from "@/src/utils/text";

import { listPageTracks, TRACK_ARTWORK } from "./pageTracks";

const PREVIEW_WORD_COUNT = 5;

type TileProps = {
  artwork: ArtworkName;
  title: string;
  subtitle: string;
  itemCount: number;
  onPress(): void;
  children?: ReactNode;
};

function Tile({ artwork, title, itemCount, onPress, children, ...props }: TileProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const volumePalette = usePalette();
  const isEmpty = itemCount === 0;
  const { light, dark } = isEmpty ? articlePalettes.none : volumePalette;
  const subtitle = isEmpty ? t("page.noItems") : props.subtitle;
  return (
    <Card>
      <FlatPressable
        label={joinLabels([title, String(itemCount), subtitle])}
        disabled={isEmpty}
        style={styles.tile}
        onPress={onPress}
      >
        <ListRow
          title={title}
          subtitle={subtitle}
          color={isEmpty ? colors.textSecondary : undefined}
          leading={
            <Thumbnail source={{ artwork }} size={isCompact ? 48 : 64} backgroundColor={light} />
          }
          trailing={
            <>
              <View style={[styles.count, { backgroundColor: light }]}>
                <AppText variant="bodyBold" color={dark} isCentered>
                  {itemCount}
                </AppText>
              </View>
              <Chevron color={isEmpty ? colors.surface : undefined} />
            </>
          }
        />
        {!isEmpty && children}
      </FlatPressable>
    </Card>
  );
}

export function TracksTile({ page, trackType }: { page: Page; trackType: TrackType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const tracks = listPageTracks(useCatalog(), page, trackType);
  const trackNumbers = tracks.map(({ trackNumber }) => trackNumber).join(", ");
  const subtitle =
    trackType === "video"
      ? joinDetails(tracks.flatMap((video) => [formatSeconds(video.durationSec), video.title]))
      : t("page.trackNumbers", { count: tracks.length, numbers: trackNumbers });

  function handlePress(): void {
    const params = { pageId: page.id, trackType };
    if (tracks.length === 1) navigation.navigate("Player", { ...params, trackId: tracks[0].id });
    else navigation.navigate("TrackList", params);
  }

  return (
    <Tile
      artwork={TRACK_ARTWORK[trackType]}
      title={t(`page.${trackType}`, { count: tracks.length })}
      subtitle={subtitle}
      itemCount={tracks.length}
      onPress={handlePress}
    />
  );
}

export function WordsTile({ page }: { page: Page }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const words = findRecords(useCatalog().wordsById, page.wordIds);
  return (
    <Tile
      artwork="words"
      title={t("words.title")}
      subtitle={t("page.newWords")}
      itemCount={words.length}
      onPress={() => navigation.navigate("Words", { scope: { type: "page", id: page.id } })}
    >
      <Grid columnCount={PREVIEW_WORD_COUNT} gap={spacing.small} style={styles.preview}>
        {words.slice(0, PREVIEW_WORD_COUNT).map(({ id, article, imageUrl }) => (
          <View
            key={id}
            style={[styles.previewCell, { backgroundColor: articlePalettes[article].light }]}
          >
            <Picture url={imageUrl} style={styles.previewPicture} />
          </View>
        ))}
      </Grid>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: spacing.tiny },
  count: { minWidth: 32, padding: spacing.tiny, borderRadius: radii.round },
  preview: { paddingHorizontal: spacing.card, paddingBottom: spacing.gap },
  previewCell: { alignItems: "center", padding: spacing.small, borderRadius: radii.button },
  previewPicture: { width: "100%", maxWidth: 64, aspectRatio: 1 },
});
