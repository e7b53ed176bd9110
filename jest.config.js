const UNTRANSPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  '@reduxjs',
  'immer',
  'p-limit',
  'yocto-queue',
];

// A phone in another zone than the agency's.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  testTimeout: 60_000,
};
