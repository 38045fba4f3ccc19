import { expect } from "@playwright/test";

import { test } from "./support/fixtures";

test("a newcomer reaches a scanned page's Words with two taps", async ({ app, page, server }) => {
  const { volume, page: bookPage } = app.lesson;
  await page.goto(`/?server=${server.url}`);

  await app.pressButtons(`Hold ${volume.code} page ${bookPage.number}`, /^Words,/);

  await expect(app.getByRole("heading", `Words · Page ${bookPage.number}`)).toBeVisible();
});

test("each volume's page on the desk opens its Page Hub", async ({ app }) => {
  await app.launchApp({ permission: "granted" });

  for (const { code } of app.course.catalog.volumes) {
    const deskPage = app.getByRole("button", new RegExp(`^Hold ${code} page`));
    const pageNumber = (await deskPage.getAttribute("aria-label"))?.split(" ").at(-1);
    await deskPage.click();

    await expect(app.getByRole("heading", `Page ${pageNumber}`)).toBeVisible();
    await expect(app.getByText(new RegExp(`^${code} · Module`))).toBeVisible();
    await app.pressButtons("Back", "Put the page away");
  }
});
