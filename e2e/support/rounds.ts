import assert from "node:assert";

import { expect } from "@playwright/test";
import escapeRegExp from "lodash/escapeRegExp";

import type { Word } from "@/src/data/contentSchemas";
import { hasLetter } from "@/src/domain/letters";
import type { Round } from "@/src/domain/rounds";
import { formatWord } from "@/src/domain/words";
import en from "@/src/i18n/en.json";
import type { Game } from "@/src/storage/recordSchemas";

import { type AppDriver, createLabelPattern, pressControl } from "./AppDriver";
import { readMediaState } from "./media";

type RoundGame = Round["game"];
export type AnswerOutcome = keyof typeof FEEDBACK_TEXTS;

export const ROUND_GAMES = ["findPicture", "findWord", "listen", "letters", "articles"] as const;
export const FEEDBACK_TEXTS = { correct: "Richtig!", wrong: "Not quite" };
const MAX_WRONG_TAP_COUNT = 3;

export function getPictureLabel(word: Word) {
  return `Picture: ${word.translations.en}`;
}

/** Starts on the game grid. */
export async function startGame(app: AppDriver, game: Game) {
  await app.pressButtons(createLabelPattern(en.games.names[game]));
}

export async function leaveGame(app: AppDriver) {
  await app.pressButtons("Close", "Leave");
}

/** Identifies the round's word from what a player reads, sees or hears. */
async function findPromptWord(app: AppDriver, game: RoundGame) {
  const words = app.lesson.moduleWords;
  if (game === "findPicture") {
    const heading = await app.page.getByRole("heading").nth(1).textContent();
    return words.find((word) => formatWord(word) === heading);
  }
  if (game === "listen") {
    await app.pressButtons("Listen");
    const { src } = await readMediaState(app.page);
    return words.find((word) => src.endsWith(word.audioUrl));
  }
  const label = await app.getByRole("img", /^Picture: /).getAttribute("aria-label");
  return words.find((word) => getPictureLabel(word) === label);
}

export async function missLettersWord(app: AppDriver, word: Word) {
  const wrongTile = app.getByRole("button", new RegExp(`^[^${word.lemma[0]}]$`)).first();
  for (let tapIndex = 0; tapIndex < MAX_WRONG_TAP_COUNT; tapIndex += 1) {
    await pressControl(wrongTile);
  }
}

export async function spellWord(app: AppDriver, word: Word) {
  for (const letter of [...word.lemma].filter(hasLetter)) {
    await pressControl(app.getByRole("button", createLabelPattern(letter)).first());
  }
}

function getOptionLabel(game: RoundGame, word: Word) {
  if (game === "articles") return word.article;
  return game === "findWord" ? formatWord(word) : getPictureLabel(word);
}

async function selectOption(app: AppDriver, game: RoundGame, word: Word, outcome: AnswerOutcome) {
  const answer = getOptionLabel(game, word);
  if (outcome === "correct") return app.pressButtons(answer);

  const labels = app.lesson.moduleWords.map((option) => getOptionLabel(game, option));
  const distractors = labels.filter((label) => label !== answer).map(escapeRegExp);
  await pressControl(app.getByRole("button", new RegExp(`^(${distractors.join("|")})$`)).first());
}

/** Answers the current round, and returns its word with the feedback still open. */
export async function answerRound(app: AppDriver, game: RoundGame, outcome: AnswerOutcome) {
  const word = await findPromptWord(app, game);
  assert(word, `The prompt of game "${game}" matches no word of "${app.lesson.module.id}"`);
  if (game === "letters" && outcome === "wrong") await missLettersWord(app, word);
  if (game === "letters") await spellWord(app, word);
  else await selectOption(app, game, word, outcome);
  await expect(app.page.getByRole("alert")).toHaveText(FEEDBACK_TEXTS[outcome]);
  return word;
}

/** Plays to the summary, missing the first `missCount` rounds. Returns each round's word. */
export async function playRounds(app: AppDriver, game: RoundGame, missCount = 0) {
  const label = await app.getByRole("progressbar", /^Round 1 of/).getAttribute("aria-label");
  const roundCount = Number(label?.split(" ").at(-1));
  const words: Word[] = [];
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    words.push(await answerRound(app, game, roundIndex < missCount ? "wrong" : "correct"));
    await app.pressButtons("Continue");
  }
  return words;
}
