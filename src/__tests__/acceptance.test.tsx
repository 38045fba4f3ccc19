import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import { device, storeJson } from "@/dev/testing/fakeDevice";
import {
  answerRound,
  answerRounds,
  openModuleList,
  pressControls,
  pressItem,
  startGame,
  startQuiz,
} from "@/dev/testing/practiceActions";
import {
  buildFavourite,
  buildGameResult,
  buildQuizResult,
  GAME_RESULTS_KEY,
  listStoredGameResults,
} from "@/dev/testing/practiceRecords";
import { downloadVolume, openSettings } from "@/dev/testing/settingsActions";
import { installApp, launchAndFinishCheck, launchApp } from "@/dev/testing/testApp";
import {
  findControl,
  findPlayingPlayer,
  listControlLabels,
  openPage,
  openTab,
  pressControl,
  typePageNumber,
} from "@/dev/testing/userActions";

const RED = "#CC2236";

function getBackgroundColor(element) {
  return (
    StyleSheet.flatten(element.props.style)?.backgroundColor ?? getBackgroundColor(element.parent)
  );
}

function listPictureUris() {
  return screen.UNSAFE_getAllByType(Image).flatMap(({ props }) => props.source.uri ?? []);
}

test("acceptance 1: a fresh install lists four volumes in Practise and has an empty Progress", async () => {
  await launchApp();

  await openTab("Practise");
  expect(listControlLabels(/^A\d/)).toEqual([
    "A1.1, Hallo!, 7 modules",
    "A1.2, Mein Tag, 1 module",
    "A2.1, Unterwegs, 1 module",
    "A2.2, Meine Welt, 1 module",
  ]);

  await openTab("Progress");
  expect(screen.getByText("No stars yet")).toBeOnTheScreen();
});

test("acceptance 2: a page under the camera opens its Page Hub with exactly its words", async () => {
  const app = await launchApp();

  app.holdPages("a1-1-p4");
  await screen.findByRole("heading", { name: "Page 4" });
  await pressControl(/^Words, 3/);

  expect(listControlLabels(/^Open card/)).toEqual([
    "Open card: der Rucksack",
    "Open card: die Schere",
    "Open card: das Lineal",
  ]);
});

test("acceptance 3: a denied camera shows the explanation, the settings and page entry", async () => {
  const app = await installApp();
  app.cameraState.permission = "denied";

  await app.launch();

  await screen.findByText(/^Allow the camera so it can find your page/);

  expect(listControlLabels(/settings|page number/)).toEqual(["Open settings", "Type page number"]);
});

test("acceptance 4: a number above pageCount shows an inline error and opens nothing", async () => {
  await launchApp();
  await pressControl("Type page number");
  await pressControl("A1.2", "radio");

  await typePageNumber(7);

  expect(screen.getByRole("alert")).toHaveTextContent("A1.2 has pages 1 to 6");
  expect(screen.getByRole("heading", { name: "Which page?" })).toBeOnTheScreen();
});

test("acceptance 5: a die noun is red in the word list, and its article's button is red", async () => {
  await launchApp();
  await openPage(16);
  await pressItem("Words");
  expect(screen.getByText("die Sonne")).toHaveStyle({ color: RED });

  await pressControl("Practise these words");
  await pressItem("der die das");
  expect(getBackgroundColor(await screen.findByText("die"))).toBe(RED);

  await pressControl("die");
  expect(screen.getByRole("alert", { name: "Richtig!" })).toBeOnTheScreen();
  await findPlayingPlayer(/sun\.\w+\.m4a$/);
});

test("acceptance 6: reviews follow modules 3 and 6, and none follows module 7", async () => {
  await launchApp();

  await openModuleList();

  expect(listControlLabels(/stars$/)).toEqual([
    "Thema 1, Module 1 · 4 words, 0 stars",
    "Thema 2, Module 2 · 6 words, 0 stars",
    "Thema 3, Module 3 · 1 word, 0 stars",
    "Review 1–3, 11 words, 0 stars",
    "Thema 4, Module 4 · 1 word, 0 stars",
    "Thema 5, Module 5 · 1 word, 0 stars",
    "Thema 6, Module 6 · 1 word, 0 stars",
    "Review 4–6, 3 words, 0 stars",
    "Thema 7, Module 7 · 1 word, 0 stars",
  ]);
});

test("acceptance 7: Hard mode plays the question and shows no prompt text", async () => {
  await launchApp();

  await startQuiz("Hard");

  await findPlayingPlayer(/question-1/);
  expect(screen.queryByText("Wie heißt du?", { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByLabelText(/Wie heißt du/, { includeHiddenElements: true })).toBeNull();
});

test("acceptance 8: tiles in the wrong order are marked wrong and the correct sentence is shown", async () => {
  await launchApp();
  await startQuiz("Normal");
  await answerRound("Ich heiße Mila.");

  await pressControls(["habe", "Ich", "ein", "Lineal.", "Check"]);

  expect(screen.getByRole("alert", { name: "Not quite" })).toBeOnTheScreen();
  expect(screen.getByText("Ich habe ein Lineal.")).toHaveProp("accessibilityLanguage", "de-DE");
});

test("acceptance 9: Retry mistakes after two misses plays exactly those two words", async () => {
  await launchApp();
  await startGame("Thema 1", "der die das");
  await answerRounds({ backpack: "der", scissors: "der", ruler: "der" });

  await pressControl("Retry mistakes");
  await answerRounds({ scissors: "die", ruler: "das" });

  await screen.findByText("2 of 2 correct");
  const [, { wordIds, isPartial }] = listStoredGameResults();
  expect(wordIds.sort()).toEqual(["ruler", "scissors"]);
  expect(isPartial).toBe(true);
});

test("acceptance 10: a word card and a video of a downloaded volume play in airplane mode", async () => {
  const app = await launchApp();
  await openSettings();
  await downloadVolume("A1.1");
  await app.server.stop();
  app.setConnection("offline");
  await app.relaunch();
  await openPage(4);

  await pressControls([/^Words, /, "Open card: der Rucksack"]);
  await findPlayingPlayer(/^file:.*backpack\.\w+\.m4a$/);
  expect(new Set(listPictureUris().map((uri) => new URL(uri).protocol))).toEqual(
    new Set(["file:"]),
  );

  await pressControls(["Back", "Back", /^Video, /]);
  await findPlayingPlayer(/^file:.*video-1\.\w+\.mp4$/);
  expect(await screen.findByText("Hallo, Jonas!")).toBeOnTheScreen();
});

test("acceptance 11: Reset progress shows the empty state once it is confirmed", async () => {
  storeJson("favourites", [buildFavourite("ruler")]);
  storeJson(GAME_RESULTS_KEY, [buildGameResult()]);
  storeJson("quizResults", [buildQuizResult()]);
  await launchApp();
  await openTab("Progress");
  await pressControl("Reset progress");

  await pressControl("Reset");

  expect(await screen.findByText("No stars yet")).toBeOnTheScreen();
  expect([...device.storage.keys()].filter((key) => /favourites|Results/.test(key))).toEqual([]);
});

test("acceptance 12: a relaunch shows the content of a newer manifest version", async () => {
  const app = await launchAndFinishCheck();
  const { words, pages } = app.course.volumes[0].content;
  words.push({ ...words[0], id: "pen", lemma: "Füller" });
  pages[3].wordIds.push("pen");
  app.publishVersion(2);

  await app.relaunch();
  await openPage(4);
  await pressItem("Words");

  expect(await findControl("Open card: der Füller")).toBeOnTheScreen();
});
