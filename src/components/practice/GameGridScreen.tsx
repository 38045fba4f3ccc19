import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { Button } from "@/src/components/ui/Button";
import { Grid } from "@/src/components/ui/Grid";
import { Notice } from "@/src/components/ui/Notice";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenFooter } from "@/src/components/ui/ScreenFooter";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { findBestGameScore, getScopeResults } from "@/src/domain/progress";
import { canPlayGame } from "@/src/domain/rounds";
import { countStars } from "@/src/domain/scoring";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useIsOffline } from "@/src/hooks/useIsOffline";
import { useLayout } from "@/src/hooks/useLayout";
import { useMediaLibrary } from "@/src/hooks/useMediaLibrary";
import { useProgress } from "@/src/hooks/useProgress";
import { useScopeContent } from "@/src/hooks/useScopeContent";
import { type Game, GAMES } from "@/src/storage/recordSchemas";

import { EmptyScopeScreen } from "./EmptyScopeScreen";
import { GameTile } from "./GameTile";
import { ScopeHeading } from "./ScopeHeading";
import { useScopeDescription } from "./useScopeDescription";

export function GameGridScreen({ route, navigation }: RootScreenProps<"GameGrid">): ReactNode {
  const { scope } = route.params;
  const { t } = useTranslation();
  const { isTablet, isCompact } = useLayout();
  const { modulesById } = useCatalog();
  const { palette } = useScopeDescription(scope);
  const { scopeWords } = useScopeContent(scope);
  const results = getScopeResults(useProgress(), scope);
  const hasLocalMedia = useMediaLibrary(({ hasFile }) =>
    scopeWords.every((word) => hasFile(word.imageUrl) && hasFile(word.audioUrl)),
  );
  const isMediaUnreachable = useIsOffline() && !hasLocalMedia;
  const module = scope.type === "module" ? modulesById.get(scope.id) : undefined;
  const questionCount = module?.quizQuestionIds.length ?? 0;

  function getDisabledReason(game: Game): string | undefined {
    if (isMediaUnreachable) return t("practice.needsInternet");
    if (canPlayGame(game, scopeWords)) return undefined;
    return t(game === "articles" ? "practice.needsNouns" : "practice.needsWords");
  }

  if (scopeWords.length === 0 && !module) return <EmptyScopeScreen scope={scope} />;
  return (
    <Screen palette={palette}>
      <ScreenHeader />
      <ScrollContent>
        <ScopeHeading scope={scope} detail={t("common.wordsCount", { count: scopeWords.length })} />
        {isMediaUnreachable && <Notice icon="wifi" message={t("practice.offline")} />}
        <Grid columnCount={isTablet || isCompact ? 3 : 2} style={screenStyles.grow}>
          {GAMES.map((game) => (
            <GameTile
              key={game}
              game={game}
              starCount={countStars(findBestGameScore(results, game))}
              disabledReason={getDisabledReason(game)}
              onPress={() => navigation.navigate("Game", { scope, game })}
            />
          ))}
        </Grid>
      </ScrollContent>
      {questionCount > 0 && (
        <ScreenFooter>
          <Button
            icon="quiz"
            label={t("practice.quiz", { count: questionCount })}
            onPress={() => navigation.navigate("Quiz", { moduleId: scope.id })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
