import { randomBytes as mockRandomBytes } from "node:crypto";
import { format } from "node:util";

import { configure } from "@testing-library/react-native";
import mockAxios from "axios";
import { AppState, BackHandler } from "react-native";

import * as mockDevice from "./fakeDevice";
import * as mockPlayers from "./fakePlayers";
import { createSeededRandom } from "./seededRandom";

jest.mock("@react-native-async-storage/async-storage", () => mockDevice.fakeAsyncStorage);
jest.mock("expo-audio", () => ({
  createAudioPlayer: (source) => new mockPlayers.FakePlayer(source),
  useAudioPlayer: mockPlayers.useFakePlayer,
  setAudioModeAsync: jest.fn(async () => {}),
}));
jest.mock("expo-video", () => ({
  useVideoPlayer: mockPlayers.useFakePlayer,
  VideoView: "VideoView",
}));
jest.mock("expo-crypto", () => ({
  getRandomBytes: (count) => new Uint8Array(mockRandomBytes(count)),
}));
jest.mock("expo-font", () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock("expo-localization", () => ({
  getLocales: mockDevice.getLocales,
  useLocales: mockDevice.getLocales,
}));
jest.mock("expo-image", () => {
  const { Image } = jest.requireActual("expo-image");
  Image.prefetch = async (uris) => {
    const outcomes = await Promise.allSettled(uris.map((uri) => mockAxios.get(uri)));
    return outcomes.every(({ status }) => status === "fulfilled");
  };
  return { Image };
});
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

AppState.currentState = "active";
AppState.addEventListener = (_, listener) => mockDevice.subscribeToDevice("appState", listener);
BackHandler.addEventListener = (_, listener) => mockDevice.subscribeToDevice("back", listener);

// Hermes has neither, so code that needs one must fail here too.
delete Intl.PluralRules;
delete AbortSignal.prototype.throwIfAborted;

// React captures a stack for every element, which is slow at the 100 frames that Jest sets.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 60_000 });

const loggedMessages = [];
console.error = console.warn = (...parts) => loggedMessages.push(format(...parts));

beforeEach(() => {
  // The app runs on real timers and a real server, so it also updates between a test's steps.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  mockDevice.resetDevice();
  Math.random = createSeededRandom();
});

afterEach(() => {
  jest.useRealTimers();
  expect(loggedMessages.splice(0)).toEqual([]);
});
