import { defineConfig } from '@playwright/test';
import { API_URL, PREVIEW_URL } from './e2e/addresses.mjs';
import { getLaunchOptions } from './scripts/chromium.mjs';

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

function createScreenshotProject(name, options) {
  return {
    name: `screenshots-${name}`,
    testMatch: 'screenshots/*.capture.mjs',
    use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' }, ...options },
  };
}

export default defineConfig({
  testDir: 'e2e',
  // The tests share the server's clock and provider.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...LARGE_PHONE,
    baseURL: PREVIEW_URL,
    timezoneId: 'Europe/Helsinki',
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.mjs' },
    createScreenshotProject('390x844', LARGE_PHONE),
    createScreenshotProject('320x568', SMALL_PHONE),
    createScreenshotProject('large-text', { textScale: 2 }),
  ],
  webServer: [
    {
      command: 'go -C server run ./dev',
      url: `${API_URL}/healthz`,
      env: { HTTP_ADDRESS: new URL(API_URL).host, DATABASE_PATH: ':memory:', DATASET_PATH: '' },
      timeout: 900_000,
    },
    {
      command: `expo start dev --localhost --port ${new URL(PREVIEW_URL).port}`,
      url: PREVIEW_URL,
      env: {
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_PUBLIC_FAKE_LOCATION: '',
      },
    },
  ],
});
