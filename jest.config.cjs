// The screens run under both phone presets. Logic that needs no React is tested by Node's own runner.
const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/screens'],
    testMatch: ['**/*.screen.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/screens/setup.js'],
    transform: { '\\.(mp3|webp|ttf)$': '<rootDir>/tests/screens/assetName.cjs', ...preset.transform },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@mathjax|react-error-boundary))',
    ],
    moduleNameMapper: { '^#default-font/(.*)$': '@mathjax/mathjax-newcm-font/mjs/$1' },
  };
};

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 90_000 };
