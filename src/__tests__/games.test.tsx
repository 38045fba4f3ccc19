import { screen } from "@testing-library/react-native";

import { storeJson } from "@/dev/testing/fakeDevice";
import { fakePlayers } from "@/dev/testing/fakePlayers";
import { createFixtureCourse } from "@/dev/testing/fixtureCourse";
import {
  answerRound,
  listAnnouncements,
  pressControls,
  pressItem,
  startGame,
} from "@/dev/testing/practiceActions";
import { buildFavourite } from "@/dev/testing/practiceRecords";
import { launchApp } from "@/dev/testing/testApp";
import {
  findControl,
  findPlayingPlayer,
  listControlLabels,
  openTab,
  pressControl,
} from "@/dev/testing/userActions";

const RED = "#CC2236";

function expectGerman(element) {
  expect(element).toHaveProp("accessibilityLanguage", "de-DE");
}

describe("through roles and labels alone", () => {
  test("Find the picture shows the German word and announces the answer and the score", async () => {
    await launchApp();
    await startGame("Thema 4", "Find the picture");
    expectGerman(await screen.findByRole("heading", { name: "der Ball" }));
    expect(listControlLabels(/^Picture: [a-z]+$/)).toHaveLength(4);

    await answerRound("Picture: ball");

    expect(listAnnouncements()).toEqual(
      expect.arrayContaining(["Correct: der Ball", "1 of 1 correct, 3 stars"]),
    );
  });

  test("Find the word names the picture by its translation and speaks the answer", async () => {
    await launchApp();
    await startGame("Thema 4", "Find the word");
    await screen.findByRole("img", { name: "Picture: ball" });
    expectGerman(await findControl("der Ball"));

    await pressControl("der Ball");
    await findPlayingPlayer(/ball\.\w+\.m4a$/);
    await pressControl("Continue");

    expect(listAnnouncements().at(-1)).toBe("1 of 1 correct, 3 stars");
  });

  test("Listen carefully plays the word without showing it", async () => {
    await launchApp();
    await startGame("Thema 4", "Listen carefully");
    await findPlayingPlayer(/ball\.\w+\.m4a$/);
    expect(screen.queryByText(/Ball/)).toBeNull();

    await answerRound("Picture: ball");

    expect(listAnnouncements().at(-1)).toBe("1 of 1 correct, 3 stars");
  });

  test("Memory names a card once it is face up and announces each pair", async () => {
    storeJson("favourites", ["cat", "dog"].map(buildFavourite));
    await launchApp();
    await openTab("Progress");
    await pressControl("Practise: My favourites");
    await pressItem("Memory");

    const faceDownLabelsByWordId = {};
    for (const number of [1, 2, 3, 4]) {
      await pressControl(`Card ${number}, face down`);
      const labels = listControlLabels(/^Card/);
      const wordId = /(Picture: cat|die Katze)$/.test(labels[number - 1]) ? "cat" : "dog";
      const partnerLabel = faceDownLabelsByWordId[wordId];
      if (labels.includes(partnerLabel)) await pressControl(partnerLabel);
      faceDownLabelsByWordId[wordId] = `Card ${number}, face down`;
    }

    await screen.findByText("2 of 2 correct");
    expect(listAnnouncements()).toEqual(
      expect.arrayContaining(["A pair: die Katze", "A pair: der Hund"]),
    );
  });

  test("Letters spells a decomposed Füße with four tiles and announces each letter", async () => {
    const course = createFixtureCourse();
    course.volumes[0].content.words.find(({ id }) => id === "foot").lemma = "Fu\u0308ße";
    await launchApp(course);
    await startGame("Thema 6", "Letters");
    await findPlayingPlayer(/foot\.\w+\.m4a$/);
    expectGerman(await findControl("ü"));

    await pressControls(["F", "ü", "ß", "e", "Continue"]);

    expect(listAnnouncements()).toEqual(
      expect.arrayContaining(["4 letters. So far: F ü", "1 of 1 correct, 3 stars"]),
    );
  });

  test("Letters names each next letter after three wrong taps and counts a miss", async () => {
    await launchApp();
    await startGame("Thema 5", "Letters");

    await pressControls(["i", "i", "i", "E, next letter", "i, next letter", "Continue"]);

    expect(listAnnouncements().slice(-2)).toEqual([
      "Not quite. The answer is: das Ei",
      "0 of 1 correct, 0 stars",
    ]);
  });

  test("der die das gives the noun its color and sound only after the answer", async () => {
    await launchApp();
    await startGame("Thema 7", "der die das");
    expect(await screen.findByRole("heading", { name: "Sonne" })).toHaveStyle({ color: "#23213A" });
    expect(listControlLabels(/^d..$/)).toEqual(["der", "die", "das"]);
    expect(fakePlayers.size).toBe(0);

    await pressControl("die");

    expect(screen.getByRole("heading", { name: "die Sonne" })).toHaveStyle({ color: RED });
    await findPlayingPlayer(/sun\.\w+\.m4a$/);
  });
});
