const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [dirname(__dirname)];
// SQLite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
