import type { ReactNode } from "react";

import { TextOptionTile } from "@/src/components/round/OptionTile";
import { type AnswerProps, useChoice } from "@/src/components/round/useChoice";
import { Grid } from "@/src/components/ui/Grid";
import type { ChoiceQuestion } from "@/src/data/contentSchemas";

type Props = AnswerProps & { question: ChoiceQuestion };

export function ChoiceOptions({ question, ...answerProps }: Props): ReactNode {
  const { getOptionProps } = useChoice(question.correctIndex, answerProps);
  return (
    <Grid columnCount={1}>
      {question.options.map((option, optionIndex) => (
        <TextOptionTile key={option} label={option} {...getOptionProps(optionIndex)} />
      ))}
    </Grid>
  );
}
