import { createTestContext } from "@/scripts/media/__tests__/testContext";
import { renderSlides } from "@/scripts/media/video/renderSlides";

const text = "<b> & _<b>_";
const picture = "noto:scissors";

function renderScene(scene, guests = []) {
  const context = createTestContext({
    guests,
    videos: [{ id: "video", title: "<b>", scenes: [scene] }],
  });
  return renderSlides(context, context.module.videos[0]);
}

function matchPerStep(html, pattern) {
  const [, , ...stepSlides] = html.split("<section");
  return stepSlides.map((slide) => slide.match(pattern));
}

test.each([
  { layout: "mascot", steps: [{ say: "Ja.", text }] },
  { layout: "cards", heading: text, steps: [{ say: "Ja.", text, picture }] },
  { layout: "table", heading: text, columns: [text], steps: [{ say: "Ja.", row: [text] }] },
  { layout: "sentences", heading: text, steps: [{ say: "Ja.", tiles: [text] }] },
  { layout: "dialogue", heading: text, steps: [{ say: "<b> & Ja." }] },
])("escapes text in the $layout layout", (scene) => {
  const html = renderScene(scene);

  expect(html).toMatch(/<p [^>]+>&lt;b&gt; &amp; /);
  expect(html).not.toContain("<b>");
});

test("reveals one card per step and keeps the space of the others", () => {
  const step = { say: "Ja.", text, picture };

  const html = renderScene({ layout: "cards", heading: text, steps: [step, step] });

  expect(matchPerStep(html, /(?<=panel card )\w+/g)).toEqual([
    ["current", "upcoming"],
    ["shown", "current"],
  ]);
});

test("puts a third speaker opposite to the speaker before", () => {
  const guests = [{ id: "tom", name: "Tom", voice: "boy", picture }];
  const steps = ["mila", "fips", "mila", "tom"].map((speaker) => ({ speaker, say: "Ja." }));

  const html = renderScene({ layout: "dialogue", heading: text, steps }, guests);

  expect(matchPerStep(html, /(?<=turn )\w+/g)[0]).toEqual(["left", "right", "left", "right"]);
});
