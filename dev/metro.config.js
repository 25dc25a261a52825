const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The app's source is one folder up; without this, Metro ignores edits to it.
config.watchFolders = [path.resolve(__dirname, "..")];
// In a browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
