import { computeRelease, writeRelease } from "@/scripts/content/releaseFile";
import { createTemporaryDirectory } from "@/scripts/sources/__tests__/courseFixture";

const RELEASE = { version: 7, publishedAt: "2026-01-05T08:00:00.000Z", contentHash: "abc" };
const directory = createTemporaryDirectory();

beforeAll(() => writeRelease(directory, RELEASE));

test("keeps the release for an unchanged contentHash", () => {
  expect(computeRelease(directory, "abc")).toEqual(RELEASE);
});

test("increments the version for another contentHash", () => {
  expect(computeRelease(directory, "def")).toMatchObject({ version: 8, contentHash: "def" });
});
