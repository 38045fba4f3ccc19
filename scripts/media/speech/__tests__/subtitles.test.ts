import { formatWebVtt } from "@/scripts/media/speech/subtitles";

test("writes a cue with its timing and its speaker", () => {
  const cue = { startSec: 0.3, endSec: 61.25, text: "Wie geht's?", speakerName: "Frau Sommer" };

  expect(formatWebVtt([cue])).toBe(
    "WEBVTT\n\n00:00:00.300 --> 00:01:01.250\n<v Frau Sommer>Wie geht's?\n",
  );
});

test("escapes markup in the text and in the speaker's name", () => {
  const cue = { startSec: 0, endSec: 1, text: "<b> --> &", speakerName: "Tom & Tim>" };

  expect(formatWebVtt([cue])).toContain("\n<v Tom &amp; Tim&gt;>&lt;b&gt; --&gt; &amp;\n");
});
