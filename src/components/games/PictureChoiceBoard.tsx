import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { OptionTile } from "@/src/components/round/OptionTile";
import { type AnswerProps, useChoice } from "@/src/components/round/useChoice";
import { Grid } from "@/src/components/ui/Grid";
import { Picture } from "@/src/components/ui/Picture";
import { SpeakerButton } from "@/src/components/ui/SpeakerButton";
import { WordText } from "@/src/components/words/WordText";
import type { ChoiceRound } from "@/src/domain/rounds";
import { useLayout } from "@/src/hooks/useLayout";
import { spacing } from "@/src/theme/metrics";

import { usePictureLabel } from "./usePictureLabel";

type Props = AnswerProps & { round: ChoiceRound };

/** Asks for the picture of a written or a spoken word. */
export function PictureChoiceBoard({ round, ...answerProps }: Props): ReactNode {
  const { isCompact, isWide } = useLayout();
  const getPictureLabel = usePictureLabel();
  const { getOptionProps } = useChoice(round.word, answerProps);
  return (
    <>
      <View style={styles.prompt}>
        {round.game === "listen" ? (
          <SpeakerButton url={round.word.audioUrl} size={isCompact ? 60 : 88} />
        ) : (
          <WordText
            word={round.word}
            role="heading"
            variant={isCompact ? "title" : "word"}
            isCentered
          />
        )}
      </View>
      <Grid columnCount={isWide ? 4 : 2} style={styles.options}>
        {round.options.map((option) => (
          <OptionTile
            key={option.id}
            label={getPictureLabel(option)}
            style={styles.option}
            {...getOptionProps(option)}
          >
            <Picture url={option.imageUrl} style={styles.picture} />
          </OptionTile>
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  options: { flexGrow: 3 },
  option: { padding: spacing.gap },
  picture: { flexGrow: 1, width: "88%", minHeight: 80 },
});
