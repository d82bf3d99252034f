const path = require('node:path');

/** These ship Flow or native component specs, which need the phone's Babel preset. */
const babelPackages = [
  'react-native',
  '@react-native',
  'react-native-pager-view',
  'react-native-safe-area-context',
];

/** These only need converting to CommonJS, which esbuild does much faster than Babel. */
const esModulePackages = [
  '@formatjs',
  '@noble',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-error-boundary',
  'react-native-tab-view',
];

module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '..',
  roots: ['<rootDir>/test/app', '<rootDir>/test/acceptance'],
  transform: {
    [`node_modules/(${esModulePackages.join('|')})/.+\\.m?js$`]:
      '<rootDir>/test/app/support/esbuildTransformer.cjs',
    '\\.(js|tsx?)$': [
      'babel-jest',
      { configFile: path.resolve(__dirname, '../app/babel.config.js'), babelrc: false },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${[...babelPackages, ...esModulePackages].join('|')})/)`,
  ],
  globalSetup: '<rootDir>/test/app/support/startServerProcess.cjs',
  globalTeardown: '<rootDir>/test/app/support/stopServerProcess.cjs',
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setUpJest.ts'],
  // With a cold cache, each further worker would compile React Native and the app again.
  maxWorkers: 1,
  testTimeout: 180_000,
};
