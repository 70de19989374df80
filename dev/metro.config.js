const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// On Node 20, Metro otherwise serves the app's code as it was when the server started.
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
