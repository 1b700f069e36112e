const { getDefaultConfig } = require("expo/metro-config");

// Without this file Expo would load ../metro.config.js, whose project root is the release app's.
module.exports = getDefaultConfig(__dirname);
