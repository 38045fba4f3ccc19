import { expect, type Page } from "@playwright/test";
import type axeCore from "axe-core";

import { SCREEN_FLOWS } from "./screens/allFlows";
import { visitStates } from "./screens/screenFlow";
import { test } from "./support/fixtures";

declare const axe: typeof axeCore;

async function listSeriousViolations(page: Page) {
  const { violations } = await page.evaluate(() => axe.run({ resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

for (const { name, states } of SCREEN_FLOWS) {
  test(`${name}: axe reports no serious or critical violation`, async ({ app, page }) => {
    await page.addInitScript({ path: require.resolve("axe-core/axe.min.js") });

    await visitStates(app, states, async (state) => {
      expect.soft(await listSeriousViolations(page), `${name}-${state.name}`).toEqual([]);
    });
  });
}
