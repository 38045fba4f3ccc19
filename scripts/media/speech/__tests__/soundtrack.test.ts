import { createSoundtrack } from "@/scripts/media/speech/soundtrack";

/** The fake engine returns 0.95 s of sound within 3 s of silence, which is 1 s once trimmed. */
async function createTestSoundtrack({ texts = ["Hallo"], amplitude = 9000, expectedDuration }) {
  const warnings = [];
  const { clips } = await createSoundtrack(
    {
      utterances: texts.map((text) => ({ text, markup: text, sampleRate: 16_000 })),
      settings: { leadInSec: 2, pauseSec: 0.5, expectedDuration },
    },
    async () => new Int16Array(48_000).fill(amplitude, 16_000, 31_200),
    (message) => warnings.push(message),
  );
  return { clips, warnings };
}

test("places the trimmed clips one after the other", async () => {
  const { clips } = await createTestSoundtrack({ texts: ["Hallo", "Tschüss"] });

  expect(clips.map(({ startSec, endSec }) => [startSec, endSec])).toEqual([
    [2, 3.5],
    [3.5, 5],
  ]);
});

test.each([2000, 20_000])(
  "scales speech of amplitude %i to the target level",
  async (amplitude) => {
    const { clips } = await createTestSoundtrack({ amplitude });

    expect(Math.max(...clips[0].samples)).toBe(4587);
  },
);

test.each([
  [0, 'speech for "Hallo" is silent'],
  [-32_768, 'speech for "Hallo" is clipped'],
])("rejects speech of amplitude %i", async (amplitude, expected) => {
  await expect(createTestSoundtrack({ amplitude })).rejects.toThrow(expected);
});

test("warns about digits", async () => {
  const { warnings } = await createTestSoundtrack({ texts: ["am 3. Mai"] });

  expect(warnings).toEqual(['spoken text contains digits; spell them out in "am 3. Mai"']);
});

test("warns about a duration outside the expected range", async () => {
  const { warnings } = await createTestSoundtrack({ expectedDuration: { minSec: 15, maxSec: 45 } });

  expect(warnings).toEqual(["duration is 3.5 s, expected 15 to 45 s"]);
});
