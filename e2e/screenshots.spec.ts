import type { Page } from '@playwright/test';
import { test } from './support/preview';
import { COLOR_SCHEMES, openScene, SCENES, waitForAnimations } from './support/scenes';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const MAXIMUM_FULL_HEIGHT = 1800;

/** Returns how much of the visible screen's content lies outside its scroll view. */
function measureOverflow(page: Page) {
  return page.evaluate(() =>
    Math.max(
      0,
      ...Array.from(document.querySelectorAll('div'))
        .filter(
          (element) =>
            getComputedStyle(element).overflowY === 'auto' &&
            !element.closest('[aria-hidden=true]'),
        )
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

for (const scene of SCENES) {
  for (const language of ['tr', 'en'] as const) {
    test(`${scene.name} ${language}`, async ({ page }) => {
      await openScene(page, scene, language);

      async function captureThemes(viewport: { width: number; height: number }, sizeName: string) {
        await page.setViewportSize(viewport);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await waitForAnimations(page);
          await page.screenshot({
            path: `screenshots/${scene.name}/${language}-${colorScheme}-${sizeName}.png`,
          });
        }
      }

      for (const { width, height } of VIEWPORTS) {
        await captureThemes({ width, height }, `${width}`);
        const fullHeight = Math.min(height + (await measureOverflow(page)), MAXIMUM_FULL_HEIGHT);
        if (fullHeight > height)
          await captureThemes({ width, height: fullHeight }, `${width}-full`);
      }
    });
  }
}
