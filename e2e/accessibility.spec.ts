import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { SCREEN_FLOWS } from "./screens/allFlows";
import { visitStates } from "./screens/screenFlow";
import { test } from "./support/fixtures";

async function listSeriousViolations(page: Page) {
  // The app has no frames, so the legacy mode finds the same without opening a second page.
  const axe = new AxeBuilder({ page }).options({ resultTypes: ["violations"] }).setLegacyMode();
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

for (const { name, states } of SCREEN_FLOWS) {
  test(`${name}: axe reports no serious or critical violation`, async ({ app, page }) => {
    await visitStates(app, states, async (state) => {
      expect.soft(await listSeriousViolations(page), `${name}-${state.name}`).toEqual([]);
    });
  });
}
