import { test } from '@playwright/test';
import { buildPreview } from './build-preview';

// A development build keeps React's warnings, which fail a journey.
test("the phone's preview builds", () => buildPreview('development'));
