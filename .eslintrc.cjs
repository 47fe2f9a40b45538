const APP_SOURCE = './mobile/src';

/** Each directory in `allowedImports` may import only itself and the sibling directories listed for it. */
function createLayerZones(parentDirectory, allowedImports) {
  return Object.entries(allowedImports).map(([name, allowedPaths]) => ({
    target: `${parentDirectory}/${name}`,
    from: parentDirectory,
    except: [name, ...allowedPaths].map(path => `./${path}`),
  }));
}

function listEntryPoints(...featureNames) {
  return featureNames.map(name => `${name}/index.ts`);
}

const IMPORT_ZONES = [
  ...createLayerZones('.', {
    contracts: ['node_modules'],
    mobile: ['contracts', 'node_modules'],
    server: ['contracts', 'node_modules'],
  }).map(zone =>
    zone.target === './mobile'
      ? {...zone, target: './mobile/{*.*,src/!(__tests__)/**}'}
      : zone,
  ),
  {target: './mobile/{App.tsx,index.js}', from: `${APP_SOURCE}/__tests__`},
  {target: `${APP_SOURCE}/!(__tests__)/**`, from: './mobile/App.tsx'},
  ...createLayerZones(APP_SOURCE, {
    navigation: ['features', 'core', 'shared'],
    store: ['features', 'core', 'shared'],
    features: ['core', 'shared'],
    core: ['shared'],
    shared: [],
  }),
  ...createLayerZones(`${APP_SOURCE}/core`, {
    sync: ['api', 'session', 'device'],
    api: ['session', 'device'],
    session: ['device'],
    device: [],
  }),
  ...createLayerZones(`${APP_SOURCE}/features`, {
    board: listEntryPoints(
      'searches',
      'listings',
      'collaborations',
      'notifications',
    ),
    searches: listEntryPoints('listings', 'collaborations'),
    listings: listEntryPoints('collaborations'),
    voiceNotes: listEntryPoints('contacts', 'collaborations'),
    contacts: listEntryPoints('collaborations'),
    collaborations: [],
    notifications: [],
    auth: [],
    profile: [],
  }),
  {
    target: [
      './mobile/App.tsx',
      `${APP_SOURCE}/!(__tests__|core)/**`,
      `${APP_SOURCE}/core/!(device)/**`,
      `${APP_SOURCE}/core/device/*.ts`,
    ],
    from: `${APP_SOURCE}/core/device/native`,
    message: 'Only mobile/index.js imports the native adapters.',
  },
  // A server feature may query any table, but imports only features that are listed after it.
  ...createLayerZones('./server/src/features', {
    system: [],
    pages: ['auth', 'invites'],
    users: ['auth', 'media', 'collaborations'],
    auth: ['invites', 'activity'],
    invites: ['contacts', 'notifications', 'collaborations'],
    reactions: ['listings', 'board', 'activity'],
    listings: ['places', 'activity', 'notifications', 'collaborations'],
    places: [],
    board: ['searches', 'activity', 'media', 'notifications', 'collaborations'],
    searches: ['collaborations'],
    activity: ['contacts'],
    voiceNotes: ['contacts', 'media'],
    contacts: ['media', 'collaborations'],
    media: ['collaborations'],
    notifications: [],
    collaborations: [],
  }),
];

// These are missing or incomplete on a phone. Node and Chromium have them, so no test would reveal their use.
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'process',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'window',
];
const PROPERTIES_MISSING_IN_HERMES = [
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({object: 'Intl', property})),
  ...['any', 'timeout'].map(property => ({object: 'AbortSignal', property})),
  ...['throwIfAborted', 'toSorted'].map(property => ({property})),
];
// The types and the browser accept these props, but iOS and Android ignore them.
const PROPS_IGNORED_ON_NATIVE = [
  {
    selector:
      'JSXOpeningElement[name.name=/Text$/] > JSXAttribute[name.name="aria-live"]',
    message: 'Text ignores aria-live. Use accessibilityLiveRegion.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ActivityIndicator|FlashList|FlatList|ScrollView|Switch)$/] > JSXAttribute[name.name=/^aria-/]',
    message: 'This component ignores aria-* props. Use accessibility* props.',
  },
  {
    selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
    message: 'iOS ignores role="slider". Use accessibilityRole="adjustable".',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  ignorePatterns: [
    'dist',
    'test-results',
    'mobile/android',
    'mobile/ios',
    '!.eslintrc.cjs',
  ],
  parserOptions: {ecmaVersion: 'latest'},
  plugins: ['import'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': {typescript: {project: `${__dirname}/tsconfig.json`}},
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: IMPORT_ZONES},
    ],
  },
  overrides: [
    {
      files: ['*.js', '*.cjs'],
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {parserOpts: {plugins: ['jsx']}},
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**', '**/__tests__/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: [
        'mobile/App.tsx',
        'mobile/index.js',
        'mobile/src/**/*.{ts,tsx}',
        'contracts/**/*.ts',
      ],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
        'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
        'no-restricted-syntax': ['error', ...PROPS_IGNORED_ON_NATIVE],
        'react-native/no-color-literals': 'error',
      },
    },
    {
      // The sync engine runs without a screen: in the background task and, for tests, in Node.
      files: [
        'mobile/src/core/{api,session,sync}/**/*.ts',
        'mobile/src/store/*.ts',
      ],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react-native*', '@shared/components']},
        ],
      },
    },
  ],
};
