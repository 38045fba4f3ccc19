import { hasValidMarks, parseMarkedText, removeMarks } from "@/scripts/sources/markedText";

test("splits a text into its marked and plain segments", () => {
  expect(parseMarkedText("[Du] ha_st_ {die:eine} Katze.")).toEqual([
    { type: "gap", text: "Du" },
    { type: "plain", text: " ha" },
    { type: "highlight", text: "st" },
    { type: "plain", text: " " },
    { type: "article", article: "die", text: "eine" },
    { type: "plain", text: " Katze." },
  ]);
});

test("removes marks and keeps the solution of a gap", () => {
  expect(removeMarks("[Du] ha_st_ {die:eine} Katze.")).toBe("Du hast eine Katze.");
});

test.each(["spiel_st", "[bin", "bin]", "[]", "{den:einen}", "[spiel_st_]"])(
  "rejects %s",
  (text) => {
    expect(hasValidMarks(text)).toBe(false);
  },
);
