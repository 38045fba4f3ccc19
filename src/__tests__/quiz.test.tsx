import { fireEvent, screen } from "@testing-library/react-native";

import { dragTile } from "@/dev/testing/dragTile";
import { readStoredJson } from "@/dev/testing/fakeDevice";
import { createFixtureCourse } from "@/dev/testing/fixtureCourse";
import {
  answerRound,
  listAnnouncements,
  pressControls,
  startQuiz,
} from "@/dev/testing/practiceActions";
import { launchApp } from "@/dev/testing/testApp";
import { findControl, findPlayingPlayer, pressControl } from "@/dev/testing/userActions";

const CHOICE_QUESTION_ID = "question-1";
const BUILD_QUESTION_ID = "question-2";
const CORRECT_TOKENS = ["Ich", "habe", "ein", "Lineal."];

function launchWithQuestions(...questionIds) {
  const course = createFixtureCourse();
  course.volumes[0].content.modules[0].quizQuestionIds = questionIds;
  return launchApp(course);
}

describe("in Normal mode", () => {
  test("a sentence reordered into the right order through labels alone is correct", async () => {
    await launchWithQuestions(BUILD_QUESTION_ID);
    await startQuiz("Normal");
    expect(await findControl("habe")).toHaveProp("accessibilityLanguage", "de-DE");
    await pressControls(["Lineal.", "Ich", "habe", "ein"]);

    await pressControl("Lineal.");
    expect(screen.getByRole("button", { name: "Check" })).toBeDisabled();
    await pressControls(["Lineal.", "Check", "Continue"]);

    expect(listAnnouncements().slice(-5)).toEqual([
      "Lineal. Ich habe ein",
      "Ich habe ein",
      "Ich habe ein Lineal.",
      "Correct: Ich habe ein Lineal.",
      "1 of 1 correct, 3 stars",
    ]);
  });

  test("a sentence whose tiles were dragged in, back and into the right order is correct", async () => {
    await launchWithQuestions(BUILD_QUESTION_ID);
    await startQuiz("Normal");
    await pressControls(["Lineal.", "habe", "ein"]);

    await dragTile("ein", { rowOffset: 1 });
    await dragTile("Ich", { rowOffset: -1, columnOffset: 0.5 });
    await pressControl("ein");
    await dragTile("Lineal.", { columnOffset: 3.5 });
    await pressControl("Check");

    expect(listAnnouncements().slice(-5)).toEqual([
      "Lineal. habe",
      "Lineal. Ich habe",
      "Lineal. Ich habe ein",
      "Ich habe ein Lineal.",
      "Correct: Ich habe ein Lineal.",
    ]);
  });

  test("the second tap of a double tap on Continue does not answer the next round", async () => {
    await launchWithQuestions(BUILD_QUESTION_ID, CHOICE_QUESTION_ID);
    await startQuiz("Normal");
    await pressControls([...CORRECT_TOKENS, "Check"]);

    await pressControl("Continue");
    fireEvent.press(screen.getByRole("button", { name: "Am Montag." }));

    await findPlayingPlayer(/question-1/);
    expect(screen.getByRole("heading", { name: "Wie heißt du?" })).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("in Hard mode", () => {
  async function startQuizWithoutAudio() {
    const app = await launchWithQuestions(CHOICE_QUESTION_ID);
    app.server.setFault({ type: "status", statusCode: 404, pathPattern: /\.m4a$/ });
    await startQuiz("Hard");
    await screen.findByRole("alert", { name: "The sound didn’t load" });
    return app;
  }

  test("an answer reveals its prompt", async () => {
    await launchApp();
    await startQuiz("Hard");

    await pressControl("Am Montag.");

    expect(screen.getByRole("heading", { name: "Wie heißt du?" })).toHaveProp(
      "accessibilityLanguage",
      "de-DE",
    );
  });

  test("the result is stored as hard", async () => {
    await launchApp();
    await startQuiz("Hard");

    await pressControls(["Am Montag.", "Continue", ...CORRECT_TOKENS, "Check", "Continue"]);

    await screen.findByText("1 of 2 correct");
    expect(readStoredJson("quizResults")).toMatchObject([
      { moduleId: "a1-1-m1", mode: "hard", correct: 1, total: 2 },
    ]);
  });

  test("a question whose audio failed can be answered only after Retry", async () => {
    const app = await startQuizWithoutAudio();
    expect(screen.getByRole("button", { name: "Ich heiße Mila." })).toBeDisabled();

    app.server.setFault(null);
    await pressControl("Retry");

    await findPlayingPlayer(/question-1/);
    expect(await findControl("Ich heiße Mila.")).toBeEnabled();
  });

  test("failed audio offers a restart whose result is stored as normal", async () => {
    await startQuizWithoutAudio();

    await pressControl("Normal mode");
    await screen.findByRole("heading", { name: "Wie heißt du?" });
    await answerRound("Ich heiße Mila.");

    await screen.findByText("1 of 1 correct");
    expect(readStoredJson("quizResults")).toMatchObject([{ mode: "normal" }]);
  });
});
