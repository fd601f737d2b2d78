const ESM_ONLY_PACKAGES = [
  '@formatjs',
  '@lingui',
  '@messageformat',
  '@op-engineering',
  '@shopify',
  '@wuba',
  'echarts',
  'lucide-react-native',
  'uqr',
  'uuid',
  'zrender',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    // Vitest runs the `.test.ts` files, which render nothing.
    testPathIgnorePatterns: ['/node_modules/', '\\.test\\.ts$'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
    moduleNameMapper: {
      '^@op-engineering/op-sqlite$': require.resolve('@op-engineering/op-sqlite'),
    },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also transforms the whole app.
  testTimeout: 300_000,
};
