const nativeModules = [
  '@dr.pogodin/*',
  '@react-native-camera-roll/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sentry/*',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-share',
  'react-native-video',
  'react-native-view-shot',
  'react-native-vision-camera*',
  'react-native-webview',
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', 'mobile/src/generated/', 'test-results/'],
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.js', '*.mjs'],
      parser: '@typescript-eslint/parser',
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['mobile/src/**'],
      excludedFiles: ['mobile/src/device/**', '**/testing/**', '*.test.*'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: nativeModules,
                message: 'Only device/ knows the platform.',
              },
            ],
          },
        ],
      },
    },
  ],
};
