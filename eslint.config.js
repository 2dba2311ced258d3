const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { configs: typescriptConfigs } = require('typescript-eslint');

const APP_LAYERS = [
  ['index.tsx', 'app'],
  ['features'],
  ['components', 'services', 'store'],
  ['theme', 'i18n'],
];
const APP = APP_LAYERS.flat();
const NOT_SHIPPED = ['dev', 'test', 'bench', 'scripts'];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run from routes to features, to shared parts, to theme and i18n.',
  })),
  { target: APP, from: 'server', message: 'The app and the server share only rules/.' },
  { target: 'server', from: APP, message: 'The app and the server share only rules/.' },
  { target: 'rules', from: [...APP, 'server'], message: 'Rules depend on nothing of ours.' },
  { target: [...APP, 'server', 'rules'], from: NOT_SHIPPED, message: 'That code is not shipped.' },
  {
    target: 'server/src/db',
    from: 'server',
    except: ['./src/db'],
    message: 'Models know nothing of the code that uses them.',
  },
  {
    target: 'server/src/!(http|jobs)/**/!(routes|jobs).ts',
    from: 'server/src/**/{routes,jobs}.{ts,tsx}',
    message: 'Routes and jobs call commands and queries, never the reverse.',
  },
];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'android', 'ios', 'test-results', 'expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // TypeScript checks these, and they misread CommonJS packages.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['rules/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Rules take a seed as an argument.' },
      ],
    },
  },
  {
    // Jest runs on Node, so only this catches what a phone's engine, Hermes, lacks.
    files: ['index.tsx', '{app,features,components,services,store,theme,i18n,rules}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}', 'features/waitlist/rovingFocus.ts'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        ...`window self document navigator location history localStorage sessionStorage indexedDB
          caches crypto matchMedia addEventListener getComputedStyle BroadcastChannel MessageChannel
          Worker DOMParser CustomEvent EventTarget EventSource MutationObserver ResizeObserver
          IntersectionObserver CompressionStream DecompressionStream WebAssembly SharedArrayBuffer
          FinalizationRegistry Iterator Buffer __dirname __filename`.split(/\s+/),
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          '[object.name="process"][property.name!="env"]',
          '[object.name="AbortSignal"]',
          '[object.name="Intl"][property.name=/^(Segmenter|(List|RelativeTime|Duration)Format|supportedValuesOf)$/]',
          '[object.name=/^(Object|Map|Array|Promise|RegExp)$/][property.name=/^(groupBy|fromAsync|withResolvers|try|escape)$/]',
          '[callee.property.name=/^(toSorted|(is|to)WellFormed|throwIfAborted|union|intersection|difference|isSubsetOf)$/]',
          // Iterator helpers, as in map.values().filter().
          '[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          '[object.callee.property.name="matchAll"]',
          '[regex.flags=/v/]',
        ].map((selector) => ({ selector, message: 'Hermes lacks this.' })),
      ],
    },
  },
  {
    // Preact takes HTML's own attribute names.
    files: ['server/**', 'dev/phone/**'],
    rules: { 'react/no-unknown-property': 'off' },
  },
  { files: ['test/**'], rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    // A jest.mock factory cannot use the file's imports.
    files: ['test/native/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright reads a fixture's needs from its pattern, even an empty one, and hands it `use`.
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
