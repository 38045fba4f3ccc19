import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { MissingContentScreen } from "@/src/components/navigation/MissingContentScreen";
import type { PracticeStackParams } from "@/src/components/navigation/routes";
import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { Card } from "@/src/components/ui/Card";
import { Screen, TAB_SCREEN_EDGES } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { listPracticeUnits } from "@/src/domain/reviewBlocks";
import { useCatalog } from "@/src/hooks/useCatalog";
import { volumePalettes } from "@/src/theme/colors";
import { joinDetails } from "@/src/utils/text";

import { ScopeRow } from "./ScopeRow";

type Props = NativeStackScreenProps<PracticeStackParams, "ModuleList">;

export function ModuleListScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const volume = useCatalog().volumesById.get(route.params.volumeId);

  if (!volume) return <MissingContentScreen />;
  const palette = volumePalettes[volume.code];

  return (
    <Screen palette={palette} edges={TAB_SCREEN_EDGES}>
      <ScreenHeader title={joinDetails([volume.code, volume.title])} isTitleGerman />
      <FlatList
        data={listPracticeUnits(volume.modules)}
        contentContainerStyle={screenStyles.content}
        renderItem={({ item: { type, id, wordIds } }) => (
          <Card style={type === "review" && { backgroundColor: palette.main }}>
            <ScopeRow
              scope={{ type, id }}
              detail={t("common.wordsCount", { count: wordIds.length })}
              color={type === "review" ? palette.onMain : undefined}
              onPress={() => navigation.navigate("GameGrid", { scope: { type, id } })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
