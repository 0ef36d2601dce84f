// The testing library must add its hooks, and take the real timers, before any test starts.
const isLazy = (name) => !/^@testing-library\/|\/fakes\/user$/.test(name);

module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // As in the app's builds, a module runs when it is first used. So Jest compiles only what a test reaches.
    test: {
      presets: [['babel-preset-expo', { lazyImports: isLazy, unstable_transformProfile: 'hermes-stable' }]],
    },
  },
};
