import type { ReactNode, Ref } from "react";
import { Text, type TextProps } from "react-native";

import { useLayout } from "@/src/hooks/useLayout";
import { colors } from "@/src/theme/colors";
import { MAX_FONT_SCALE, type TextVariant, textVariants } from "@/src/theme/typography";

export const GERMAN_LANGUAGE_TAG = "de-DE";

export type AppTextProps = TextProps & {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Makes the screen reader use its German voice. */
  isGerman?: boolean;
  /** Multiplies the variant's size. */
  sizeFactor?: number;
};

export function AppText({
  variant = "body",
  color = colors.text,
  isCentered = false,
  isGerman = false,
  sizeFactor = 1,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const scale = useLayout().scale * sizeFactor;
  const { fontSize, lineHeight } = textVariants[variant];
  return (
    <Text
      accessibilityLanguage={isGerman ? GERMAN_LANGUAGE_TAG : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color, fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}

export function Caption(props: AppTextProps): ReactNode {
  return <AppText variant="caption" color={colors.textSecondary} {...props} />;
}

export function SectionLabel(props: AppTextProps): ReactNode {
  return <AppText role="heading" variant="label" color={colors.textSecondary} {...props} />;
}
