/** The layers that are plain TypeScript, and so need neither React Native nor Skia. */
const PURE_LAYERS = ['theory', 'data', 'dsp'].map((layer) => `<rootDir>/src/${layer}`);

const shared = {
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

const node = {
  ...shared,
  displayName: 'node',
  roots: PURE_LAYERS,
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  // Jest looks a global up slowly, which signal processing does millions of times.
  sandboxInjectedGlobals: ['Math'],
};

const ios = {
  ...shared,
  displayName: 'ios',
  preset: 'jest-expo/ios',
  testPathIgnorePatterns: ['/node_modules/', ...PURE_LAYERS],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    '@shopify/react-native-skia/jestSetup.js',
    'react-native-gesture-handler/jestSetup.js',
    './test/setup.ts',
  ],
  // Screens are tested as they ship, with React Compiler.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform: 'ios', supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@shopify|@vexflow-fonts|standard-navigation|uuid)',
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  projects: [node, ios],
  // A cold run compiles the routes inside the first test.
  testTimeout: 120_000,
};
