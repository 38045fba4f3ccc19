import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import { startFakeClock } from "@/dev/testing/fakeClock";
import { device, readStoredJson, storeJson } from "@/dev/testing/fakeDevice";
import { createFixtureCourse, removeCourseWord } from "@/dev/testing/fixtureCourse";
import { answerRound, pressItem, startGame } from "@/dev/testing/practiceActions";
import {
  buildFavourite,
  buildGameResult,
  buildQuizResult,
  GAME_RESULTS_KEY,
  listStoredGameResults,
} from "@/dev/testing/practiceRecords";
import { launchApp } from "@/dev/testing/testApp";
import { startTestRuntime } from "@/dev/testing/testRuntime";
import { findControl, listControlLabels, openTab, pressControl } from "@/dev/testing/userActions";
import { OtherAttemptsScreen } from "@/src/components/progress/OtherAttemptsScreen";
import { UnitProgressScreen } from "@/src/components/progress/UnitProgressScreen";
import { listPracticeUnits } from "@/src/domain/reviewBlocks";

const REVIEW_SCOPE = listPracticeUnits(createFixtureCourse().volumes[0].content.modules).find(
  ({ type }) => type === "review",
);

function storeFirstModuleProgress() {
  storeJson("favourites", ["scissors", "ruler"].map(buildFavourite));
  storeJson(GAME_RESULTS_KEY, [
    buildGameResult({ wordIds: ["scissors"], missedWordIds: ["scissors"] }),
  ]);
  storeJson("quizResults", [buildQuizResult({ correct: 2 }), buildQuizResult({ mode: "hard" })]);
}

function findStatistic(name) {
  return screen.findByRole("group", { name });
}

test("shows a module's best game, both quiz bests and its favourites", async () => {
  storeFirstModuleProgress();
  await launchApp();

  await openTab("Progress");

  const labels = screen.getAllByRole("group").map(({ props }) => props["aria-label"]);
  expect(labels.slice(0, 4)).toEqual([
    "Best game, 8/10",
    "Quiz, 2/2",
    "Hard quiz, 1/2",
    "Favourites, 2",
  ]);
});

test("a new best reaches the game grid and the already mounted Progress tab", async () => {
  storeJson(GAME_RESULTS_KEY, [buildGameResult({ game: "articles", scopeId: "a1-1-m4" })]);
  await launchApp();
  await openTab("Progress");
  await findStatistic("Best game, 8/10");

  await startGame("Thema 4", "der die das");
  await answerRound("der");
  await screen.findByText("New best");
  await pressControl("Back");
  await findControl("der die das, 3 stars");
  await pressControl("Back");
  await openTab("Progress");

  expect(await findStatistic("Best game, 1/1")).toBeOnTheScreen();
});

test("hides a word that an update removed, and keeps its favourite and results stored", async () => {
  storeFirstModuleProgress();
  const app = await launchApp();
  removeCourseWord(app.course, "scissors");
  app.publishVersion(2);

  await app.relaunch();
  await openTab("Progress");
  await findControl("My favourites, 1 word");
  expect(screen.queryByText("Tricky words")).toBeNull();
  await pressItem("Thema 1");

  expect(listControlLabels(/./, "checkbox")).toEqual(["Favourite: das Lineal"]);
  expect(listControlLabels(/^Delete attempt/)).toHaveLength(3);
  expect(readStoredJson("favourites")).toHaveLength(2);
});

describe("deleting", () => {
  async function openFirstModule() {
    storeFirstModuleProgress();
    await launchApp();
    await openTab("Progress");
    await pressItem("Thema 1");
  }

  test("an attempt with a double tap leaves the attempt that moves into its position", async () => {
    await openFirstModule();
    const deleteButton = await findControl(/^Delete attempt, Hard quiz, 1\/2/);
    startFakeClock();

    fireEvent.press(deleteButton);
    await findStatistic("Hard quiz, –");
    fireEvent.press(screen.getByRole("button", { name: /^Delete attempt, Quiz/ }));

    await findControl(/^Delete attempt, Find the word/);
    expect(readStoredJson("quizResults")).toMatchObject([{ mode: "normal" }]);
  });

  test.each([
    ["a review", UnitProgressScreen, { scope: REVIEW_SCOPE }, "page"],
    ["Other practice", OtherAttemptsScreen, undefined, "review"],
  ])(
    "an attempt of %s leaves the other scope's attempt",
    async (_, AttemptsScreen, params, expectedScopeType) => {
      storeJson(GAME_RESULTS_KEY, [
        buildGameResult({ scopeType: "review", scopeId: REVIEW_SCOPE.id }),
        buildGameResult({ scopeType: "page", scopeId: "a1-1-p4" }),
      ]);
      const { wrapper } = await startTestRuntime();
      render(<AttemptsScreen route={{ params }} />, { wrapper });

      await pressControl(/^Delete attempt/);

      await waitFor(() => expect(listControlLabels(/^Delete attempt/)).toEqual([]));
      expect(listStoredGameResults()).toMatchObject([{ scopeType: expectedScopeType }]);
    },
  );

  test("a favourite removes it at once and leaves the other one", async () => {
    await openFirstModule();

    await pressControl("Favourite: die Schere", "checkbox");

    await findStatistic("Favourites, 1");
    expect(readStoredJson("favourites")).toMatchObject([{ wordId: "ruler" }]);
  });
});

test("cancelling Reset progress keeps the results", async () => {
  storeFirstModuleProgress();
  await launchApp();
  await openTab("Progress");
  await pressControl("Reset progress");
  await screen.findByText("All your favourites and results will be deleted. Your downloads stay.");

  await pressControl("Cancel");

  await findStatistic("Best game, 8/10");
  expect(listStoredGameResults()).toHaveLength(1);
});

test("the summary reports a failed save, which keeps earlier results and can be repeated", async () => {
  storeJson(GAME_RESULTS_KEY, [buildGameResult()]);
  await launchApp();
  device.failingWritePattern = /^gameResults:/;
  await startGame("Thema 4", "der die das");
  await answerRound("der");

  await screen.findByRole("alert", { name: /^This result couldn’t be saved/ });
  expect(listStoredGameResults()).toMatchObject([{ total: 10 }]);

  device.failingWritePattern = null;
  await pressControl("Save again");

  await waitFor(() => expect(screen.queryByRole("alert")).toBeNull());
  expect(listStoredGameResults()).toMatchObject([{ total: 10 }, { total: 1 }]);
});

test("launches with corrupt stored values and shows the valid records", async () => {
  device.storage.set("favourites", '[{"id":"1","wordId":"sci');
  storeJson("quizResults", { length: 1 });
  storeJson(GAME_RESULTS_KEY, [null, buildGameResult({ total: "ten" }), buildGameResult()]);
  await launchApp();

  await openTab("Progress");

  expect(await findControl("Thema 1, Module 1 · 1 attempt, 2 stars")).toBeOnTheScreen();
});
