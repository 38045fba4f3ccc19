import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { useScopeDescription } from "@/src/components/practice/useScopeDescription";
import { AppText } from "@/src/components/ui/AppText";
import type { ArtworkName } from "@/src/components/ui/Artwork";
import { Card } from "@/src/components/ui/Card";
import { IconButton } from "@/src/components/ui/IconButton";
import { InputGuard } from "@/src/components/ui/InputGuard";
import { ListRow } from "@/src/components/ui/ListRow";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import { getResultScope } from "@/src/domain/progress";
import { useLayout } from "@/src/hooks/useLayout";
import { useDeleteResult } from "@/src/hooks/useProgress";
import { isGameResult, type Result } from "@/src/storage/recordSchemas";
import { colors } from "@/src/theme/colors";
import { formatScore, joinDetails, joinLabels } from "@/src/utils/text";

import { EmptySection } from "./EmptySection";

const DATE_FORMAT: Intl.DateTimeFormatOptions = {
  day: "numeric",
  month: "short",
  hour: "numeric",
  minute: "2-digit",
};

function getResultArtwork(result: Result): ArtworkName {
  if (!isGameResult(result)) return "quiz";
  return result.game === "articles" ? "words" : result.game;
}

type RowProps = { result: Result; rowIndex: number; hasScopeTitle: boolean };

function AttemptRow({ result, rowIndex, hasScopeTitle }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const deleteResult = useDeleteResult();
  const { title: scopeTitle } = useScopeDescription(getResultScope(result));
  const title = isGameResult(result)
    ? t(`games.names.${result.game}`)
    : t(`progress.quizNames.${result.mode}`);
  const date = new Date(result.playedAt).toLocaleString(t("common.dateLocale"), DATE_FORMAT);
  const isPartial = isGameResult(result) && result.isPartial;
  return (
    <Card>
      <ListRow
        title={title}
        titleVariant="bodyBold"
        subtitle={joinDetails([
          hasScopeTitle && scopeTitle,
          date,
          isPartial && t("progress.partial"),
        ])}
        leading={
          !hasLargeText && <Thumbnail source={{ artwork: getResultArtwork(result) }} size={44} />
        }
        trailing={
          <>
            <AppText variant="rowTitle">{formatScore(result)}</AppText>
            {/* A row that moves up after a deletion would receive the second tap of a double tap. */}
            <InputGuard key={rowIndex}>
              <IconButton
                icon="delete"
                iconSize={17}
                label={joinLabels([t("progress.deleteAttempt"), title, formatScore(result), date])}
                color={colors.textSecondary}
                backgroundColor={colors.background}
                onPress={() => deleteResult(result)}
              />
            </InputGuard>
          </>
        }
      />
    </Card>
  );
}

type Props = {
  /** Oldest first. The list shows the newest first. */
  results: Result[];
  hasScopeTitles?: boolean;
  header?: ReactElement;
};

export function AttemptList({ results, hasScopeTitles = false, header }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FlatList
      data={results.toReversed()}
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptySection artwork="trophy" message={t("progress.noAttempts")} />}
      renderItem={({ item, index }) => (
        <AttemptRow result={item} rowIndex={index} hasScopeTitle={hasScopeTitles} />
      )}
    />
  );
}
