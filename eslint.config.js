const reactNative = require('@react-native/eslint-config/flat');

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** The libraries behind `Device`. */
const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sentry/*',
  'react-native-app-auth',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-image-crop-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-vision-camera',
];

/** What Node and browsers have, so that no test would miss it, but a phone lacks or gets wrong. */
const NOT_ON_A_PHONE = {
  message: 'Hermes or React Native lacks this, or gets it wrong.',
  globals: [
    'Buffer',
    'crypto',
    'document',
    'DOMException',
    'localStorage',
    'navigator',
    'process',
    'ReadableStream',
    'structuredClone',
    'Temporal',
    'TextDecoder',
    'URL',
    'URLSearchParams',
    'window',
  ],
  statics: {
    AbortSignal: ['abort', 'any', 'timeout'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  },
  methods: ['formatRange', 'formatToParts', 'throwIfAborted', 'toSorted'],
};

function banned({ message, globals, statics, methods }) {
  return {
    'no-restricted-globals': [
      'error',
      ...globals.map(name => ({ name, message })),
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(statics).flatMap(([object, properties]) =>
        properties.map(property => ({ object, property, message })),
      ),
      ...methods.map(property => ({ property, message })),
    ],
  };
}

module.exports = [
  { ignores: ['**/build/', 'android/', 'ios/', 'dev/.data/', 'test-results/'] },
  ...reactNative,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['index.js', 'App.tsx', 'src/**', 'contract/src/**'],
    ignores: TESTS,
    rules: banned(NOT_ON_A_PHONE),
  },
  {
    files: ['console/**'],
    rules: {
      // A table's cells and a dialog's contents are given as functions.
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/device/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon singly: Metro drops no unused code.',
            },
          ],
          patterns: [
            {
              group: NATIVE_LIBRARIES,
              message: 'Only src/device/native may import this. Use Device.',
            },
          ],
        },
      ],
    },
  },
];
