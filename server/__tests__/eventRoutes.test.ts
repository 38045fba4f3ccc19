import { createContentServer } from "@/server/contentServer";

import { createSiteFixture, deleteSiteFixture, VALID_EVENT } from "./siteFixture";

const contentDirectory = createSiteFixture();

afterAll(() => deleteSiteFixture(contentDirectory));

async function postEvent(body, contentType = "application/json") {
  const events = [];
  const server = createContentServer({
    contentDirectory,
    recordEvent: (event) => events.push(event),
  });
  const headers = { "content-type": contentType };
  const { statusCode } = await server.inject({ method: "POST", url: "/events", headers, body });
  return { statusCode, events };
}

test("records a valid event", async () => {
  expect(await postEvent(JSON.stringify(VALID_EVENT))).toEqual({
    statusCode: 204,
    events: [VALID_EVENT],
  });
});

test.each([
  ["malformed JSON", '{"installId":', 400],
  ["an empty body", "", 400],
  ["an array", JSON.stringify([VALID_EVENT]), 400],
  ["an unknown event", JSON.stringify({ ...VALID_EVENT, event: "logged_in" }), 400],
  ["an installId that is no UUID", JSON.stringify({ ...VALID_EVENT, installId: "Mia" }), 400],
  ["an extra field", JSON.stringify({ ...VALID_EVENT, name: "Mia" }), 400],
  ["a body over 1 kB", JSON.stringify(VALID_EVENT).padEnd(1001), 413],
])("rejects %s", async (_description, body, statusCode) => {
  expect(await postEvent(body)).toEqual({ statusCode, events: [] });
});

test("rejects a form body", async () => {
  const result = await postEvent("event=app_opened", "application/x-www-form-urlencoded");

  expect(result).toEqual({ statusCode: 415, events: [] });
});
