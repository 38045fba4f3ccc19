import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DownloadBar } from "@/src/components/downloads/DownloadBar";
import { MissingContentScreen } from "@/src/components/navigation/MissingContentScreen";
import type { BookStackParams } from "@/src/components/navigation/routes";
import { CardDivider } from "@/src/components/ui/Card";
import { ExpandableCard } from "@/src/components/ui/ExpandableCard";
import { Screen, TAB_SCREEN_EDGES } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import type { Module, Page } from "@/src/data/contentSchemas";
import { hasDigitalContent } from "@/src/domain/pages";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useSetting } from "@/src/hooks/useSettings";
import { volumePalettes } from "@/src/theme/colors";
import { joinDetails } from "@/src/utils/text";

import { PageRow } from "./PageRow";

type Props = NativeStackScreenProps<BookStackParams, "VolumeContents">;

function ModuleCard({ module, pages }: { module: Module; pages: Page[] }): ReactNode {
  const { t } = useTranslation();
  const lastPageId = useSetting("lastPageId");
  const pageRange = { first: pages.at(0)?.number, last: pages.at(-1)?.number };
  return (
    <ExpandableCard
      title={module.title}
      isTitleGerman
      subtitle={joinDetails([
        t("common.module", { number: module.number }),
        pages.length > 0 && t("book.pageRange", pageRange),
      ])}
      leading={<Thumbnail source={{ url: module.imageUrl }} />}
      isInitiallyExpanded={pages.some(({ id }) => id === lastPageId)}
    >
      {pages.filter(hasDigitalContent).map((page) => (
        <Fragment key={page.id}>
          <CardDivider />
          <PageRow page={page} />
        </Fragment>
      ))}
    </ExpandableCard>
  );
}

export function VolumeContentsScreen({ route }: Props): ReactNode {
  const volume = useCatalog().volumesById.get(route.params.volumeId);
  if (!volume) return <MissingContentScreen />;

  return (
    <Screen palette={volumePalettes[volume.code]} edges={TAB_SCREEN_EDGES}>
      <ScreenHeader title={joinDetails([volume.code, volume.title])} isTitleGerman />
      <ScrollContent>
        {volume.modules.map((module) => (
          <ModuleCard
            key={module.id}
            module={module}
            pages={volume.pages.filter(({ moduleId }) => moduleId === module.id)}
          />
        ))}
      </ScrollContent>
      <DownloadBar volume={volume} />
    </Screen>
  );
}
