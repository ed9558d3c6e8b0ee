/** The layers that are plain TypeScript, and so need neither React Native nor Skia. */
const PURE_LAYERS = ['theory', 'data', 'dsp'].map((layer) => `<rootDir>/src/${layer}`);

/** Screens are compiled as they ship: for Hermes, and with React Compiler. */
const AS_SHIPPED = {
  name: 'metro',
  bundler: 'jest',
  platform: 'ios',
  engine: 'hermes',
  supportsReactCompiler: true,
};

const shared = {
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // Jest looks a global up slowly, and React and signal processing do so millions of times.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Symbol'],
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
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: AS_SHIPPED }] },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@shopify|@vexflow-fonts|standard-navigation|uuid)',
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  projects: [node, ios],
  maxWorkers: '100%',
  // A cold run compiles the routes inside the first test.
  testTimeout: 120_000,
};
