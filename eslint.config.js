const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Top first. A layer imports only those below it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'lib', 'constants', 'locales'];
const REACT_FREE_LAYERS = ['stores', 'lib', 'constants', 'locales'];

const layerZones = [...LAYERS, 'native'].map((layer) => {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer === 'native' ? 'hooks' : layer));
  const entryOnlyDirectories = layer === 'native' ? ['dev'] : ['dev', 'native'];
  return {
    target: `./${layer}`,
    from: [...higherLayers, ...entryOnlyDirectories].map((directory) => `./${directory}`),
    message: `Imports run one way: ${LAYERS.join(' > ')}. Only entries import native/ and dev/.`,
  };
});

const REPLACED_IMPORTS = [
  { name: 'react-native', importNames: ['Alert'], message: 'Use useFeedback().confirm.' },
  { name: 'react-native', importNames: ['Animated'], message: 'Use react-native-reanimated.' },
  { name: 'react-native', importNames: ['Linking'], message: 'Use useDeviceLinks.' },
  { name: 'axios', message: 'Use apiClient.' },
  { name: '@expo/vector-icons', message: 'Use components/ui/Icon; this bundles every font.' },
];
const PRIMITIVE_IMPORTS = {
  name: 'react-native',
  importNames: ['Text', 'Pressable', 'TouchableOpacity'],
  message: 'Use the primitive in components/ui.',
};

const matchSource = (directories) => directories.map((directory) => `${directory}/**/*.{ts,tsx}`);

module.exports = defineConfig([
  expoConfig,
  {
    ignores: [
      '**/dist/',
      'dev/preview/public/',
      'server/',
      'android/',
      'ios/',
      'lib/api/generated.ts',
    ],
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: matchSource([...LAYERS, 'native']),
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-console': 'error',
    },
  },
  {
    files: matchSource(['app', 'components', 'hooks']),
    rules: { 'no-restricted-imports': ['error', ...REPLACED_IMPORTS, PRIMITIVE_IMPORTS] },
  },
  {
    files: matchSource(['components/ui']),
    rules: { 'no-restricted-imports': ['error', ...REPLACED_IMPORTS] },
  },
  {
    files: matchSource(REACT_FREE_LAYERS),
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-native', 'expo-*'],
              allowTypeImports: true,
              message: 'This layer also runs in Node. Use an adapter or a hook.',
            },
          ],
        },
      ],
    },
  },
]);
