import times from "lodash/times";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_STAR_COUNT } from "@/src/domain/scoring";
import { colors } from "@/src/theme/colors";

import { Icon } from "./Icon";

export function Star({ isEarned, size }: { isEarned: boolean; size: number }): ReactNode {
  return (
    <Icon
      name="star"
      size={size}
      color={isEarned ? colors.success : colors.outline}
      isOutlined={!isEarned}
    />
  );
}

/** Decorative. The enclosing control states the count in its label. */
export function Stars({ starCount }: { starCount: number }): ReactNode {
  return (
    <View style={styles.stars}>
      {times(MAX_STAR_COUNT, (index) => (
        <Star key={index} isEarned={index < starCount} size={15} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: "row", gap: 2 } });
