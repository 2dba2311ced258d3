const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The address is written into compiled files, so those cached for another one must not be reused.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

config.resolver.assetExts.push('woff2');

module.exports = config;
