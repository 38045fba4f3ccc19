import { startFakeClock, waitUntil } from "@/dev/testing/fakeClock";
import { device } from "@/dev/testing/fakeDevice";
import { startFixtureServer } from "@/dev/testing/fixtureServer";
import { loadCachedCatalog, updateCatalog } from "@/src/data/catalogUpdate";
import { createContentApi } from "@/src/data/contentApi";
import { CatalogWriteError } from "@/src/storage/catalogStorage";

/** Caches version 5, and changes a word of every volume for the next published version. */
async function cacheCatalog() {
  const fixture = await startFixtureServer();

  async function checkForUpdate() {
    const contentApi = createContentApi(fixture.server.url);
    return updateCatalog(contentApi, await loadCachedCatalog());
  }

  async function expectRejectedUpdate(expectedMessage) {
    const expectedStorage = new Map(device.storage);
    fixture.publishVersion(6);
    await expect(checkForUpdate()).rejects.toThrow(expectedMessage);
    expect(device.storage).toEqual(expectedStorage);
  }

  fixture.publishVersion(5);
  await checkForUpdate();
  fixture.server.requests.length = 0;
  for (const { content } of fixture.course.volumes) content.words[0].lemma = "Neu";
  return { ...fixture, checkForUpdate, expectRejectedUpdate };
}

function listFirstLemmas(catalog) {
  return catalog.volumes.map(({ words }) => words[0].lemma);
}

test("the first download reports its progress after each response", async () => {
  const { server } = await startFixtureServer();
  const onProgress = jest.fn();

  await updateCatalog(createContentApi(server.url), null, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
});

test.each([4, 5])("manifest version %i does not replace the cached version 5", async (version) => {
  const { server, publishVersion, checkForUpdate } = await cacheCatalog();
  publishVersion(version);

  const catalog = await checkForUpdate();

  expect(catalog.version).toBe(5);
  expect(server.requests.map(({ path }) => path)).toEqual(["/manifest.json"]);
});

test("accepts content with an unknown field", async () => {
  const { course, publishVersion, checkForUpdate } = await cacheCatalog();
  course.volumes[0].content.words[0].syllableCount = 2;
  publishVersion(6);

  await checkForUpdate();

  expect(listFirstLemmas(await loadCachedCatalog())).toEqual(["Neu", "Neu", "Neu", "Neu"]);
});

describe("leaves the storage unchanged", () => {
  describe.each([/manifest/, /a2-1/])("if the request for %s", (pathPattern) => {
    test.each([
      [{ type: "status", statusCode: 500 }, "status code 500"],
      [{ type: "status", statusCode: 404 }, "status code 404"],
      [{ type: "captivePortal" }, "expected object"],
      [{ type: "truncate" }, "aborted"],
    ])("fails with %j", async (fault, expectedMessage) => {
      const { server, expectRejectedUpdate } = await cacheCatalog();

      server.setFault({ ...fault, pathPattern });

      await expectRejectedUpdate(expectedMessage);
    });

    test.each([{ type: "slow", delayMs: 60_000 }, { type: "stall" }])(
      "times out with %j",
      async (fault) => {
        const { server, expectRejectedUpdate } = await cacheCatalog();
        server.setFault({ ...fault, pathPattern });
        startFakeClock();

        const rejectedUpdate = expectRejectedUpdate("canceled");
        await waitUntil(() => server.requests.some(({ path }) => pathPattern.test(path)));
        await jest.advanceTimersByTimeAsync(15_000);

        await rejectedUpdate;
      },
    );
  });

  test("after a refused connection", async () => {
    const { server, expectRejectedUpdate } = await cacheCatalog();

    await server.stop();

    await expectRejectedUpdate("ECONNREFUSED");
  });

  test.each([
    ["words", { lemma: undefined, headword: "Rucksack" }, "lemma"],
    ["words", { moduleId: "missing" }, 'unknown module "missing"'],
    ["pages", { volumeId: "missing" }, 'unknown volume "missing"'],
    ["pages", { wordIds: ["missing"] }, 'unknown word "missing"'],
    ["pages", { videoIds: ["missing"] }, 'unknown video "missing"'],
    ["pages", { audioIds: ["missing"] }, 'unknown audio exercise "missing"'],
    ["modules", { quizQuestionIds: ["missing"] }, 'unknown quiz question "missing"'],
    ["words", { audioUrl: "https://other.invalid/media/a.0000aaaa.m4a" }, "expected media/"],
    ["words", { imageUrl: "//other.invalid/media/a.0000aaaa.webp" }, "expected media/"],
    ["videos", { url: "media/../a.0000aaaa.mp4" }, "expected media/"],
    ["videos", { subtitleUrl: "../media/a.0000aaaa.vtt" }, "expected media/"],
  ])("if one of the %s has %j", async (collectionName, changes, expectedMessage) => {
    const { course, expectRejectedUpdate } = await cacheCatalog();

    Object.assign(course.volumes[0].content[collectionName][0], changes);

    await expectRejectedUpdate(expectedMessage);
  });
});

test.each([
  ["volume:a2-1", ["Neu", "Neu", "Zug", "Erde"]],
  ["manifest", ["Neu", "Neu", "Neu", "Neu"]],
])(
  "an update that ends before it writes %s leaves complete volumes and is repeated",
  async (key, expectedLemmas) => {
    const { publishVersion, checkForUpdate } = await cacheCatalog();
    publishVersion(6);
    device.failingWritePattern = new RegExp(key);
    await expect(checkForUpdate()).rejects.toThrow(CatalogWriteError);
    const interruptedCatalog = await loadCachedCatalog();
    expect(interruptedCatalog).toMatchObject({ version: 5, isComplete: true });
    expect(listFirstLemmas(interruptedCatalog)).toEqual(expectedLemmas);

    device.failingWritePattern = null;
    await checkForUpdate();

    const catalog = await loadCachedCatalog();
    expect(catalog.version).toBe(6);
    expect(listFirstLemmas(catalog)).toEqual(["Neu", "Neu", "Neu", "Neu"]);
  },
);

test("fetches a corrupt volume again although the version is unchanged", async () => {
  const { checkForUpdate } = await cacheCatalog();
  device.storage.set("volume:a1-2", "{corrupt");
  expect(listFirstLemmas(await loadCachedCatalog())).toEqual(["Rucksack", "Zug", "Erde"]);

  const catalog = await checkForUpdate();

  expect(listFirstLemmas(catalog)).toEqual(["Rucksack", "Wecker", "Zug", "Erde"]);
});

test("deletes the stored volume that the manifest no longer lists", async () => {
  const { course, publishVersion, checkForUpdate } = await cacheCatalog();
  course.volumes.pop();
  publishVersion(6);

  await checkForUpdate();

  expect(device.storage.has("volume:a2-2")).toBe(false);
});

test("the timeout of a request is 15 seconds", async () => {
  const { server } = await startFixtureServer();
  server.setFault({ type: "stall" });
  startFakeClock();
  const onError = jest.fn();

  const request = createContentApi(server.url).fetchManifest().catch(onError);
  await waitUntil(() => server.requests.length > 0);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await request;
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "ERR_CANCELED" }));
});
