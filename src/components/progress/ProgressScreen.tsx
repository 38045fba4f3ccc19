import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { VolumeSelector } from "@/src/components/book/VolumeSelector";
import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { PersonalScopeCard } from "@/src/components/practice/PersonalScopeCard";
import { Button, SecondaryButton } from "@/src/components/ui/Button";
import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import { IconButton } from "@/src/components/ui/IconButton";
import { MessageView } from "@/src/components/ui/MessageView";
import { Screen, TAB_SCREEN_EDGES } from "@/src/components/ui/Screen";
import { TabHeader } from "@/src/components/ui/ScreenHeader";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { listPracticeUnits } from "@/src/domain/reviewBlocks";
import { DIFFICULT_WORDS_SCOPE, FAVOURITES_SCOPE } from "@/src/domain/scope";
import { useFavouriteWords } from "@/src/hooks/useFavourites";
import { useProgress, useResetProgress } from "@/src/hooks/useProgress";
import { useVolumeSelection } from "@/src/hooks/useVolumeSelection";
import { colors, volumePalettes } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

import { OtherAttemptsCard } from "./OtherAttemptsCard";
import { UnitProgressCard } from "./UnitProgressCard";

function ResetProgressButton(): ReactNode {
  const { t } = useTranslation();
  const resetProgress = useResetProgress();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SecondaryButton
        icon="delete"
        label={t("progress.reset")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("progress.resetTitle")}
          body={t("progress.resetBody")}
          confirmLabel={t("progress.resetConfirm")}
          onConfirm={resetProgress}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [volume, selectVolume] = useVolumeSelection();
  const favouriteCount = useFavouriteWords().length;
  const isEmpty = useProgress().results.length === 0 && favouriteCount === 0;

  return (
    <Screen palette={isEmpty ? undefined : volumePalettes[volume.code]} edges={TAB_SCREEN_EDGES}>
      <View style={[screenStyles.column, styles.header]}>
        <TabHeader title={t("tabs.progress")}>
          <IconButton
            icon="settings"
            label={t("settings.title")}
            backgroundColor={colors.surface}
            onPress={() => navigation.navigate("Settings")}
          />
        </TabHeader>
      </View>
      {isEmpty ? (
        <MessageView badge="star" title={t("progress.emptyTitle")} body={t("progress.emptyBody")}>
          <Button
            label={t("progress.startPracticing")}
            onPress={() => navigation.navigate("Tabs", { screen: "Practice" })}
          />
        </MessageView>
      ) : (
        <FlatList
          data={listPracticeUnits(volume.modules)}
          contentContainerStyle={screenStyles.content}
          renderItem={({ item }) => <UnitProgressCard unit={item} />}
          ListHeaderComponent={
            <View style={styles.section}>
              <PersonalScopeCard scope={FAVOURITES_SCOPE} />
              <PersonalScopeCard scope={DIFFICULT_WORDS_SCOPE} />
              <VolumeSelector volumeId={volume.id} onChange={selectVolume} />
            </View>
          }
          ListFooterComponent={
            <View style={styles.section}>
              <OtherAttemptsCard />
              <ResetProgressButton />
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.tiny, paddingBottom: spacing.small },
  section: { gap: spacing.gap },
});
