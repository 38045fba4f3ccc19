import path from "node:path";

import { createModuleContext } from "@/scripts/media/moduleContext";
import { compileLexicon } from "@/scripts/media/speech/lexicon";
import { moduleSourceSchema } from "@/scripts/sources/sourceSchemas";

const COURSE_DIRECTORY = path.join(__dirname, "../../../content");

const CAST = [
  { id: "fips", name: "Fips", voice: "narrator", picture: "noto:bird" },
  { id: "mila", name: "Mila", voice: "girl", picture: "noto:girl" },
];

export function createTestContext({ lexicon = {}, directory = COURSE_DIRECTORY, ...moduleFields }) {
  const pages = [{ number: 4, title: "Schule" }];
  const module = {
    ...moduleSourceSchema.parse({
      id: "schule",
      number: 1,
      title: "Schule",
      pages,
      ...moduleFields,
    }),
    filePath: "01.yaml",
  };
  const volume = {
    id: "a1-1",
    code: "A1.1",
    directory: path.join(directory, "a1-1"),
    modules: [module],
  };
  const course = { directory, cast: CAST, volumes: [volume] };
  return createModuleContext({ course, volume, applyLexicon: compileLexicon(lexicon) }, module);
}
