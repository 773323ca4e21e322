const MOBILE_SOURCE = './apps/mobile/src';
const SERVER_SOURCE = './apps/server/src';

/** Builds an `import/no-restricted-paths` zone: `target` may not import from any of `layers`. */
function forbidImports(root, target, layers) {
  return { target: `${root}/${target}`, from: layers.map((layer) => `${root}/${layer}`) };
}

const DEPENDENCY_ZONES = [
  { target: MOBILE_SOURCE, from: './apps/mobile/dev' },
  { target: './apps/mobile/index.js', from: './apps/mobile/dev' },
  { target: SERVER_SOURCE, from: './apps/server/dev' },
  { target: './packages/content', from: './apps' },
  {
    target: [`${MOBILE_SOURCE}/!(services)/**/*`, `${MOBILE_SOURCE}/*.js`],
    from: `${MOBILE_SOURCE}/services`,
    message: 'Only entry files import native adapters. Use useServices or the thunk argument.',
  },
  forbidImports(MOBILE_SOURCE, 'components', ['screens', 'navigation']),
  forbidImports(MOBILE_SOURCE, 'design-system', ['screens', 'navigation', 'components', 'store']),
  forbidImports(MOBILE_SOURCE, 'store', [
    'screens',
    'navigation',
    'components',
    'design-system',
    'hooks',
  ]),
  forbidImports(MOBILE_SOURCE, 'domain', [
    'screens',
    'navigation',
    'components',
    'design-system',
    'hooks',
    'context',
    'store',
  ]),
  forbidImports(SERVER_SOURCE, 'routes', ['services']),
  forbidImports(SERVER_SOURCE, 'controllers', ['routes']),
  forbidImports(SERVER_SOURCE, 'services', ['routes', 'controllers', 'middleware']),
  forbidImports(SERVER_SOURCE, 'lib', ['routes', 'controllers', 'middleware', 'services']),
];

const message = 'Hermes does not implement this.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'Iterator'].map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Array', property: 'fromAsync', message },
    ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
      (property) => ({ object: 'Intl', property, message }),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
        '[callee.object.callee.object.name!="Object"][callee.property.name!="next"]',
      message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
    },
  ],
};

const SHARED_RULES = {
  'import/no-restricted-paths': ['error', { basePath: __dirname, zones: DEPENDENCY_ZONES }],
  'import/prefer-default-export': 'off',
  // The resolver does not read package `exports`; knip reports unresolved and unlisted imports.
  'import/no-unresolved': 'off',
  'import/no-extraneous-dependencies': 'off',
  'no-await-in-loop': 'off',
  'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement', 'WithStatement'],
  'no-param-reassign': [
    'error',
    { props: true, ignorePropertyModificationsFor: ['state', 'request', 'response'] },
  ],
};

module.exports = {
  root: true,
  ignorePatterns: ['node_modules', 'build', '*.d.ts', '!.eslintrc.cjs'],
  reportUnusedDisableDirectives: true,
  env: { es2022: true },
  parser: '@babel/eslint-parser',
  parserOptions: {
    requireConfigFile: false,
    babelOptions: { configFile: false, parserOpts: { plugins: ['jsx'] } },
  },
  overrides: [
    {
      files: ['*.js', '*.cjs', '*.mjs'],
      excludedFiles: ['apps/mobile/**/*.js'],
      extends: ['airbnb-base', 'prettier'],
      env: { node: true },
      rules: { ...SHARED_RULES, 'import/extensions': ['error', 'ignorePackages'] },
    },
    {
      files: ['apps/mobile/**/*.js'],
      extends: ['airbnb', 'airbnb/hooks', 'plugin:react/jsx-runtime', 'prettier'],
      globals: { requestAnimationFrame: 'readonly' },
      settings: { react: { version: '19.2' }, 'import/ignore': ['node_modules'] },
      rules: {
        ...SHARED_RULES,
        'react/jsx-filename-extension': 'off',
        'react/jsx-no-bind': ['error', { allowArrowFunctions: true, allowFunctions: true }],
        'react/jsx-props-no-spreading': 'off',
        // React 19 ignores defaultProps; optional props use default arguments.
        'react/require-default-props': 'off',
        // Style factories follow the component that uses them.
        'no-use-before-define': ['error', { variables: false }],
      },
    },
    { files: ['apps/mobile/src/**/*.js', 'packages/content/src/**/*.js'], rules: HERMES_RULES },
    { files: ['apps/mobile/__tests__/**/*.js'], env: { jest: true } },
    { files: ['apps/mobile/dev/preview/**/*.js', 'e2e/**/*.js'], env: { browser: true } },
    // The apps are not installable packages, so repository-wide code imports them by path.
    { files: ['{e2e,scripts,tests}/**/*.js'], rules: { 'import/no-relative-packages': 'off' } },
  ],
};
