const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// Without mobile/ in this list, Metro does not see edits to the app.
config.watchFolders = ['../mobile', '../node_modules'].map((directory) =>
  path.resolve(__dirname, directory),
);

module.exports = config;
