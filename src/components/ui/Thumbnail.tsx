import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { radii } from "@/src/theme/metrics";

import { Artwork, type ArtworkName } from "./Artwork";
import { Picture } from "./Picture";

const PICTURE_SHARE = 0.68;

export type ThumbnailSource = { url: string } | { artwork: ArtworkName };

type Props = {
  source: ThumbnailSource;
  size?: number;
  backgroundColor?: string;
  isRound?: boolean;
};

/** A decorative picture on a tinted square or circle. */
export function Thumbnail({ source, size = 54, backgroundColor, isRound }: Props): ReactNode {
  const palette = usePalette();
  const sideLength = size * useLayout().scale;
  const pictureLength = sideLength * PICTURE_SHARE;
  const shape = {
    width: sideLength,
    height: sideLength,
    borderRadius: isRound ? radii.round : Math.min(sideLength * 0.28, radii.card),
    backgroundColor: backgroundColor ?? palette.light,
  };
  return (
    <View style={[styles.thumbnail, shape]}>
      {"url" in source ? (
        <Picture url={source.url} style={{ width: pictureLength, height: pictureLength }} />
      ) : (
        <Artwork name={source.artwork} size={size * PICTURE_SHARE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ thumbnail: { alignItems: "center", justifyContent: "center" } });
