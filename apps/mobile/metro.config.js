const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Translations and place data ship as assets, outside the JavaScript bundle.
config.resolver.assetExts.push('txt', 'bin');

// A module runs when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
