import times from "lodash/times";

import { selectFingerprints } from "@/scripts/content/fingerprints";

const SEVEN_TOKENS = "eins zwei drei vier fünf sechs sieben";

test("ranks repeated tokens first, shared tokens last and ties in reading order", () => {
  const [fingerprint] = selectFingerprints([`Modul ${SEVEN_TOKENS} Katze, Katze!`, "Modul"]);

  expect(fingerprint.join(" ")).toBe("katze eins zwei drei vier fünf sechs sieben modul");
});

test("keeps at most 20 tokens", () => {
  const text = times(30, (index) => `wort${index}`).join(" ");

  expect(selectFingerprints([text, ""])[0]).toHaveLength(20);
});

test("does not count short words and numbers toward the minimum of 8 tokens", () => {
  expect(selectFingerprints([`${SEVEN_TOKENS} der und 2024`])).toEqual([[]]);
});
