import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useLayout } from "@/src/hooks/useLayout";
import { MAX_FONT_SCALE, type TextVariant, textVariants } from "@/src/theme/typography";
import { estimateWordWidthEm } from "@/src/theme/wordWidth";

import { AppText, type AppTextProps } from "./AppText";

type Props = AppTextProps & { variant: TextVariant; children: string };

/** Wraps between words, and shrinks until its longest word fits the parent's width. */
export function FittedText({ variant, children, ...textProps }: Props): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(0);
  const scale = useLayout().scale * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fontSize = textVariants[variant].fontSize * scale;
  const displayedText = variant === "label" ? children.toUpperCase() : children;
  const requiredWidth = Math.max(...displayedText.split(" ").map(estimateWordWidthEm)) * fontSize;
  const sizeFactor = availableWidth > 0 ? Math.min(1, availableWidth / requiredWidth) : 1;

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      <AppText variant={variant} sizeFactor={sizeFactor} {...textProps}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: "stretch" } });
