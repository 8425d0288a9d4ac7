const { getDefaultConfig } = require('expo/metro-config');

const { extra, version } = require('./app.config');

const config = getDefaultConfig(__dirname);

// The web bundle inlines the app config. Without this key, Metro would reuse the previous build's settings.
config.cacheVersion = JSON.stringify({ extra, version });

module.exports = config;
