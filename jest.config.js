const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@reduxjs',
  '@shopify',
  'cpf-cnpj-validator',
  'immer',
  'pdfjs-dist',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  roots: [
    '<rootDir>/lib',
    '<rootDir>/babel',
    '<rootDir>/dev',
    '<rootDir>/scripts',
    '<rootDir>/test',
  ],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
        // Jest runs CommonJS, where `import()` needs an experimental Node flag.
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  // A worker's heap grows with each screen test file, so both settings bound the memory.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['**/*.test.ts', '!**/*.server.test.ts'],
      setupFiles: ['<rootDir>/test/setUpPdfjs.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'screens',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      moduleNameMapper: {
        ...sharedConfig.moduleNameMapper,
        // Metro bundles the source. Babel finds no gesture callback to workletize in the CommonJS build.
        '^react-native-gesture-handler/(ReanimatedSwipeable)$':
          'react-native-gesture-handler/src/components/$1',
      },
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpNativeModules.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'contract',
      testMatch: ['**/*.server.test.ts'],
      globalSetup: '<rootDir>/test/server/globalSetup.ts',
      globalTeardown: '<rootDir>/test/server/globalTeardown.ts',
    },
  ],
};
