import { device, fakeAsyncStorage, storeJson } from "@/dev/testing/fakeDevice";
import {
  buildFavourite,
  buildGameResult,
  buildQuizResult,
  GAME_RESULTS_KEY,
} from "@/dev/testing/practiceRecords";
import { readFavourites, toggleFavourite } from "@/src/storage/favouriteStorage";
import {
  deleteProgress,
  deleteResult,
  readResults,
  saveResult,
} from "@/src/storage/progressStorage";

const TRUNCATED_JSON = '[{"id":"old","corr';

async function readResultIds() {
  return (await readResults()).map(({ id }) => id);
}

function listBackups() {
  return [...device.storage].filter(([key]) => key.startsWith("backup:")).map(([, text]) => text);
}

describe("concurrent writes", () => {
  test("keep every result", async () => {
    await Promise.all(["a", "b", "c"].map((id) => saveResult(buildGameResult({ id }))));

    expect(await readResultIds()).toEqual(["a", "b", "c"]);
  });

  test("toggle favourites in call order", async () => {
    await Promise.all(["cat", "dog", "cat", "fish"].map(buildFavourite).map(toggleFavourite));

    expect(await readFavourites()).toMatchObject([{ wordId: "dog" }, { wordId: "fish" }]);
  });

  test("continue after a failed write", async () => {
    device.failingWritePattern = /^quizResults$/;

    await Promise.allSettled([
      saveResult(buildQuizResult()),
      saveResult(buildGameResult({ id: "game" })),
    ]);

    expect(await readResultIds()).toEqual(["game"]);
  });
});

test("stores game results under one key per month and reads all of them", async () => {
  await saveResult(buildGameResult({ id: "a", playedAt: "2026-12-31T23:59:59.999Z" }));
  await saveResult(buildGameResult({ id: "b", playedAt: "2027-01-01T00:00:00.000Z" }));

  expect([...device.storage.keys()]).toEqual(["gameResults:2026-12", "gameResults:2027-01"]);
  expect(await readResultIds()).toEqual(["a", "b"]);
});

describe.each([
  ["game", buildGameResult],
  ["quiz", buildQuizResult],
])("a %s result", (_, buildResult) => {
  beforeEach(() => saveResult(buildResult({ id: "old" })));

  test("is stored once when it is saved twice", async () => {
    await saveResult(buildResult({ id: "old" }));

    expect(await readResultIds()).toEqual(["old"]);
  });

  test("is deleted alone", async () => {
    await saveResult(buildResult({ id: "new" }));

    await deleteResult(buildResult({ id: "old" }));

    expect(await readResultIds()).toEqual(["new"]);
  });

  test("that cannot be saved rejects and leaves earlier results valid", async () => {
    device.failingWritePattern = /./;

    await expect(saveResult(buildResult())).rejects.toThrow("No space left");

    expect(await readResultIds()).toEqual(["old"]);
  });
});

describe("a corrupt value", () => {
  test.each([TRUNCATED_JSON, "", "null", "{}", "[42]"])(
    "%j is backed up once before it is overwritten",
    async (text) => {
      device.storage.set(GAME_RESULTS_KEY, text);

      await saveResult(buildGameResult({ id: "a" }));
      await saveResult(buildGameResult({ id: "b" }));

      expect(listBackups()).toEqual([text]);
      expect(await readResultIds()).toEqual(["a", "b"]);
    },
  );

  test("is not overwritten if its backup fails", async () => {
    device.storage.set(GAME_RESULTS_KEY, TRUNCATED_JSON);
    device.failingWritePattern = /^backup:/;

    await expect(saveResult(buildGameResult())).rejects.toThrow("No space left");

    expect(device.storage.get(GAME_RESULTS_KEY)).toBe(TRUNCATED_JSON);
  });

  test("keeps its valid records through a write", async () => {
    storeJson(GAME_RESULTS_KEY, [buildGameResult({ total: 0 }), buildGameResult({ id: "old" })]);

    await saveResult(buildGameResult({ id: "new" }));

    expect(await readResultIds()).toEqual(["old", "new"]);
  });

  test("with more correct answers than rounds is no result", async () => {
    storeJson(GAME_RESULTS_KEY, [buildGameResult({ correct: 11, total: 10 })]);
    storeJson("quizResults", [buildQuizResult({ correct: 3, total: 2 })]);

    expect(await readResults()).toEqual([]);
  });
});

describe("a value that the device cannot read", () => {
  beforeEach(() => {
    storeJson(GAME_RESULTS_KEY, [buildGameResult({ id: "game" })]);
    storeJson("quizResults", [buildQuizResult({ id: "quiz" })]);
    jest
      .spyOn(fakeAsyncStorage, "getItem")
      .mockRejectedValueOnce(new Error("Failed to read storage file"));
  });

  test("does not hide the other values", async () => {
    expect(await readResultIds()).toEqual(["quiz"]);
  });

  test("is not overwritten", async () => {
    await expect(saveResult(buildGameResult())).rejects.toThrow("Failed to read storage file");

    expect(await readResultIds()).toEqual(["game", "quiz"]);
  });
});

test("deleteProgress removes results, favourites and their backups, and nothing else", async () => {
  storeJson("settings", {});
  storeJson("downloadRequests", []);
  device.storage.set("favourites", TRUNCATED_JSON);
  await toggleFavourite(buildFavourite("cat"));
  await saveResult(buildQuizResult());
  await saveResult(buildGameResult());
  await saveResult(buildGameResult({ playedAt: "2027-01-01T00:00:00.000Z" }));

  await deleteProgress();

  expect([...device.storage.keys()]).toEqual(["settings", "downloadRequests"]);
});
