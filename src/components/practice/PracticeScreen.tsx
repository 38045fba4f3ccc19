import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ShortcutCard } from "@/src/components/book/ShortcutCard";
import { VolumeGrid } from "@/src/components/book/VolumeGrid";
import type { PracticeStackParams } from "@/src/components/navigation/routes";
import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { Screen, TAB_SCREEN_EDGES } from "@/src/components/ui/Screen";
import { TabHeader } from "@/src/components/ui/ScreenHeader";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { locatePage } from "@/src/data/catalog";
import { DIFFICULT_WORDS_SCOPE } from "@/src/domain/scope";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useSetting } from "@/src/hooks/useSettings";
import { maxWidths } from "@/src/theme/metrics";

import { PersonalScopeCard } from "./PersonalScopeCard";

type Props = NativeStackScreenProps<PracticeStackParams, "PracticeHome">;

export function PracticeScreen({ navigation }: Props): ReactNode {
  const { t } = useTranslation();
  const rootNavigation = useRootNavigation();
  const lastLocation = locatePage(useCatalog(), useSetting("lastPageId"));
  const lastModule = lastLocation?.module;

  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <ScrollContent maxWidth={maxWidths.wide}>
        <TabHeader title={t("tabs.practice")} />
        {lastModule && (
          <ShortcutCard
            heading={t("common.continue")}
            title={lastModule.title}
            detail={t("common.module", { number: lastModule.number })}
            location={lastLocation}
            onPress={() =>
              rootNavigation.navigate("GameGrid", { scope: { type: "module", id: lastModule.id } })
            }
          />
        )}
        <PersonalScopeCard scope={DIFFICULT_WORDS_SCOPE} />
        <VolumeGrid onSelect={(volumeId) => navigation.navigate("ModuleList", { volumeId })} />
      </ScrollContent>
    </Screen>
  );
}
