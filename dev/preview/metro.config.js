const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// These are outside this project root; without watchFolders, Metro serves stale copies of them.
config.watchFolders = ['src', 'assets'].map((name) => path.resolve(__dirname, '../..', name));

module.exports = config;
