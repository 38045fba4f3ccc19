import type { ReactNode } from "react";

import { TextOptionTile } from "@/src/components/round/OptionTile";
import { PromptAndAnswers } from "@/src/components/round/PromptAndAnswers";
import { type AnswerProps, useChoice } from "@/src/components/round/useChoice";
import { Grid } from "@/src/components/ui/Grid";
import type { ChoiceRound } from "@/src/domain/rounds";
import { formatWord } from "@/src/domain/words";
import { useLayout } from "@/src/hooks/useLayout";
import { articlePalettes } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

import { PictureCard } from "./PictureCard";

type Props = AnswerProps & { round: ChoiceRound };

export function FindWordBoard({ round, ...answerProps }: Props): ReactNode {
  const { isCompact } = useLayout();
  const { getOptionProps } = useChoice(round.word, answerProps);
  return (
    <PromptAndAnswers prompt={<PictureCard word={round.word} />}>
      <Grid columnCount={isCompact ? 2 : 1} gap={spacing.small}>
        {round.options.map((option) => (
          <TextOptionTile
            key={option.id}
            label={formatWord(option)}
            color={articlePalettes[option.article].main}
            {...getOptionProps(option)}
          />
        ))}
      </Grid>
    </PromptAndAnswers>
  );
}
