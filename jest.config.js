const common = { modulePathIgnorePatterns: ['<rootDir>/dist'] };

module.exports = {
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
    {
      ...common,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/nativeMocks.js',
      ],
      transformIgnorePatterns: [
        'node_modules/(?!(react-native|@react-native|@react-navigation|standard-navigation|immer|react-redux|@reduxjs|nanoid))',
      ],
    },
  ],
};
