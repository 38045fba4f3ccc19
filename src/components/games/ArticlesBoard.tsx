import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TextOptionTile } from "@/src/components/round/OptionTile";
import { PromptAndAnswers } from "@/src/components/round/PromptAndAnswers";
import { type AnswerProps, useChoice } from "@/src/components/round/useChoice";
import { FittedText } from "@/src/components/ui/FittedText";
import { Grid } from "@/src/components/ui/Grid";
import { getFilledColors } from "@/src/components/ui/RaisedPressable";
import { WordText } from "@/src/components/words/WordText";
import { DEFINITE_ARTICLES } from "@/src/data/contentSchemas";
import type { ArticlesRound } from "@/src/domain/rounds";
import { articlePalettes, colors } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

import { PictureCard } from "./PictureCard";

type Props = AnswerProps & { round: ArticlesRound };

export function ArticlesBoard({ round: { word }, ...answerProps }: Props): ReactNode {
  const { isAnswered, getOptionProps } = useChoice(word.article, answerProps);
  return (
    <PromptAndAnswers
      prompt={
        <PictureCard word={word}>
          {isAnswered ? (
            <WordText word={word} role="heading" variant="word" isCentered />
          ) : (
            <FittedText role="heading" variant="word" isCentered isGerman>
              {word.lemma}
            </FittedText>
          )}
        </PictureCard>
      }
    >
      <Grid columnCount={DEFINITE_ARTICLES.length}>
        {DEFINITE_ARTICLES.map((article) => (
          <TextOptionTile
            key={article}
            label={article}
            variant="title"
            color={colors.onDark}
            raisedColors={getFilledColors(articlePalettes[article])}
            style={styles.option}
            {...getOptionProps(article)}
          />
        ))}
      </Grid>
    </PromptAndAnswers>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: spacing.screen } });
