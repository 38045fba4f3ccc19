import type { ReactNode } from "react";

import { FittedText } from "@/src/components/ui/FittedText";
import type { Word } from "@/src/data/contentSchemas";
import { formatWord } from "@/src/domain/words";
import { articlePalettes } from "@/src/theme/colors";
import type { TextVariant } from "@/src/theme/typography";

type Props = { word: Word; variant: TextVariant; isCentered?: boolean; role?: "heading" };

/** A word with its article, in the article's color. */
export function WordText({ word, ...textProps }: Props): ReactNode {
  return (
    <FittedText color={articlePalettes[word.article].main} isGerman {...textProps}>
      {formatWord(word)}
    </FittedText>
  );
}
