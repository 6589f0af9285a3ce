import { availableParallelism } from 'node:os';

const nodeProject = {
  testEnvironment: 'node',
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['babel-jest', { presets: ['@babel/preset-typescript'] }] },
  modulePathIgnorePatterns: ['/.tsbuild/'],
};

export default {
  // Each server holds up to 15 of PostgreSQL's default 100 connections.
  maxWorkers: Math.min(3, availableParallelism()),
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
