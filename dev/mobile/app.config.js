const { expo } = require('@foyerkey/mobile/app.json');

// The production config, with its asset paths made relative to this directory.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../../mobile/'));
