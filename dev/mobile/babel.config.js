module.exports = require('@foyerkey/mobile/babel.config');
