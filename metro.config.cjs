const { getDefaultConfig } = require('expo/metro-config');
const { LEFT_OUT_ON_WEB } = require('./src/config/leftOutOnWeb.cjs');

const config = getDefaultConfig(__dirname);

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
  const target = name.replace('#default-font/', '@mathjax/mathjax-newcm-font/mjs/');
  const found = context.resolveRequest(context, target, platform);
  if (platform !== 'web') return found;
  return LEFT_OUT_ON_WEB.find(([path]) => path.test(found.filePath))?.[1] ?? found;
};

config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
