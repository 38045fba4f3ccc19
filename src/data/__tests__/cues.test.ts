import { findSubtitle, parseCues } from "@/src/data/cues";

function createWebVtt(text) {
  return `WEBVTT\n\n00:01.000 --> 00:02.500\n${text}\n`;
}

test("reads a cue's times, speaker and text", () => {
  expect(parseCues(createWebVtt("<v Frau Sommer>Guten <b>Morgen</b>!"))).toEqual([
    { startSec: 1, endSec: 2.5, speaker: "Frau Sommer", text: "Guten Morgen!" },
  ]);
});

test("keeps escaped markup as text", () => {
  const [cue] = parseCues(createWebVtt("&lt;b&gt; &amp; mehr"));

  expect(cue.text).toBe("<b> & mehr");
});

test("reads a file with a BOM and CRLF", () => {
  const [cue] = parseCues(`\uFEFF${createWebVtt("Hallo!").replaceAll("\n", "\r\n")}`);

  expect(cue.text).toBe("Hallo!");
});

test("rejects an HTML page", () => {
  expect(() => parseCues("<html>Sign in</html>")).toThrow("webVttText has no cues");
});

test.each([
  [0.5, undefined],
  [1, "Hallo!"],
  [3.9, "Hallo!"],
  [4, undefined],
])("the subtitle at %d s is %s", (positionSec, expectedText) => {
  expect(findSubtitle(parseCues(createWebVtt("Hallo!")), positionSec)).toBe(expectedText);
});
