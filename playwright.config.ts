import {defineConfig} from '@playwright/test';
import which from 'which';

// These differ from the ports of `npm run dev`, so both can run at once.
const previewPort = Number(process.env.E2E_PORT || 5273);
const serverPort = previewPort + 1;
const env = {PREVIEW_PORT: String(previewPort), PORT: String(serverPort)};

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: {width: 390, height: 844},
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
    },
  },
  webServer: [
    {command: 'npm run dev:preview', port: previewPort, env},
    {command: 'npm run dev:server', port: serverPort, env},
  ],
});
