import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { EmptyScopeScreen } from "@/src/components/practice/EmptyScopeScreen";
import { PracticeFooter } from "@/src/components/practice/PracticeFooter";
import { useScopeDescription } from "@/src/components/practice/useScopeDescription";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { useScopeContent } from "@/src/hooks/useScopeContent";
import { joinDetails } from "@/src/utils/text";

import { WordRow } from "./WordRow";

export function WordsScreen({ route, navigation }: RootScreenProps<"Words">): ReactNode {
  const { scope } = route.params;
  const { t } = useTranslation();
  const { title, palette } = useScopeDescription(scope);
  const { scopeWords } = useScopeContent(scope);

  function openCard(initialWordId: string): void {
    navigation.navigate("WordCard", { wordIds: scopeWords.map(({ id }) => id), initialWordId });
  }

  if (scopeWords.length === 0) return <EmptyScopeScreen scope={scope} />;
  return (
    <Screen palette={palette}>
      <ScreenHeader title={joinDetails([scope.type === "page" && t("words.title"), title])} />
      <FlatList
        data={scopeWords}
        contentContainerStyle={screenStyles.content}
        renderItem={({ item }) => <WordRow word={item} onOpenCard={() => openCard(item.id)} />}
      />
      <PracticeFooter label={t("words.practice")} scope={scope} />
    </Screen>
  );
}
