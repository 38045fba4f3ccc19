import { screen } from "@testing-library/react-native";

import { storeJson } from "@/dev/testing/fakeDevice";
import { answerRounds, openGameGrid, pressItem } from "@/dev/testing/practiceActions";
import {
  buildFavourite,
  buildGameResult,
  GAME_RESULTS_KEY,
  listStoredGameResults,
} from "@/dev/testing/practiceRecords";
import { launchApp } from "@/dev/testing/testApp";
import { openPage, openTab, pressControl } from "@/dev/testing/userActions";

describe("a game asks exactly the words of", () => {
  async function playArticles(articlesByTranslation) {
    await pressItem("der die das");
    await answerRounds(articlesByTranslation);
    await screen.findByRole("heading", { name: "Perfekt!" });
    const { scopeType, scopeId, wordIds } = listStoredGameResults().at(-1);
    return [scopeType, scopeId, wordIds.sort()];
  }

  test("the last opened page's module, from the Continue card", async () => {
    storeJson("settings", { lastPageId: "a1-1-p10" });
    await launchApp();
    await openTab("Practise");

    await pressItem("Continue");

    expect(await playArticles({ ball: "der" })).toEqual(["module", "a1-1-m4", ["ball"]]);
  });

  test("a review", async () => {
    await launchApp();

    await openGameGrid("Review 4–6");

    expect(await playArticles({ ball: "der", egg: "das", foot: "der" })).toEqual([
      "review",
      "a1-1-review-4-6",
      ["ball", "egg", "foot"],
    ]);
  });

  test("a page", async () => {
    await launchApp();
    await openPage(7);
    await pressItem("Words");

    await pressControl("Practise these words");

    expect(await playArticles({ fish: "der", mouse: "die", sheep: "das" })).toEqual([
      "page",
      "a1-1-p7",
      ["fish", "mouse", "sheep"],
    ]);
  });

  test("My favourites, across volumes", async () => {
    storeJson("favourites", ["cat", "train"].map(buildFavourite));
    await launchApp();
    await openTab("Progress");

    await pressControl("Practise: My favourites");

    expect(await playArticles({ cat: "die", train: "der" })).toEqual([
      "favourites",
      "favourites",
      ["cat", "train"],
    ]);
  });

  test("Tricky words", async () => {
    storeJson(GAME_RESULTS_KEY, [
      buildGameResult({ wordIds: ["cat", "dog"], missedWordIds: ["dog"] }),
    ]);
    await launchApp();
    await openTab("Practise");

    await pressControl("Practise: Tricky words");

    expect(await playArticles({ dog: "der" })).toEqual([
      "difficultWords",
      "difficultWords",
      ["dog"],
    ]);
  });
});

test("disables der die das for a module with only a plural noun, and says why", async () => {
  await launchApp();

  await openGameGrid("Thema 3");

  expect(screen.getByRole("button", { disabled: true })).toHaveAccessibleName(
    "der die das, Needs a word with der, die or das",
  );
});

test("says before any game starts that the words are not on the offline device", async () => {
  const app = await launchApp();
  app.setConnection("offline");

  await openGameGrid("Thema 1");

  expect(screen.getByRole("alert", { name: /^You’re offline/ })).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /Needs internet$/, disabled: true })).toHaveLength(
    6,
  );
});
