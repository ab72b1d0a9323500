const fs = require('node:fs');
const path = require('node:path');

const previewImports = {
  group: ['**/dev/**', 'react-dom', 'react-dom/*', 'react-native-web'],
  message: 'src/ must not import development or browser code.',
};

const deviceImports = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    'expo-device',
    'expo-file-system',

    'react-native-keychain',
    'react-native-linear-gradient',
    'react-native-share',
    'react-native-view-shot',
  ],
  message: 'Only src/platform/ imports device libraries; call usePlatform().',
};

const frameworkImports = {
  group: ['react', 'react-*', '@react-*/**', 'expo', 'expo-*'],
  message:
    'src/modeling/ and src/maze/ must run without React or React Native.',
};

const screenNames = fs.readdirSync(path.join(__dirname, 'src/screens'));
const layerZones = [
  ...screenNames.map(screenName => ({
    target: `./src/screens/${screenName}`,
    from: './src/screens',
    except: [`./${screenName}`],
    message: "A screen must not import another screen's files.",
  })),
  {
    target: './src/!(screens|navigation)/**',
    from: './src/screens',
    message: 'Only src/navigation/ imports screens.',
  },
  {
    target: './src/modeling',
    from: './src',
    except: ['./modeling'],
    message: 'src/modeling/ must not import the rest of the app.',
  },
  {
    target: './src/maze',
    from: './src',
    except: ['./maze', './modeling'],
    message:
      'src/maze/ may import only src/modeling/ from the rest of the app.',
  },
];

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
  ignorePatterns: [
    'android/',
    'artifacts/',
    'ios/',
    'server/',
    'src/modeling/solid/generated/',
    '*.d.ts',
  ],
  rules: {
    'import/no-restricted-paths': ['error', { zones: layerZones }],
    // Voxel indices and binary formats are bit arithmetic.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['src/**/*.js'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        ...restrictImports(previewImports, deviceImports),
        'no-restricted-globals': [
          'error',
          'document',
          'localStorage',
          'window',
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "BinaryExpression > Literal[value='web']",
            message: 'src/ must not branch on the web platform.',
          },
        ],
      },
    },
    {
      files: ['src/platform/**/*.js'],
      excludedFiles: ['**/__tests__/**'],
      rules: restrictImports(previewImports),
    },
    {
      files: ['src/{maze,modeling}/**/*.js'],
      excludedFiles: ['**/__tests__/**'],
      rules: restrictImports(previewImports, deviceImports, frameworkImports),
    },
    {
      files: [
        '*.mjs',
        '*.config.js',
        '.*.js',
        'e2e/**',
        'bench/**',
        '**/__tests__/**',
      ],
      env: { node: true },
    },
    {
      files: ['dev/preview/**', 'dev/art/**', 'e2e/**'],
      env: { browser: true },
    },
    { files: ['dev/fakes/**'], env: { jest: true, node: true } },
  ],
};
