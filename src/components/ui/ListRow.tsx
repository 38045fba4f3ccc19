import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/src/theme/colors";
import { MIN_TOUCH_SIZE, spacing } from "@/src/theme/metrics";
import type { TextVariant } from "@/src/theme/typography";
import { joinLabels } from "@/src/utils/text";

import { Caption, GERMAN_LANGUAGE_TAG } from "./AppText";
import { FittedText } from "./FittedText";
import { type ControlProps, FlatPressable } from "./FlatPressable";
import { Icon } from "./Icon";

export type ListRowProps = {
  title: string;
  titleVariant?: TextVariant;
  isTitleGerman?: boolean;
  subtitle?: string;
  /** Replaces the text colors on a colored card. */
  color?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
};

/** The layout of a row: a picture, a title with its details, and a trailing element. */
export function ListRow(props: ListRowProps): ReactNode {
  const { title, titleVariant = "rowTitle", isTitleGerman, subtitle, color } = props;
  return (
    <View style={styles.row}>
      {props.leading}
      <View style={styles.texts}>
        <FittedText variant={titleVariant} color={color} isGerman={isTitleGerman}>
          {title}
        </FittedText>
        {subtitle !== undefined && (
          <Caption color={color ?? colors.textSecondary}>{subtitle}</Caption>
        )}
        {props.children}
      </View>
      {props.trailing}
    </View>
  );
}

export function Chevron({ color = colors.iconSecondary }: { color?: string }): ReactNode {
  return <Icon name="next" size={16} color={color} />;
}

type PressableRowProps = ListRowProps &
  Pick<ControlProps, "onPress" | "disabled" | "role" | "aria-expanded" | "aria-checked"> & {
    /** What `trailing` or `children` show, for screen readers. */
    detailLabel?: string;
  };

/** A row that is one control. Its trailing element defaults to a chevron. */
export function PressableRow({ detailLabel, ...props }: PressableRowProps): ReactNode {
  return (
    <FlatPressable
      label={joinLabels([props.title, props.subtitle, detailLabel])}
      accessibilityLanguage={props.isTitleGerman ? GERMAN_LANGUAGE_TAG : undefined}
      role={props.role ?? "button"}
      aria-expanded={props["aria-expanded"]}
      aria-checked={props["aria-checked"]}
      disabled={props.disabled}
      onPress={props.onPress}
    >
      <ListRow trailing={<Chevron color={props.color} />} {...props} />
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    minHeight: MIN_TOUCH_SIZE + spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  texts: { flex: 1, gap: 2 },
});
