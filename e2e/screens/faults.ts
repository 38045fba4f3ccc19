import type { AppDriver } from "@/e2e/support/AppDriver";

const ONE_HOUR_MS = 3_600_000;

/** Delays the responses for `pathPattern` for longer than any test runs. */
export function delayResponses(app: AppDriver, pathPattern: RegExp) {
  app.server.setFault({ type: "slow", delayMs: ONE_HOUR_MS, pathPattern });
}

/** Removes the server's fault and closes the connections of the delayed responses. */
export async function resetServer(app: AppDriver) {
  app.server.setFault(null);
  await app.server.restart();
}

/** Advances the page's clock beyond the app's media timeouts. */
export async function expireTimeouts(app: AppDriver) {
  await app.page.clock.fastForward("00:30");
}

/** Makes each storage write fail until the next launch, as on a full disk. */
export async function failStorageWrites(app: AppDriver) {
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Injected write fault", "QuotaExceededError");
    };
  });
}

/** Makes every component that formats a download size throw during its render. */
export async function failNumberFormatting(app: AppDriver) {
  await app.page.evaluate(() => {
    Object.assign(Number.prototype, {
      toLocaleString: () => {
        throw new Error("Injected render fault");
      },
    });
  });
}

/** Lets the daily update check receive a new version in which the lesson's page has another id. */
export async function removeLessonPage({ page, course, lesson }: AppDriver) {
  const manifest = { ...course.manifest, version: course.manifest.version + 1 };
  const pages = lesson.volume.pages.map((bookPage) =>
    bookPage === lesson.page ? { ...bookPage, id: "replacement" } : bookPage,
  );
  await page.route("**/manifest.json", (route) => route.fulfill({ json: manifest }));
  await page.route(`**/volumes/${lesson.volume.id}/*`, (route) =>
    route.fulfill({ json: { ...lesson.volume, pages } }),
  );
  await page.clock.fastForward(25 * ONE_HOUR_MS);
}
