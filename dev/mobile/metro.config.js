const { createMetroConfig } = require('@foyerkey/mobile/create-metro-config');

module.exports = createMetroConfig(__dirname);
