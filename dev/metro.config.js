const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source and node_modules lie above this project root.
config.watchFolders = [path.dirname(__dirname)];
// The browser's QR decoder.
config.resolver.assetExts.push('wasm');

module.exports = config;
