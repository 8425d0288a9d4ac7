module.exports = require('@countersign/mobile/babel.config.js');
