const expoPreset = require('jest-expo/jest-preset');
const { availableParallelism } = require('node:os');

/** The Functions emulator runs one call at a time, so more workers would only queue there. */
const MAX_WORKER_COUNT = 4;

// Keeps Node's global fetch: the native module behind expo/fetch is a stub in Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Stops the Admin SDK from probing for a Google Cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.TZ = 'Asia/Kolkata';

const [ignoredPackages, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
// supercluster and kdbush ship only ES modules.
const transformIgnorePatterns = [
  ignoredPackages.replace('(?!(', '(?!(supercluster|kdbush|'),
  ...otherIgnorePatterns,
];

// The app, and the packages that Sucrase cannot compile or that read `process.env.EXPO_OS`.
// Jest does not adapt the separators of a `transform` pattern to Windows.
const BABEL_PATH_PATTERN =
  '/(mobile/src|node_modules/(@?react-native(-maps)?|@?expo(-[a-z-]+)?|jest-expo))/.*[.][jt]sx?$'.replaceAll(
    '/',
    '[/\\\\]',
  );

function createTransform(platform) {
  return {
    [BABEL_PATH_PATTERN]: ['<rootDir>/test/support/babelTransformer.js', { platform }],
    '\\.[jt]sx?$': ['@sucrase/jest-plugin', { jsxRuntime: 'automatic', production: true }],
  };
}

function createNodeProject(displayName, testPatterns) {
  return {
    displayName,
    // Names the project's caches, which its batches in jest.batched.config.js then share.
    id: displayName,
    clearMocks: true,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    transform: createTransform('ios'),
    transformIgnorePatterns,
  };
}

function createAppProject(platform, testPatterns) {
  return {
    ...createNodeProject(platform, testPatterns),
    preset: `jest-expo/${platform}`,
    transform: createTransform(platform),
    // Selects the "node" export condition, so packages resolve to their CommonJS builds.
    testEnvironment: 'node',
    // The builds that the phone uses. Over the Node build's gRPC, the emulator corrupts Listen frames.
    moduleNameMapper: {
      '^@firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn/index.js',
      '^@firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore/dist/index.cjs.js',
    },
    resolver: 'react-native-worklets/jest/resolver',
    globalSetup: '<rootDir>/test/support/compileStyles.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupApp.ts',
      '<rootDir>/test/support/setupRenderSpeed.ts',
      '<rootDir>/test/support/network.ts',
      '<rootDir>/test/support/xmlHttpRequest.ts',
      '<rootDir>/test/support/setupIndexCheck.ts',
    ],
  };
}

module.exports = {
  testTimeout: 90_000,
  // Tests spend much of their time waiting for the emulators, so two cores also get two workers.
  maxWorkers: Math.min(Math.max(2, availableParallelism() - 1), MAX_WORKER_COUNT),
  // A worker's heap grows with each app test file, and a large one is slow to collect and to exit.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...createNodeProject('unit', ['{domain,mobile,functions,dev}/**/*.test.ts']),
      // A lookup of a global is slow in Jest's sandbox, and the geocoder's loops make millions.
      sandboxInjectedGlobals: ['Math'],
    },
    {
      ...createNodeProject('server', ['test/{functions,rules}/**/*.test.ts']),
      setupFilesAfterEnv: [
        '<rootDir>/test/support/setupServer.ts',
        '<rootDir>/test/support/setupIndexCheck.ts',
      ],
    },
    createAppProject('ios', ['test/{acceptance,api,screens}/**/!(*.android).test.{ts,tsx}']),
    createAppProject('android', ['test/acceptance/**/*.test.tsx', 'test/**/*.android.test.tsx']),
  ],
};
