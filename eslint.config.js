const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'Release code must not import dev/, test/ or bench/.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex: '^\\..*/native/',
  message: 'Only entry points import services/native/.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(@?react|@reduxjs)',
  message: 'domain/ must not import React, React Native or Redux.',
};
const LAYERS = ['screens', 'tasks', 'store', 'database'];
const UI_DIRECTORIES = ['screens', 'components', 'contexts', 'navigation'];

function restrictImports(directory, forbiddenDirectories, extraPatterns = []) {
  const layerImports = {
    regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})/`,
    message: `${directory}/ must not import this layer; see docs/architecture.md.`,
  };
  const patterns = [
    DEV_IMPORTS,
    NATIVE_ADAPTER_IMPORTS,
    layerImports,
    ...extraPatterns,
  ];
  return {
    files: [`src/${directory}/**`],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'test-results/']},
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: {parser: typescriptEslint.parser},
    plugins: {'@typescript-eslint': typescriptEslint.plugin},
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['{src,server,dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.js', 'server/**'],
    rules: {'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS]}]},
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [DEV_IMPORTS, NATIVE_ADAPTER_IMPORTS]},
      ],
    },
  },
  restrictImports('components', [...LAYERS, 'services', 'navigation']),
  restrictImports('tasks', UI_DIRECTORIES),
  restrictImports('store', [...UI_DIRECTORIES, 'tasks']),
  restrictImports('database', [...UI_DIRECTORIES, 'tasks', 'store']),
  restrictImports('services', [...UI_DIRECTORIES, ...LAYERS]),
  restrictImports(
    'domain',
    [...UI_DIRECTORIES, ...LAYERS, 'services'],
    [FRAMEWORK_IMPORTS],
  ),
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {object: 'Date', property: 'now'},
        {object: 'performance', property: 'now'},
        {object: 'Math', property: 'random'},
      ],
    },
  },
];
