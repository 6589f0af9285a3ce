const nodeProject = {
  testEnvironment: 'node',
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['babel-jest', { presets: ['@babel/preset-typescript'] }] },
  modulePathIgnorePatterns: ['/.tsbuild/'],
};

export default {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'core', roots: ['<rootDir>/core'] },
    {
      ...nodeProject,
      displayName: 'server',
      roots: ['<rootDir>/server'],
      globalSetup: '<rootDir>/server/test/support/check-database.js',
    },
  ],
};
