import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { BookScreen } from "@/src/components/book/BookScreen";
import { VolumeContentsScreen } from "@/src/components/book/VolumeContentsScreen";
import { ModuleListScreen } from "@/src/components/practice/ModuleListScreen";
import { PracticeScreen } from "@/src/components/practice/PracticeScreen";
import { ProgressScreen } from "@/src/components/progress/ProgressScreen";
import { ScanScreen } from "@/src/components/scan/ScanScreen";

import type { BookStackParams, PracticeStackParams, TabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();
const BookStack = createNativeStackNavigator<BookStackParams>();
const PracticeStack = createNativeStackNavigator<PracticeStackParams>();

const SCREEN_OPTIONS = { headerShown: false };

function BookNavigator(): ReactNode {
  return (
    <BookStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <BookStack.Screen name="BookHome" component={BookScreen} />
      <BookStack.Screen name="VolumeContents" component={VolumeContentsScreen} />
    </BookStack.Navigator>
  );
}

function PracticeNavigator(): ReactNode {
  return (
    <PracticeStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <PracticeStack.Screen name="PracticeHome" component={PracticeScreen} />
      <PracticeStack.Screen name="ModuleList" component={ModuleListScreen} />
    </PracticeStack.Navigator>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Book" component={BookNavigator} />
      <Tab.Screen name="Practice" component={PracticeNavigator} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
    </Tab.Navigator>
  );
}
