import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { FlatPressable } from "@/src/components/ui/FlatPressable";
import { Icon } from "@/src/components/ui/Icon";
import { useLayout } from "@/src/hooks/useLayout";
import { useObservable } from "@/src/hooks/useObservable";
import { usePalette } from "@/src/hooks/usePalette";
import type { Playback } from "@/src/services/playback/playback";
import { radii } from "@/src/theme/metrics";

const SKIP_SEC = 5;

const ACTION_BY_STATUS = {
  loading: "loading",
  playing: "pause",
  paused: "play",
  failed: "play",
  ended: "replay",
} as const;

const ICON_BY_ACTION = { pause: "pause", play: "play", replay: "rewind" } as const;

type Props = { playback: Playback; playButtonSize: number };

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function SkipButton({ playback, offsetSec }: { playback: Playback; offsetSec: number }): ReactNode {
  const { t } = useTranslation();
  const { onMain } = usePalette();
  const isForward = offsetSec > 0;
  return (
    <FlatPressable
      label={t(isForward ? "player.skipForward" : "player.skipBack", { seconds: SKIP_SEC })}
      style={styles.button}
      onPress={() => playback.seekTo(playback.state.getValue().positionSec + offsetSec)}
    >
      <Icon name={isForward ? "retry" : "rewind"} size={24} color={onMain} />
      <AppText variant="smallBold" color={onMain}>
        {t("player.seconds", { seconds: SKIP_SEC })}
      </AppText>
    </FlatPressable>
  );
}

export function TransportControls({ playback, playButtonSize }: Props): ReactNode {
  const { t } = useTranslation();
  const { main, onMain } = usePalette();
  const diameter = playButtonSize * useLayout().scale;
  const status = useObservable(playback.state, (state) => state.status);
  const action = ACTION_BY_STATUS[status];
  return (
    <View style={[styles.controls, { gap: diameter * 0.36 }]}>
      {status === "playing" && <KeepAwake />}
      <SkipButton playback={playback} offsetSec={-SKIP_SEC} />
      <FlatPressable
        label={t(`player.${action}`)}
        disabled={action === "loading"}
        style={[styles.button, { width: diameter, height: diameter, backgroundColor: onMain }]}
        onPress={action === "pause" ? playback.pause : playback.play}
      >
        {action === "loading" ? (
          <ActivityIndicator aria-hidden color={main} />
        ) : (
          <Icon name={ICON_BY_ACTION[action]} size={playButtonSize * 0.38} color={main} />
        )}
      </FlatPressable>
      <SkipButton playback={playback} offsetSec={SKIP_SEC} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
});
