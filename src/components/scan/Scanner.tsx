import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { IconButton } from "@/src/components/ui/IconButton";
import { LightStatusBar } from "@/src/components/ui/LightStatusBar";
import { PillButton } from "@/src/components/ui/PillButton";
import { ScreenFooter } from "@/src/components/ui/ScreenFooter";
import { findRecord } from "@/src/data/catalog";
import { useIsAppActive } from "@/src/hooks/useAppState";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useSetting } from "@/src/hooks/useSettings";
import { colors } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

import { LiveCamera } from "./LiveCamera";
import { PageEntryButton } from "./PageEntryButton";
import { PageFrame } from "./PageFrame";
import { PausedMessage } from "./PausedMessage";
import { ScanStatus } from "./ScanStatus";
import { usePageScan } from "./usePageScan";
import { useScanTimeouts } from "./useScanTimeouts";

type Props = { onFailure(): void };

export function Scanner({ onFailure }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const catalog = useCatalog();
  const volume = findRecord(catalog.volumesById, useSetting("lastVolumeId"));
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const { matchedPages, handleFrameRead, openPage } = usePageScan((volume ?? catalog).pages);
  const activityKey = [volume, ...matchedPages].map((record) => record?.id).join();
  const { phase, resumeScanning } = useScanTimeouts(isVisible, activityKey);
  const isPaused = phase === "paused";
  const volumeName = volume?.code ?? t("scan.auto");

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      {isVisible && !isPaused && (
        <LiveCamera isTorchOn={isTorchOn} onFrameRead={handleFrameRead} onFailure={onFailure} />
      )}
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <View style={styles.toolbar}>
        <PillButton
          icon="volume"
          trailingIcon="expand"
          label={t("scan.volumeChip", { volume: volumeName })}
          text={volumeName}
          onPress={() => navigation.navigate("ScanVolume")}
        />
        <IconButton
          icon="torch"
          role="switch"
          label={t("scan.torch")}
          aria-checked={isTorchOn}
          color={isTorchOn ? colors.text : colors.onDark}
          backgroundColor={isTorchOn ? colors.success : colors.scrim}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <PageFrame>{isPaused && <PausedMessage onResume={resumeScanning} />}</PageFrame>
      <ScreenFooter>
        <ScanStatus phase={phase} matchedPages={matchedPages} onOpenPage={openPage} />
        <PageEntryButton />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.videoBackground },
  statusBarScrim: { backgroundColor: colors.scrim },
  toolbar: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
  },
});
