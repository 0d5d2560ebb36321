import { test as base, expect, type Page } from '@playwright/test';
import { createLocalizer } from '../../app/i18n/localizer';
import type { Language } from '../../app/i18n/translationTypes';

/** The URL parameters of the browser preview. An object value is sent as JSON. */
export type PreviewParameters = { language?: Language } & Record<
  string,
  string | object | undefined
>;

/** Fails the test on a console error, an uncaught exception or a request that leaves this machine. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await page.route(
      (url) => url.protocol.startsWith('http') && url.hostname !== 'localhost',
      (route) => {
        errors.push(`Request to another host: ${route.request().url()}`);
        return route.abort();
      },
    );
    // Fast refresh would reload the page when a source file changes during the test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export function createPreviewPath(parameters: PreviewParameters): string {
  const entries = Object.entries({ today: '2027-01-10', menu: 'off', ...parameters })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);
  return `/?${new URLSearchParams(entries)}`;
}

/** Opens the preview, on 2027-01-10 and in Turkish by default, and returns the user's actions. */
export async function openPreview(page: Page, parameters: PreviewParameters = {}) {
  await page.goto(createPreviewPath(parameters));
  await page.locator('body[data-ready]').waitFor({ timeout: 120_000 });
  const { t } = createLocalizer(parameters.language ?? 'tr');

  /** Screens below the top of the stack stay in the document, so the last match is used. */
  const press = (name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') =>
    page.getByRole(role, { name }).last().click();

  return {
    page,
    t,
    press,
    typeText: (label: string, text: string) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    selectOption: (label: string, optionLabel: string) =>
      page.getByRole('combobox', { name: label }).last().selectOption({ label: optionLabel }),
    async pickDate(label: string, date: string) {
      await press(`${label}: `);
      await page.locator('input[type=date]').fill(date);
      await press(t('common.done'));
      await page.locator('input[type=date]').waitFor({ state: 'detached' });
    },
  };
}

export type Preview = Awaited<ReturnType<typeof openPreview>>;
