import { validateContentUrl } from "@/src/services/contentUrl";

test.each([
  ["https://books.invalid", "production"],
  ["http://books.invalid", "development"],
])("accepts %s in %s", (url, buildMode) => {
  expect(validateContentUrl(url, buildMode)).toBe(url);
});

test.each([
  ["http://books.invalid", "must start with https://, but is http://books.invalid"],
  [undefined, "must start with https://, but is not set"],
])("rejects %s in production", (url, expectedMessage) => {
  expect(() => validateContentUrl(url, "production")).toThrow(expectedMessage);
});
