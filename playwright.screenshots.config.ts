import { defineConfig } from '@playwright/test';
import journeys from './playwright.config';

export default defineConfig(journeys, {
  testMatch: 'catalogue/screenshots.ts',
  fullyParallel: true,
});
