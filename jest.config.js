const { availableParallelism } = require('node:os');

const common = { modulePathIgnorePatterns: ['<rootDir>/dist'] };

const SHIPPED_AS_SOURCE = [
  '@?react-native',
  '@invertase',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'jose',
  'nanoid',
  'react-redux',
  'standard-navigation',
];

function phone(platform, folder) {
  return {
    ...common,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: [`<rootDir>/${folder}/**/*.test.tsx`],
    setupFiles: [
      '<rootDir>/test/nativeMocks.js',
      'react-native-gesture-handler/jestSetup',
    ],
    transform: {
      // Metro turns import() into require(); Jest needs telling.
      '^.+\\.(js|ts|tsx)$': [
        'babel-jest',
        { plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    transformIgnorePatterns: [
      `node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
    ],
  };
}

module.exports = {
  // Each server test holds a pool, and PostgreSQL allows 100 connections unless told otherwise.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 30_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: ['node_modules/(?!jose/)'],
    },
    phone('ios', 'src'),
    phone('android', 'src/platform/phone'),
  ],
};
