import { defineConfig } from '@playwright/test';
import { phoneWindow } from './support/browser';

export default defineConfig({
  globalSetup: './support/template.ts',
  outputDir: '../../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  use: { ...phoneWindow, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
