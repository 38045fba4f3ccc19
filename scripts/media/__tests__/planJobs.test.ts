import path from "node:path";

import differenceBy from "lodash/differenceBy";

import { planJobs } from "@/scripts/media/planJobs";

import { createTestContext } from "./testContext";

const words = [
  { id: "schere", article: "die", lemma: "Schere", translations: {}, picture: "noto:scissors" },
  { id: "heft", article: "das", lemma: "Heft", translations: {} },
];

function listFileNames(jobs) {
  return jobs.map(({ outputPaths }) => path.basename(outputPaths[0]));
}

async function findOutdatedSpeech(change) {
  const jobs = await planJobs(createTestContext({ words }), { group: "speech" });
  const changedJobs = await planJobs(createTestContext({ words, ...change }), { group: "speech" });
  return listFileNames(differenceBy(changedJobs, jobs, ({ inputs }) => JSON.stringify(inputs)));
}

test("a lexicon entry outdates only the clips that contain its word", async () => {
  expect(await findOutdatedSpeech({ lexicon: { Schere: '"Se:.R@' } })).toEqual(["schere.m4a"]);
});

test("moving the checkout outdates no clip", async () => {
  expect(await findOutdatedSpeech({ directory: "other-checkout/content" })).toEqual([]);
});

test("plans no picture for a word without a picture reference", async () => {
  const jobs = await planJobs(createTestContext({ words }), { group: "pictures" });

  expect(listFileNames(jobs)).toEqual(["schere.webp"]);
});

test("reports every unknown picture with its module file", async () => {
  const context = createTestContext({
    picture: "noto:schol",
    words: [{ ...words[1], picture: "own:heftt" }],
  });

  await expect(planJobs(context, {})).rejects.toMatchObject({
    errorMessages: [
      '01.yaml: unknown picture "noto:schol": no Noto Emoji has that name',
      expect.stringMatching(/^01.yaml: unknown picture "own:heftt": .*heftt.svg does not exist$/),
    ],
  });
});
