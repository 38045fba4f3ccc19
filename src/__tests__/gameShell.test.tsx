import { render, screen, waitFor } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";

import { storeJson } from "@/dev/testing/fakeDevice";
import { removeCourseWord } from "@/dev/testing/fixtureCourse";
import {
  answerRound,
  answerRounds,
  pressItem,
  pressWithinOneFrame,
  startGame,
} from "@/dev/testing/practiceActions";
import { buildFavourite, listStoredGameResults } from "@/dev/testing/practiceRecords";
import { launchApp } from "@/dev/testing/testApp";
import { startTestRuntime } from "@/dev/testing/testRuntime";
import {
  findControl,
  findPlayingPlayer,
  openTab,
  pressControl,
  setAppState,
} from "@/dev/testing/userActions";
import { FeedbackPanel } from "@/src/components/round/FeedbackPanel";

jest.mock("expo-haptics");

const DAY_MS = 24 * 60 * 60 * 1000;

describe("a double tap", () => {
  async function startOneRoundGame() {
    await launchApp();
    await startGame("Thema 4", "der die das");
  }

  test("on two options counts the first answer", async () => {
    await startOneRoundGame();

    await pressWithinOneFrame(["das", "der"]);

    expect(screen.getByRole("alert", { name: "Not quite" })).toBeOnTheScreen();
  });

  test("on the last Continue stores one result", async () => {
    await startOneRoundGame();
    await pressControl("das");

    await pressWithinOneFrame(["Continue", "Continue"]);

    await findControl("Next game");
    expect(listStoredGameResults()).toMatchObject([{ correct: 0, total: 1 }]);
  });

  test("on Next game starts the next game and skips none", async () => {
    await startOneRoundGame();
    await answerRound("der");

    await pressWithinOneFrame(["Next game", "Next game"]);

    await findControl("Picture: ball");
    expect(screen.getByRole("heading", { name: "Find the picture" })).toBeOnTheScreen();
  });
});

describe("leaving a game", () => {
  async function playFirstRound() {
    await launchApp();
    await startGame("Thema 1", "der die das");
    await answerRound("der");
  }

  test("asks first and stores nothing", async () => {
    await playFirstRound();

    await pressControl("Close");
    await pressControl("Leave");

    await screen.findByRole("heading", { name: "Thema 1" });
    expect(listStoredGameResults()).toEqual([]);
  });

  test("is cancelled by Keep playing", async () => {
    await playFirstRound();
    await pressControl("Close");

    await pressControl("Keep playing");

    expect(screen.queryByText("Leave")).toBeNull();
    expect(screen.getByRole("progressbar", { name: "Round 2 of 3" })).toBeOnTheScreen();
  });
});

test("an answer's feedback gives one light haptic impact", async () => {
  const { wrapper } = await startTestRuntime();

  render(<FeedbackPanel isCorrect answer="der Ball" />, { wrapper });

  expect(impactAsync.mock.calls).toEqual([["light"]]);
});

test("requests the second round's picture during the first round", async () => {
  const { server } = await launchApp();

  await startGame("Thema 1", "der die das");

  await waitFor(() =>
    expect(server.requests.filter(({ path }) => path.endsWith(".webp"))).toHaveLength(2),
  );
});

test("a running game keeps a word that a content update removes", async () => {
  const app = await launchApp();
  await startGame("Thema 4", "der die das");
  await findControl("der");

  removeCourseWord(app.course, "ball");
  app.publishVersion(2);
  setAppState("background");
  const clock = jest.spyOn(Date, "now").mockReturnValue(new Date().getTime() + DAY_MS);
  setAppState("active");
  clock.mockRestore();
  await screen.findByText("Module 4 · 0 words", { includeHiddenElements: true });
  await answerRounds({ ball: "die" });

  expect(await findControl("der Ball, die Bälle")).toBeOnTheScreen();
});

describe("with a missing file", () => {
  async function launchWithMissingFile(pathPattern) {
    const app = await launchApp();
    app.server.setFault({ type: "status", statusCode: 404, pathPattern });
    return app;
  }

  async function startGameWithoutAudio() {
    storeJson("favourites", ["cat", "dog"].map(buildFavourite));
    const app = await launchWithMissingFile(/\.m4a$/);
    await openTab("Progress");
    await pressControl("Practise: My favourites");
    await pressItem("Listen carefully");
    await screen.findByRole("alert", { name: "The sound didn’t load" });
    return app;
  }

  test("a round without audio cannot be answered", async () => {
    await startGameWithoutAudio();

    expect(screen.getAllByRole("button", { name: /^Picture/, disabled: true })).toHaveLength(4);
  });

  test("a skipped round is no miss", async () => {
    const app = await startGameWithoutAudio();
    app.server.setFault(null);

    await pressControl("Skip");
    const { uri } = await findPlayingPlayer(/\.m4a$/);
    await answerRound(uri.includes("/cat.") ? "Picture: cat" : "Picture: dog");

    await screen.findByText("1 of 1 correct");
    expect(listStoredGameResults()).toMatchObject([{ missedWordIds: [], isPartial: true }]);
  });

  test("Retry loads the pictures, then the audio", async () => {
    const app = await launchWithMissingFile(/\.webp$/);
    await startGame("Thema 4", "Listen carefully");
    await screen.findByRole("alert", { name: "The pictures didn’t load" });

    app.server.setFault({ type: "status", statusCode: 404, pathPattern: /\.m4a$/ });
    await pressControl("Retry");
    await screen.findByRole("alert", { name: "The sound didn’t load" });
    app.server.setFault(null);
    await pressControl("Retry");
    await answerRound("Picture: ball");

    await screen.findByText("1 of 1 correct");
    expect(listStoredGameResults()).toMatchObject([{ isPartial: false }]);
  });

  test("skipping a whole game stores nothing", async () => {
    await launchWithMissingFile(/\.webp$/);
    await startGame("Thema 2", "Memory");

    await pressControl("Skip");

    await screen.findByText("Nothing would load");
    expect(listStoredGameResults()).toEqual([]);
  });
});
