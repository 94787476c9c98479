const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The PDF viewer's scan decoders and symbol fonts ship as assets.
config.resolver.assetExts.push('wasm', 'pfb');
// Checkouts share one transform cache, and a 'use dom' module's output holds its absolute path.
config.cacheVersion = __dirname;

module.exports = config;
