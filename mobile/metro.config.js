const createAppConfig = require('./app.config');
const { createMetroConfig } = require('./createMetroConfig');

module.exports = createMetroConfig(__dirname, createAppConfig());
