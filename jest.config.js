const nodeBabelOptions = {
  configFile: false,
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src'],
      resolver: 'react-native-reanimated/jest/resolver',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      setupFiles: ['<rootDir>/test/support/setUpApp.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@shopify|lucide-react-native|quick-lru|standard-navigation|nanoevents))',
      ],
    },
    {
      displayName: 'node',
      roots: ['protocol', 'agent', 'dev', 'test', 'bench'].map(
        directory => `<rootDir>/${directory}`,
      ),
      testMatch: ['**/*.test.ts'],
      transform: { '\\.(ts|m?js)$': ['babel-jest', nodeBabelOptions] },
      transformIgnorePatterns: ['node_modules/(?!(env-paths|quick-lru|nanoevents|@clack))'],
    },
  ],
};
