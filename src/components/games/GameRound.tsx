import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FeedbackPanel } from "@/src/components/round/FeedbackPanel";
import { MediaErrorPanel } from "@/src/components/round/MediaErrorPanel";
import { RoundLayout } from "@/src/components/round/RoundLayout";
import { RoundTip } from "@/src/components/round/RoundTip";
import type { AnswerProps } from "@/src/components/round/useChoice";
import type { RoundControls } from "@/src/components/round/useRounds";
import { getRoundPromptUrl, listRoundPictureUrls, type Round } from "@/src/domain/rounds";
import { formatWord } from "@/src/domain/words";
import { useAutoplayClip } from "@/src/hooks/useClip";
import { articlePalettes } from "@/src/theme/colors";

import { ArticlesBoard } from "./ArticlesBoard";
import { FindWordBoard } from "./FindWordBoard";
import { LettersBoard } from "./LettersBoard";
import { PictureChoiceBoard } from "./PictureChoiceBoard";
import { PicturesPlaceholder } from "./PicturesPlaceholder";
import { usePrefetchedPictures } from "./usePrefetchedPictures";

type Props = RoundControls & { round: Round };

function Board({ round, ...answerProps }: AnswerProps & { round: Round }): ReactNode {
  switch (round.game) {
    case "findPicture":
    case "listen":
      return <PictureChoiceBoard round={round} {...answerProps} />;
    case "findWord":
      return <FindWordBoard round={round} {...answerProps} />;
    case "letters":
      return <LettersBoard round={round} {...answerProps} />;
    case "articles":
      return <ArticlesBoard round={round} {...answerProps} />;
  }
}

export function GameRound({
  round,
  outcome,
  streakLength,
  onAnswer,
  onSkip,
  onContinue,
}: Props): ReactNode {
  const { t } = useTranslation();
  const pictures = usePrefetchedPictures(listRoundPictureUrls(round));
  const hasPictures = pictures.status === "ready";
  const prompt = useAutoplayClip(hasPictures ? getRoundPromptUrl(round) : undefined);
  const hasMediaFailed = pictures.status === "failed" || prompt.status === "failed";
  const canAnswer = !outcome && !hasMediaFailed && prompt.status !== "loading";

  function renderFooter(): ReactNode {
    if (outcome) {
      return (
        <FeedbackPanel
          isCorrect={outcome === "correct"}
          answer={formatWord(round.word)}
          answerColor={articlePalettes[round.word.article].main}
          answerAudioUrl={round.word.audioUrl}
          onContinue={onContinue}
        />
      );
    }
    if (!hasMediaFailed) return null;
    return (
      <MediaErrorPanel
        message={t(hasPictures ? "games.soundFailed" : "games.picturesFailed")}
        secondaryActionLabel={t("games.skip")}
        onSecondaryAction={onSkip}
        onRetry={hasPictures ? prompt.playClip : pictures.retryPrefetch}
      />
    );
  }

  return (
    <RoundLayout
      instruction={t(`games.instructions.${round.game}`)}
      tip={<RoundTip text={t(`games.tips.${round.game}`)} streakLength={streakLength} />}
      footer={renderFooter()}
    >
      {hasPictures ? (
        <Board round={round} canAnswer={canAnswer} onAnswer={onAnswer} />
      ) : (
        <PicturesPlaceholder hasFailed={hasMediaFailed} />
      )}
    </RoundLayout>
  );
}
