const TESTS = '\\.(test|spec)\\.tsx?$|/test/';

const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });
const atRunTime = { dependencyTypesNot: ['type-only'] };

module.exports = {
  forbidden: [
    forbid('no-cycles', 'Load order must not matter.', {}, { circular: true, viaOnly: atRunTime }),
    forbid(
      'apps-to-packages',
      'Imports run one way: apps use packages.',
      { path: '^packages/' },
      { path: '^(apps|e2e|bench)/' },
    ),
    forbid(
      'apps-apart',
      'The app and the server share code only through packages.',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'shared-is-pure',
      'The rules do no I/O, so that they run on a phone and a server alike.',
      { path: '^packages/shared/' },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'ui-takes-props',
      'Presentational parts never fetch or read the store.',
      { path: '^apps/mobile/src/ui/' },
      { path: '^apps/mobile/src/(api|realtime|store|features)/', ...atRunTime },
    ),
    forbid(
      'no-schemas-on-the-phone',
      'The contracts load zod, so the app takes only their types.',
      { path: '^apps/mobile/(app|src)/' },
      { path: '^packages/shared/src/contracts/', ...atRunTime },
    ),
    forbid(
      'fake-is-for-tests',
      'The product never talks to the fake API.',
      { path: '^apps/' },
      { path: '^packages/fake-api/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: `node_modules|/dist/|/generated/|${TESTS}` },
    tsPreCompilationDeps: true,
    // For the app's `@/` alias.
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
