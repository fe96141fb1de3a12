/** @param {'ios' | 'android'} platform */
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/phone.tsx'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        // Metro loads lazy screens itself. Jest needs them turned into `require`.
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  // Besides React Native's own, these ship only modules that Jest cannot load as they are.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|arktype|lucide-react-native))',
  ],
});

export default {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
};
