import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { MissingContentScreen } from "@/src/components/navigation/MissingContentScreen";
import type { RootScreenProps } from "@/src/components/navigation/routes";
import { PracticeFooter } from "@/src/components/practice/PracticeFooter";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { locatePage } from "@/src/data/catalog";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useRememberLocation } from "@/src/hooks/useSettings";
import { volumePalettes } from "@/src/theme/colors";

import { PageHubHeader } from "./PageHubHeader";
import { TracksTile, WordsTile } from "./PageHubTiles";

export function PageHubScreen({ route, navigation }: RootScreenProps<"PageHub">): ReactNode {
  const { pageId } = route.params;
  const { t } = useTranslation();
  const location = locatePage(useCatalog(), pageId);
  const rememberLocation = useRememberLocation();
  useEffect(() => rememberLocation({ lastPageId: pageId }), [pageId, rememberLocation]);

  if (!location) return <MissingContentScreen />;
  const { page, volume, module } = location;

  return (
    <Screen palette={volumePalettes[volume.code]} edges={["bottom", "left", "right"]}>
      <PageHubHeader
        location={location}
        onChangePage={({ id }) => navigation.setParams({ pageId: id })}
      />
      <ScrollContent>
        <TracksTile page={page} trackType="video" />
        <TracksTile page={page} trackType="audioExercise" />
        <WordsTile page={page} />
      </ScrollContent>
      {module && (
        <PracticeFooter
          label={t("page.practiceModule")}
          scope={{ type: "module", id: module.id }}
        />
      )}
    </Screen>
  );
}
