const ES_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'firebase',
  '@firebase',
  'supercluster',
  'kdbush',
];

const babelFor = (platform) => [
  'babel-jest',
  {
    caller: { name: 'metro', bundler: 'jest', platform },
    plugins: [require.resolve('./test/support/requireContext')],
  },
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULES.join('|')})`,
    '/node_modules/(react-native-[a-z]+/plugin|@react-native/babel-preset)/',
  ],
};

function screensOn(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/*.test.tsx'],
    transform: { ...transform, '\\.[jt]sx?$': babelFor(platform), '\\.mjs$': babelFor(platform) },
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['**/__tests__/*.test.ts'],
      transform: { '\\.[jt]sx?$': babelFor('android') },
      setupFilesAfterEnv: ['<rootDir>/test/support/seed.js'],
    },
    screensOn('android'),
    screensOn('ios'),
  ],
};
