const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const REACT_IMPORTS = {
  regex: '^(react|expo|@expo|@shopify|@tanstack|nativewind|formik)',
  message: 'src/domain and src/data are plain TypeScript: no React, Expo or native modules.',
};
const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|benchmark|scripts)/',
  message: 'src must not import development tooling.',
};
const ICON_BARREL_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon by its own path: lucide-react-native/icons/<name>.',
};
const UNSTYLED_PRIMITIVE_IMPORTS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'Modal', 'Alert', 'Switch', 'TouchableOpacity'],
  message: 'Use the equivalent from src/components.',
};

const LAYERS = ['app', 'screens', 'hooks', 'components', 'data', 'services', 'domain', 'native'];

/** Returns the config that lets `src/<layer>` import only itself and `allowedLayers`. */
function restrictLayer(layer, allowedLayers, { patterns = [], paths = [] } = {}) {
  const forbiddenLayers = LAYERS.filter((name) => name !== layer && !allowedLayers.includes(name));
  const layerImports = {
    regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})/`,
    message: `src/${layer} may import only these layers: ${allowedLayers.join(', ') || 'none'}.`,
  };
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [layerImports, TOOLING_IMPORTS, ...patterns],
          paths: [ICON_BARREL_IMPORT, ...paths],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['build/', 'ios/', 'android/', '**/.expo/']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc checks imports; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', '**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/startup/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            TOOLING_IMPORTS,
            { regex: '^(@|\\.\\.)/native/', message: 'Only index.ts imports src/native.' },
          ],
        },
      ],
    },
  },
  restrictLayer('app', ['screens']),
  restrictLayer('screens', ['hooks', 'components', 'domain'], {
    paths: [UNSTYLED_PRIMITIVE_IMPORTS],
  }),
  restrictLayer('hooks', ['data', 'services', 'domain']),
  restrictLayer('components', ['domain']),
  restrictLayer('data', ['services', 'domain'], { patterns: [REACT_IMPORTS] }),
  restrictLayer('services', ['domain']),
  restrictLayer('domain', [], { patterns: [REACT_IMPORTS] }),
  restrictLayer('native', ['services', 'domain']),
]);
