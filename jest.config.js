const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

// Looking up a global is slow in Jest's sandbox, and the flights and checks do it in their inner loops.
const sandboxInjectedGlobals = ['Math', 'Number', 'Object', 'Array', 'JSON'];

const D3 = ['d3-', 'internmap'];

const SHIPPED_AS_MODULES = [
  ...D3,
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'victory',
  '@reduxjs',
  'immer',
  'react-redux',
  'lucide-react-native',
  'react-error-boundary',
];

const allBut = (packages) => [`/node_modules/(?!(${packages.join('|')}))`];

// The fakes and the app branch on the platform in how a write fails, in picked photos, in reminders and in a few fields.
const DIFFER_BY_PLATFORM = [
  'stores/persistence/*',
  'stores/persistence/migrations/format-one',
  'stores/settings/deleting',
  'stores/build-log/photos',
  'stores/inventory/reminder',
  'screens/platforms',
];

function phone(platform, tests, { supportsReactCompiler }) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = transform['\\.[jt]sx?$'];
  const compiled = [babel, { ...options, caller: { ...options.caller, supportsReactCompiler } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: tests.map((name) => `<rootDir>/${name}.test.ts?(x)`),
    sandboxInjectedGlobals,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': compiled, '\\.[jt]sx?$': compiled },
    transformIgnorePatterns: allBut(SHIPPED_AS_MODULES),
    moduleNameMapper: {
      ...moduleNameMapper,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/services/device/fakes/setup.ts'],
  };
}

module.exports = {
  // With an empty cache, the first test of the screens also compiles them.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'pure',
      testMatch: ['<rootDir>/services/**/*.test.ts', '<rootDir>/*.test.ts'],
      testPathIgnorePatterns: ['/services/device/'],
      sandboxInjectedGlobals,
      transform: { '\\.(m?js|ts)$': 'babel-jest' },
      transformIgnorePatterns: allBut(D3),
    },
    // With React Compiler, as in the app's builds. It is slow, and does the same on both platforms.
    phone('ios', ['(services/device|stores|screens)/**/*'], { supportsReactCompiler: true }),
    phone('android', DIFFER_BY_PLATFORM, { supportsReactCompiler: false }),
  ],
};
