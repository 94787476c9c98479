const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The PDF viewer's scan decoders and symbol fonts ship as assets.
config.resolver.assetExts.push('wasm', 'pfb');

module.exports = config;
