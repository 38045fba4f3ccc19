import { expect } from "@playwright/test";

import { formatWord } from "@/src/domain/words";

import { createLabelPattern } from "./support/AppDriver";
import { test } from "./support/fixtures";
import { matchPairs } from "./support/memory";
import { playRounds, ROUND_GAMES, startGame } from "./support/rounds";

for (const game of ROUND_GAMES) {
  test(`${game}: the summary shows the score and the missed word`, async ({ app }) => {
    await app.launchAtGameGrid();
    await startGame(app, game);

    const words = await playRounds(app, game, 1);

    await expect(app.getByText(`${words.length - 1} of ${words.length} correct`)).toBeVisible();
    await expect(app.getByRole("button", createLabelPattern(formatWord(words[0])))).toBeVisible();
  });
}

test("memory: a player who forgets no card gets the full score", async ({ app, page }) => {
  await page.clock.install();
  await app.launchAtGameGrid();
  await startGame(app, "memory");

  await matchPairs(app);

  await expect(app.getByText("6 of 6 correct")).toBeVisible();
});
