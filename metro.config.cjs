const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web app animates without these two, which would slow its start.
const PHONE_ONLY = /^react-native-(reanimated|screens)$/;

// Transformed files hold the address, so a new one must not meet the old cache.
config.cacheVersion = process.env.EXPO_PUBLIC_SITE_URL ?? '';

config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${__dirname}/(\\.cache|dist|public|course|test-results)/`),
].flat();

config.resolver.resolveRequest = (context, name, platform) => {
  if (/ios|android/.test(platform) && !context.dev && !process.env.EXPO_PUBLIC_SITE_URL) {
    throw new Error(
      'A phone release needs the address of the website: set EXPO_PUBLIC_SITE_URL (see docs/publishing.md).',
    );
  }
  if (platform === 'web' && PHONE_ONLY.test(name))
    return { type: 'sourceFile', filePath: require.resolve('./src/config/leftOut.cjs') };
  return context.resolveRequest(context, name.replace('#default-font/', '@mathjax/mathjax-newcm-font/mjs/'), platform);
};

config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
