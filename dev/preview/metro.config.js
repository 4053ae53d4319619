const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
// Screenshots and uploads land in dev/output, and each would trigger a refresh of the page.
config.resolver.blockList = [config.resolver.blockList, /\/dev\/output\//, /\/\.venv\//].flat();

module.exports = config;
