import { expect, test } from '@playwright/test';

// NativeWind compiles its styles for a phone only when Metro's working directory is its project root.
test('the development server gives a phone the compiled styles', async ({ request }) => {
  test.setTimeout(600_000);
  const response = await request.get('/index.bundle?platform=ios&dev=true', { timeout: 0 });
  const styleModule = (await response.text())
    .split('__d(')
    .find((code) => code.includes('css-interop/.cache/ios.js"'));

  expect(styleModule).toMatch(/injectData.*"bg-surface"/s);
});
