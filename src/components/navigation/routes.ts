import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Scope } from "@/src/domain/scope";
import type { Game } from "@/src/storage/recordSchemas";

export type TrackType = "video" | "audioExercise";

export type BookStackParams = { BookHome: undefined; VolumeContents: { volumeId: string } };

export type PracticeStackParams = { PracticeHome: undefined; ModuleList: { volumeId: string } };

export type TabParams = {
  Scan: undefined;
  Book: NavigatorScreenParams<BookStackParams> | undefined;
  Practice: NavigatorScreenParams<PracticeStackParams> | undefined;
  Progress: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PageEntry: undefined;
  ScanVolume: undefined;
  PageHub: { pageId: string };
  TrackList: { pageId: string; trackType: TrackType };
  Player: { pageId: string; trackType: TrackType; trackId: string };
  Words: { scope: Scope };
  WordCard: { wordIds: string[]; initialWordId: string };
  GameGrid: { scope: Scope };
  Game: { scope: Scope; game: Game };
  Quiz: { moduleId: string };
  UnitProgress: { scope: Scope };
  OtherAttempts: undefined;
  Settings: undefined;
  Language: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
