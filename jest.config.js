const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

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

function phone(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  // As in the app's builds, since the components leave their memoizing to it.
  const [babel, options] = transform['\\.[jt]sx?$'];
  const compiled = [babel, { ...options, caller: { ...options.caller, supportsReactCompiler: true } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/(services/device|stores|screens)/**/*.test.ts?(x)'],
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
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'pure',
      testMatch: ['<rootDir>/services/**/*.test.ts', '<rootDir>/*.test.ts'],
      testPathIgnorePatterns: ['/services/device/'],
      transform: { '\\.(m?js|ts)$': 'babel-jest' },
      transformIgnorePatterns: allBut(D3),
    },
    phone('ios'),
    phone('android'),
  ],
};
