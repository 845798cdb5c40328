const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'gifted-charts-core',
  '@shopify/flash-list',
  '@likashefqet',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Jest keeps a transform cache for each id.
  id: 'app',
  transform: { '\\.[jt]sx?$': ['<rootDir>/jest.transform.js', { platform }] },
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/src/testing/empty.ts',
    '^@/assets/(.*)$': '<rootDir>/assets/$1',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // A second worker would transform the same files at the same moment.
  maxWorkers: 1,
  // The first test of a file also pays for transforming what it loads, which is slow on a busy machine.
  testTimeout: 120_000,
};
