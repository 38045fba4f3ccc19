import { sceneSchema } from "@/scripts/sources/sceneSchemas";

function parseTable(rowCount: number) {
  const steps = [
    { say: "Schau!" },
    ...Array(rowCount).fill({ say: "ich bin", row: ["ich", "bin"] }),
  ];
  return sceneSchema.safeParse({ layout: "table", heading: "sein", steps });
}

test("accepts a table of six rows and a step without a row", () => {
  expect(parseTable(6).success).toBe(true);
});

test("rejects a table of seven rows", () => {
  expect(parseTable(7).error?.issues).toMatchObject([
    { path: ["steps"], message: "expected at most 6 rows" },
  ]);
});
