const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so charts, forms and motor data cost nothing at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The exports of tslib 1, which pdf-lib uses, lead to a wrapper for Node that throws under Metro.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'tslib' ? { ...context, unstable_enablePackageExports: false } : context,
    name,
    platform,
  );

module.exports = config;
