import { defineConfig } from '@playwright/test'
import { chromiumLaunch } from './e2e/support/chromium'

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions: chromiumLaunch(), actionTimeout: 20_000 },
})
