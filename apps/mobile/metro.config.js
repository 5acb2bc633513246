const { cpSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Tree shaking. Expo reads its switches after this file, so `expo export`, Gradle and Xcode all get
// it. The web build goes without, since it would take minutes longer to lose a seventh of its size.
if (!process.argv.includes('web')) {
  process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH = '1';
  process.env.EXPO_UNSTABLE_TREE_SHAKING = '1';
}

const config = getDefaultConfig(__dirname);

// Translations and place data ship as assets, outside the JavaScript bundle.
config.resolver.assetExts.push('txt', 'bin');

// A module runs when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web map loads MapLibre as static files, which saves compiling it. With its version in their
// path, browsers keep them for good.
const mapFolder = `public/generated/maplibre-${require('maplibre-gl/package.json').version}`;
for (const file of ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs']) {
  cpSync(require.resolve(`maplibre-gl/dist/${file}`), join(__dirname, mapFolder, file));
}

module.exports = config;
