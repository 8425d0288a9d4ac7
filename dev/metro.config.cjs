const { getDefaultConfig } = require('expo/metro-config');

const { extra, version } = require('./app.config.cjs');

const config = getDefaultConfig(__dirname);

// See mobile/metro.config.js.
config.cacheVersion = JSON.stringify({ extra, version });

module.exports = config;
