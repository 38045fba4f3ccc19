import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { BookStackParams } from "@/src/components/navigation/routes";
import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { PillButton } from "@/src/components/ui/PillButton";
import { Screen, TAB_SCREEN_EDGES } from "@/src/components/ui/Screen";
import { TabHeader } from "@/src/components/ui/ScreenHeader";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { locatePage } from "@/src/data/catalog";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useSetting } from "@/src/hooks/useSettings";
import { maxWidths } from "@/src/theme/metrics";

import { ShortcutCard } from "./ShortcutCard";
import { VolumeGrid } from "./VolumeGrid";

type Props = NativeStackScreenProps<BookStackParams, "BookHome">;

export function BookScreen({ navigation }: Props): ReactNode {
  const { t } = useTranslation();
  const rootNavigation = useRootNavigation();
  const lastLocation = locatePage(useCatalog(), useSetting("lastPageId"));

  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <ScrollContent maxWidth={maxWidths.wide}>
        <TabHeader title={t("tabs.book")}>
          <PillButton
            icon="keyboard"
            label={t("book.goToPage")}
            onPress={() => rootNavigation.navigate("PageEntry")}
          />
        </TabHeader>
        {lastLocation && (
          <ShortcutCard
            heading={t("book.lastOpened")}
            title={lastLocation.page.title ?? lastLocation.volume.title}
            detail={t("common.page", { number: lastLocation.page.number })}
            location={lastLocation}
            onPress={() => rootNavigation.navigate("PageHub", { pageId: lastLocation.page.id })}
          />
        )}
        <VolumeGrid onSelect={(volumeId) => navigation.navigate("VolumeContents", { volumeId })} />
      </ScrollContent>
    </Screen>
  );
}
