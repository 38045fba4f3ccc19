import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { GameScreen } from "@/src/components/games/GameScreen";
import { PageEntrySheet } from "@/src/components/page/PageEntrySheet";
import { PageHubScreen } from "@/src/components/page/PageHubScreen";
import { TrackListScreen } from "@/src/components/page/TrackListScreen";
import { PlayerScreen } from "@/src/components/player/PlayerScreen";
import { GameGridScreen } from "@/src/components/practice/GameGridScreen";
import { OtherAttemptsScreen } from "@/src/components/progress/OtherAttemptsScreen";
import { UnitProgressScreen } from "@/src/components/progress/UnitProgressScreen";
import { QuizScreen } from "@/src/components/quiz/QuizScreen";
import { ScanVolumeSheet } from "@/src/components/scan/ScanVolumeSheet";
import { AboutScreen } from "@/src/components/settings/AboutScreen";
import { LanguageSheet } from "@/src/components/settings/LanguageSheet";
import { LicensesScreen } from "@/src/components/settings/LicensesScreen";
import { SettingsScreen } from "@/src/components/settings/SettingsScreen";
import { WordCardScreen } from "@/src/components/words/WordCardScreen";
import { WordsScreen } from "@/src/components/words/WordsScreen";
import { colors } from "@/src/theme/colors";

import type { RootStackParams } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParams>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      {/* From iOS 26 a swipe anywhere goes back, which would take over the seek bar and the cards. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PageHub" component={PageHubScreen} />
        <Stack.Screen name="TrackList" component={TrackListScreen} />
        <Stack.Screen name="Player" component={PlayerScreen} />
        <Stack.Screen name="Words" component={WordsScreen} />
        <Stack.Screen name="WordCard" component={WordCardScreen} />
        <Stack.Screen name="GameGrid" component={GameGridScreen} />
        <Stack.Screen name="UnitProgress" component={UnitProgressScreen} />
        <Stack.Screen name="OtherAttempts" component={OtherAttemptsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="Game" component={GameScreen} />
          <Stack.Screen name="Quiz" component={QuizScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={{ presentation: "transparentModal", animation: "fade" }}>
          <Stack.Screen name="PageEntry" component={PageEntrySheet} />
          <Stack.Screen name="ScanVolume" component={ScanVolumeSheet} />
          <Stack.Screen name="Language" component={LanguageSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
