import { expect, type Locator } from "@playwright/test";

import { test } from "./support/fixtures";
import { expectPlayback } from "./support/media";
import { dragMouse, locatePoint } from "./support/mouse";
import {
  advanceToQuestion,
  answerQuestion,
  getUnusedTile,
  answerQuestionsCorrectly,
  startQuiz,
} from "./support/quiz";

async function dragTile(tile: Locator, target: Locator, widthFraction: number) {
  await dragMouse(tile.page(), await locatePoint(tile), await locatePoint(target, widthFraction));
}

test.beforeEach(({ app }) => app.launchAtGameGrid());

test("Normal mode shows each prompt, and the summary lists the missed question", async ({
  app,
}) => {
  const { questions } = app.lesson;
  await startQuiz(app, "Normal");

  for (const [index, question] of questions.entries()) {
    await expect(app.getByRole("heading", question.promptText)).toBeVisible();
    await answerQuestion(app, question, index === 0 ? "wrong" : "correct");
    await app.pressButtons("Continue");
  }

  await expect(
    app.getByText(`${questions.length - 1} of ${questions.length} correct`),
  ).toBeVisible();
  await expect(app.getByText(questions[0].answer).first()).toBeVisible();
});

test("Hard mode plays each prompt without its text, up to the summary", async ({ app, page }) => {
  const { questions } = app.lesson;
  await startQuiz(app, "Hard");

  for (const question of questions) {
    await expectPlayback(page, question.promptAudioUrl);
    await expect(app.getByText(question.promptText)).toHaveCount(0);
    await answerQuestionsCorrectly(app, [question]);
  }

  await expect(app.getByText(`${questions.length} of ${questions.length} correct`)).toBeVisible();
});

test("tiles are dragged into the sentence, back out and into a new order", async ({
  app,
  page,
}) => {
  const sentence = app.getByRole("group", "Your sentence");
  const sentenceTiles = sentence.getByRole("button");
  await startQuiz(app, "Normal");
  const { tokens } = await advanceToQuestion(app, "build");
  const [firstToken, secondToken, ...otherTokens] = tokens;

  await test.step("drag in", async () => {
    await dragTile(getUnusedTile(app, firstToken), sentence, 0.5);
    await expect(sentenceTiles).toHaveText([firstToken]);
    await dragTile(getUnusedTile(app, secondToken), sentenceTiles.first(), 0);
    await expect(sentenceTiles).toHaveText([secondToken, firstToken]);
  });

  await test.step("reorder", async () => {
    await dragTile(sentenceTiles.first(), sentenceTiles.last(), 1.2);
    await expect(sentenceTiles).toHaveText([firstToken, secondToken]);
  });

  await test.step("drag back", async () => {
    await dragTile(sentenceTiles.last(), app.getByRole("group", "Words to use"), 0.5);
    await expect(sentenceTiles).toHaveText([firstToken]);
  });

  for (const token of [secondToken, ...otherTokens]) await getUnusedTile(app, token).click();
  await app.pressButtons("Check");
  await expect(page.getByRole("alert")).toHaveText("Richtig!");
});
