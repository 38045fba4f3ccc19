import { listMediaReferences } from "@/scripts/content/listMediaReferences";
import {
  createCourseSources,
  removeDirectoryPrefix,
} from "@/scripts/sources/__tests__/courseFixture";
import { loadCourse } from "@/scripts/sources/loadCourse";

const directory = createCourseSources();

test.each([
  ["a1-1.webp", "a1-1/volume.yaml:1: picture"],
  ["schule.webp", "a1-1/modules/01.yaml:1: id"],
  ["tuer.webp", "a1-1/modules/01.yaml:5: words[0].id"],
  ["gruss.m4a", "a1-1/modules/01.yaml:25: audioExercises[1].id"],
  ["artikel.mp4", "a1-1/modules/01.yaml:31: videos[0].id"],
  ["q2.m4a", "a1-1/modules/01.yaml:36: selfChecks[0].questions[1].id"],
])("locates the field that needs %s at %s", (fileName, expected) => {
  const { volumes } = loadCourse(directory);

  const references = listMediaReferences(volumes[0]);

  const { source, fieldPath } = references.find(({ sourcePath }) => sourcePath.endsWith(fileName));
  expect(removeDirectoryPrefix(source.formatLocation(fieldPath), directory)).toBe(expected);
});
