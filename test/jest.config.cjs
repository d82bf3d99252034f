const path = require('node:path');

const untranspiledPackages = [
  '@?react-native',
  '@formatjs',
  '@noble',
  '@shopify',
  'lucide-react-native',
  'react-error-boundary',
];

module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '..',
  roots: ['<rootDir>/test/app', '<rootDir>/test/acceptance'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { configFile: path.resolve(__dirname, '../app/babel.config.js') },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setUpJest.ts'],
  maxWorkers: 2,
  testTimeout: 90_000,
};
