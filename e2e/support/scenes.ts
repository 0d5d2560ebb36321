import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Language } from '../../app/i18n/translationTypes';
import { openPreview, type Preview, type PreviewParameters } from './preview';

/** One state of one screen. Each is photographed and checked with axe. */
export interface Scene {
  name: string;
  parameters: PreviewParameters;
  /** Reaches the state. It finds controls through `preview.t`, so that it works in both languages. */
  prepare?(preview: Preview): Promise<unknown>;
}

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');
const ANIMATION_DURATION_MS = 300;

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Every file in `e2e/scenes` exports `scenes`. */
export const SCENES: Scene[] = readdirSync(SCENE_DIRECTORY).flatMap(
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Playwright collects tests synchronously.
  (fileName) => require(path.join(SCENE_DIRECTORY, fileName)).scenes,
);

/** Also waits for low-priority renders, which end before the page is idle. */
export async function waitForAnimations(page: Page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 5000 })),
  );
}

export async function openScene(page: Page, scene: Scene, language: Language) {
  const preview = await openPreview(page, { ...scene.parameters, language });
  await scene.prepare?.(preview);
  await waitForAnimations(page);
}
