/** Imports run down this list and never back up. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'redux',
  'device',
  'themes|i18n|types|utils',
];

/** The server's features, lowest first. One may import any other's tables, and the rest only of those before it. */
const FEATURES = [
  'health',
  'audit',
  'agencies',
  'talent',
  'mail',
  'accounts',
  'staff',
  'sso',
  'media',
  'notifications',
  'availability',
  'time-off',
  'events',
  'qualifications',
  'shifts',
  'forms',
  'timesheets',
  'pay-rules',
  'documents',
  'expenses',
  'applications',
  'offers',
  'hours-queries',
  'attendance',
  'publishing',
  'scheduling',
  'venues',
  'messages',
  'schedule',
  'reviews',
  'timesheet-decisions',
  'timesheet-overview',
  'adjustments',
  'restores',
  'payments',
  'payroll-files',
  'payroll-overview',
  'calendar',
  'membership',
  'day-roster',
  'to-do',
  'sync',
  'changes',
  'realtime',
  'privacy',
  'people-overview',
  'search',
  'imports',
  'housekeeping',
];

const TESTS = '\\.test\\.tsx?$|(^|/)test/|^e2e/';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'not-own-index',
      { path: '^(.+)/[^/]+$', pathNot: TESTS },
      { path: '^$1/index\\.tsx?$' },
    ),
    forbid(
      'nothing-shipped-from-dev',
      { pathNot: `^(dev|bench)/|${TESTS}` },
      { path: '^dev/' },
    ),
    forbid(
      'contract-stands-alone',
      { path: '^contract/' },
      { path: '^(src|server)/' },
    ),
    forbid(
      'app-apart-from-server',
      { path: '^src/', pathNot: TESTS },
      { path: '^server/' },
    ),
    forbid('server-apart-from-app', { path: '^server/' }, { path: '^src/' }),
    forbid(
      'console-uses-only-the-api',
      { path: '^console/', pathNot: TESTS },
      { path: '^(src|server)/', pathNot: '^src/themes/palettes\\.ts$' },
    ),
    forbid(
      'apart-from-console',
      { path: '^(src|server|contract)/' },
      { path: '^console/' },
    ),
    forbid(
      'console-features-stand-apart',
      { path: '^console/src/features/([^/]+)/' },
      {
        path: '^console/src/(app|features)/',
        pathNot: '^console/src/features/$1/',
      },
    ),
    forbid(
      'console-parts-know-no-feature',
      { path: '^console/src/(?!app/|features/|main\\.tsx)' },
      { path: '^console/src/(app|features)/' },
    ),
    forbid(
      'platform-knows-no-feature',
      { path: '^server/src/platform/', pathNot: TESTS },
      { path: '^server/src/(?!platform/)' },
    ),
    forbid(
      'feature-not-in-the-order',
      {},
      { path: `^server/src/features/(?!(${FEATURES.join('|')})/)` },
    ),
    ...FEATURES.map((feature, index) =>
      forbid(
        'features-call-down',
        { path: `^server/src/features/${feature}/`, pathNot: TESTS },
        {
          path: '^server/src/',
          pathNot: [
            '^server/src/platform/',
            '/tables\\.ts$',
            `^server/src/features/(${FEATURES.slice(0, index + 1).join('|')})/`,
          ],
        },
      ),
    ),
    ...LAYERS.slice(1).map((layer, index) =>
      forbid(
        'imports-run-down',
        { path: `^src/(${layer})/`, pathNot: TESTS },
        { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
  ],
  options: {
    exclude: '(^|/)(node_modules|build|\\.data)/|^(android|ios|test-results)/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
