import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Artwork } from "@/src/components/ui/Artwork";
import { useObservable } from "@/src/hooks/useObservable";
import type { Playback } from "@/src/services/playback/playback";
import { videoPalette } from "@/src/theme/colors";

/** Covers the video's area until its first frame has loaded. */
export function VideoPlaceholder({ playback }: { playback: Playback }): ReactNode {
  const isLoading = useObservable(playback.state, ({ status }) => status === "loading");
  // Android also reports "loading" after each seek.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!isLoading && !hasLoaded) setHasLoaded(true);

  if (hasLoaded) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Artwork name="readingMascot" size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: videoPalette.dark,
  },
});
