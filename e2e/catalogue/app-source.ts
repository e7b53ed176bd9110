import { createRequire } from 'node:module';

// Node takes the app's source for CommonJS.
const require = createRequire(import.meta.url);

export const { translatorFor } = require('../../src/i18n/i18n');
export const { linking } = require('../../src/navigation/links');
