import { type ReactNode, useReducer } from "react";
import { useTranslation } from "react-i18next";

import { MediaErrorPanel } from "@/src/components/round/MediaErrorPanel";
import { RoundLayout } from "@/src/components/round/RoundLayout";
import { RoundShell } from "@/src/components/round/RoundShell";
import type { Word } from "@/src/data/contentSchemas";
import type { WordOutcome } from "@/src/domain/gameResult";
import {
  createMemoryState,
  hasMismatch,
  listMemoryOutcomes,
  reduceMemoryState,
} from "@/src/domain/memory";
import { useTimeout } from "@/src/hooks/useTimeout";

import { MemoryBoard } from "./MemoryBoard";
import { PicturesPlaceholder } from "./PicturesPlaceholder";
import { usePrefetchedPictures } from "./usePrefetchedPictures";

const MISMATCH_VISIBLE_MS = 1_400;
/** Long enough to see the last pair and hear its word. */
const FINISH_DELAY_MS = 1_400;

type Props = { targetWords: Word[]; onFinish(wordOutcomes: WordOutcome[]): void };

export function MemoryGame({ targetWords, onFinish }: Props): ReactNode {
  const { t } = useTranslation();
  const [state, dispatch] = useReducer(reduceMemoryState, targetWords, (words) =>
    createMemoryState(words, Math.random),
  );
  const pictureUrls = state.cards
    .filter(({ face }) => face === "picture")
    .map(({ word }) => word.imageUrl);
  const pictures = usePrefetchedPictures(pictureUrls);
  const wordOutcomes = listMemoryOutcomes(state);
  const outcomes = wordOutcomes.map(({ outcome }) => outcome);
  const pairCount = pictureUrls.length;

  useTimeout(
    () => dispatch({ type: "hideMismatch" }),
    hasMismatch(state) ? MISMATCH_VISIBLE_MS : null,
  );
  useTimeout(() => onFinish(wordOutcomes), outcomes.length === pairCount ? FINISH_DELAY_MS : null);

  const errorPanel = (
    <MediaErrorPanel
      message={t("games.picturesFailed")}
      secondaryActionLabel={t("games.skip")}
      onSecondaryAction={() => onFinish([])}
      onRetry={pictures.retryPrefetch}
    />
  );

  return (
    <RoundShell progress={{ roundIndex: outcomes.length, outcomes }} roundCount={pairCount}>
      <RoundLayout
        instruction={t("games.instructions.memory")}
        footer={pictures.status === "failed" && errorPanel}
      >
        {pictures.status === "ready" ? (
          <MemoryBoard
            state={state}
            onFlip={(cardIndex) => dispatch({ type: "flip", cardIndex })}
          />
        ) : (
          <PicturesPlaceholder hasFailed={pictures.status === "failed"} />
        )}
      </RoundLayout>
    </RoundShell>
  );
}
