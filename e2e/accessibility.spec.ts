import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/preview';
import { COLOR_SCHEMES, openScene, SCENES, waitForAnimations } from './support/scenes';

for (const scene of SCENES) {
  test(`${scene.name} has no serious axe violation`, async ({ page }) => {
    await openScene(page, scene, 'tr');

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForAnimations(page);
      // The letter's sandboxed frame runs no script, so axe cannot enter it.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false })
        .analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${colorScheme} ${id}: ${node.html} ${node.failureSummary}`),
        );
      expect(seriousViolations).toEqual([]);
    }
  });
}
