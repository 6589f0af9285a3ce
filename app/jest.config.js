function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    roots: ['<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.(m?js|tsx?)$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(.*react-native|expo|@expo|standard-navigation|sonner-native|mobx|@shopify/flash-list|@op-engineering))',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  // The first test of a file also transforms the app's dependencies when the cache is cold.
  testTimeout: 240_000,
  projects: ['ios', 'android'].map(createProject),
};
