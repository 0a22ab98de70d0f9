// React Native's renderer is plain JavaScript, and the largest file that Babel would otherwise transform.
const RENDERER_PATH = '/node_modules/react-native/Libraries/Renderer/implementations/';

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // With `engine`, Babel applies the transforms of a phone build, which are fewer than its default.
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } }],
  },
  transformIgnorePatterns: [...require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns, RENDERER_PATH],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: '100%',
  // Jest kills a worker that takes over 500 ms to exit, which releasing a heap of several gigabytes does.
  workerIdleMemoryLimit: '640MB',
  testTimeout: 60_000,
};
