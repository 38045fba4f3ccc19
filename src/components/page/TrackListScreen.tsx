import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MissingContentScreen } from "@/src/components/navigation/MissingContentScreen";
import type { RootScreenProps } from "@/src/components/navigation/routes";
import { Caption } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { PressableRow } from "@/src/components/ui/ListRow";
import { Mascot } from "@/src/components/ui/Mascot";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { locatePage } from "@/src/data/catalog";
import { useCatalog } from "@/src/hooks/useCatalog";
import { volumePalettes } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";
import { formatSeconds, joinDetails } from "@/src/utils/text";

import { listPageTracks } from "./pageTracks";

export function TrackListScreen({ route, navigation }: RootScreenProps<"TrackList">): ReactNode {
  const { pageId, trackType } = route.params;
  const { t } = useTranslation();
  const catalog = useCatalog();
  const location = locatePage(catalog, pageId);

  if (!location) return <MissingContentScreen />;
  const tracks = listPageTracks(catalog, location.page, trackType);
  const palette = volumePalettes[location.volume.code];

  return (
    <Screen palette={palette}>
      <ScreenHeader title={t(`page.${trackType}`, { count: tracks.length })} />
      <ScrollContent>
        <View style={styles.introduction}>
          <Mascot name="listeningMascot" size={210} />
          <Caption variant="body" isCentered>
            {t("page.chooseTrack", { number: location.page.number })}
          </Caption>
        </View>
        {tracks.map(({ id, title, trackNumber, durationSec }) => (
          <Card key={id}>
            <PressableRow
              title={title}
              isTitleGerman
              subtitle={joinDetails([
                trackNumber !== undefined && t("player.track", { number: trackNumber }),
                formatSeconds(durationSec),
              ])}
              leading={
                <IconBadge
                  icon="play"
                  size={52}
                  color={palette.onMain}
                  backgroundColor={palette.main}
                />
              }
              onPress={() => navigation.navigate("Player", { pageId, trackType, trackId: id })}
            />
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: "center", gap: spacing.gap },
});
