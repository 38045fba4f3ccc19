import { expect, type Locator, type Page } from "@playwright/test";
import escapeRegExp from "lodash/escapeRegExp";

import type { FakeServer } from "@/dev/server/fakeServer";
import type { Word } from "@/src/data/contentSchemas";
import type { Favourite } from "@/src/storage/recordSchemas";
import { storageKeys } from "@/src/storage/storageKeys";

import type { Course } from "./course";

type Role = Parameters<Page["getByRole"]>[0];

/** Matches a label whose first comma-separated part is `text`. */
export function createLabelPattern(text: string) {
  return new RegExp(`^${escapeRegExp(text)}(, |$)`);
}

/** Clicks once the app's input guard has ended. Playwright's own retries would scroll the screen. */
export async function pressControl(control: Locator) {
  await control.evaluate(async (element) => {
    while (getComputedStyle(element).pointerEvents === "none") {
      await new Promise(requestAnimationFrame);
    }
  });
  await control.click();
}

/** Operates the app through accessibility roles and labels. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly server: FakeServer,
    readonly course: Course,
  ) {}

  get lesson() {
    return this.course.lesson;
  }

  /** `urlParameters` are those of dev/browserServices.ts. Stored data survives a second call. */
  async launchApp(urlParameters: Record<string, string> = {}) {
    const defaults = { server: this.server.url, permission: "undetermined" };
    await this.page.goto(`/?${new URLSearchParams({ ...defaults, ...urlParameters })}`);
  }

  getByRole(role: Role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressByRole(role: Role, name: string | RegExp) {
    await pressControl(this.getByRole(role, name));
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.pressByRole("button", name);
  }

  async selectTab(name: string) {
    await this.pressByRole("tab", name);
  }

  /** Starts on the Scan tab. */
  async openPageHub(volume = this.lesson.volume, pageNumber = this.lesson.page.number) {
    await this.pressButtons("Type page number");
    await this.pressByRole("radio", volume.code);
    await this.pressButtons(...String(pageNumber), "Open");
    await expect(this.getByRole("heading", `Page ${pageNumber}`)).toBeVisible();
  }

  async openSettings() {
    await this.selectTab("Progress");
    await this.pressButtons("Settings");
  }

  async launchAtLesson(urlParameters: Record<string, string> = {}) {
    await this.launchApp(urlParameters);
    await this.openPageHub();
  }

  async launchAtGameGrid() {
    await this.launchAtLesson();
    await this.pressButtons("Practise this module");
  }

  async launchAtContents(urlParameters: Record<string, string> = {}) {
    await this.launchApp(urlParameters);
    await this.selectTab("Book");
    await this.pressButtons(createLabelPattern(this.lesson.volume.code));
  }

  /** Stores `words` as the only favourites, and opens their list. */
  async launchAtFavourites(words: Word[]) {
    const createdAt = new Date().toISOString();
    const favourites = words.map(({ id }): Favourite => ({ id, wordId: id, createdAt }));
    const entry = { key: storageKeys.favourites, value: JSON.stringify(favourites) };
    const script = await this.page.addInitScript(
      ({ key, value }) => localStorage.setItem(key, value),
      entry,
    );
    await this.launchApp();
    await script.dispose();
    await this.selectTab("Progress");
    await this.pressButtons(createLabelPattern("My favourites"));
  }
}
