import { test } from '@playwright/test';
import { buildConsole } from './build';

// A development build keeps React's warnings, which fail a journey.
test('the console builds', () => buildConsole('development'));
