import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useIsOffline } from "@/src/hooks/useIsOffline";
import { useMediaLibrary } from "@/src/hooks/useMediaLibrary";
import { colors } from "@/src/theme/colors";

import { Icon } from "./Icon";

export const PICTURE_CACHE_POLICY = "memory-disk";

type Props = {
  /** A media URL of the catalog. */
  url: string;
  /** Omitted for a decorative picture. */
  label?: string;
  style: StyleProp<ViewStyle>;
};

function ImageOrPlaceholder({ uri }: { uri: string }): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <Icon name="picture" size={22} color={colors.iconSecondary} />;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentFit="contain"
      cachePolicy={PICTURE_CACHE_POLICY}
      style={StyleSheet.absoluteFill}
      onError={() => setHasFailed(true)}
    />
  );
}

/** A picture of the course, from the device if it is downloaded. */
export function Picture({ url, label, style }: Props): ReactNode {
  const uri = useMediaLibrary((mediaLibrary) => mediaLibrary.resolveUri(url));
  const isOffline = useIsOffline();
  const hasLabel = label !== undefined;
  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? "img" : undefined}
      aria-label={label}
      style={[styles.container, style]}
    >
      {/* The key repeats a failed load when the source or the connection changes. */}
      <ImageOrPlaceholder key={`${uri}:${isOffline}`} uri={uri} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: "center", justifyContent: "center" } });
