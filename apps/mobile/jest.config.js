const SCRIPT_PATTERN = '\\.[jt]sx?$';

const ESM_ONLY_PACKAGES = [
  '@formatjs',
  '@lingui',
  '@messageformat',
  '@op-engineering',
  '@wuba',
  'echarts',
  'lucide-react-native',
  'uqr',
  'uuid',
  'zrender',
];

/** The preset would transform these, although they are plain CommonJS already. */
const COMMONJS_PATH_PATTERNS = [
  '/node_modules/expo-router/build/(?!testing-library/)',
  '/node_modules/react-native-svg/lib/commonjs/',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
];

const BABEL_OPTIONS = {
  configFile: require.resolve('./test/babel.config.js'),
  // Merging a package's source maps is slow, and improves only that package's stack frames.
  inputSourceMap: false,
};

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  const [babelJest, presetOptions] = preset.transform[SCRIPT_PATTERN];
  // The bundles use React Compiler, so the tests run the same memoized components.
  const caller = { ...presetOptions.caller, supportsReactCompiler: true };
  const babelTransform = [babelJest, { ...BABEL_OPTIONS, caller }];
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
    transform: { [SCRIPT_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`),
      ...otherPatterns,
      ...COMMONJS_PATH_PATTERNS,
    ],
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Number', 'Object', 'String', 'globalThis'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // With an empty cache, the first test to open a screen also transforms its modules.
  testTimeout: 300_000,
};
