import { defineConfig } from '@playwright/test';
import journeys, { projectsFor } from './playwright.config';

export default defineConfig(journeys, {
  projects: projectsFor('screenshots.ts'),
  fullyParallel: true,
});
