import { type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { Track } from "@/src/components/page/pageTracks";
import { AppText, GERMAN_LANGUAGE_TAG } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { FlatPressable } from "@/src/components/ui/FlatPressable";
import { findCueIndex } from "@/src/data/cues";
import { useObservable } from "@/src/hooks/useObservable";
import { usePalette } from "@/src/hooks/usePalette";
import type { Playback } from "@/src/services/playback/playback";
import { radii, spacing } from "@/src/theme/metrics";
import { joinLabels } from "@/src/utils/text";

import { useCues } from "./useCues";

/** Keeps part of the previous line visible above the current one. */
const SCROLL_MARGIN = 56;

type Props = { track: Track; playback: Playback };

export function Transcript({ track, playback }: Props): ReactNode {
  const { light, dark } = usePalette();
  const { data: cues = [] } = useCues(track.subtitleUrl);
  const currentIndex = useObservable(playback.state, ({ positionSec }) =>
    findCueIndex(cues, positionSec),
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const [lineOffsets, setLineOffsets] = useState<Record<number, number>>({});
  const currentOffset = lineOffsets[currentIndex] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, currentOffset - SCROLL_MARGIN) });
  }, [currentOffset]);

  function handleLineLayout(index: number, offset: number): void {
    setLineOffsets((offsets) => ({ ...offsets, [index]: offset }));
  }

  return (
    <Card style={styles.card}>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.lines}>
        {/* The catalog's text stands in while the timed lines are unavailable. */}
        {cues.length === 0 && (
          <AppText variant="sentence" isGerman style={styles.line}>
            {track.transcript}
          </AppText>
        )}
        {cues.map(({ speaker, text, startSec }, index) => (
          <FlatPressable
            key={index}
            label={joinLabels([speaker, text])}
            accessibilityLanguage={GERMAN_LANGUAGE_TAG}
            style={[styles.line, index === currentIndex && { backgroundColor: light }]}
            onLayout={({ nativeEvent }) => handleLineLayout(index, nativeEvent.layout.y)}
            onPress={() => playback.seekTo(startSec)}
          >
            {speaker !== undefined && speaker !== cues[index - 1]?.speaker && (
              <AppText variant="label" color={dark} isGerman>
                {speaker}
              </AppText>
            )}
            <AppText variant="sentence" isGerman>
              {text}
            </AppText>
          </FlatPressable>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: "hidden" },
  lines: { padding: 10 },
  line: {
    justifyContent: "center",
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radii.button,
  },
});
