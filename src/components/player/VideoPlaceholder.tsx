import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Artwork } from "@/src/components/ui/Artwork";
import { useObservable } from "@/src/hooks/useObservable";
import type { Playback } from "@/src/services/playback/playback";
import { videoPalette } from "@/src/theme/colors";

/** Covers the video's area until its first frame has loaded. */
export function VideoPlaceholder({ playback }: { playback: Playback }): ReactNode {
  const isLoading = useObservable(playback.state, ({ status }) => status === "loading");
  const isAtStart = useObservable(playback.state, ({ positionSec }) => positionSec === 0);
  // Android also reports "loading" after a seek back to the start.
  const [hasAdvanced, setHasAdvanced] = useState(false);
  if (!isAtStart && !hasAdvanced) setHasAdvanced(true);

  if (!isLoading || hasAdvanced) return null;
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
