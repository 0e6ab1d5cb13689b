const { getDefaultConfig } = require('expo/metro-config');

function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // The web build serves the QR decoder itself.
  config.resolver.assetExts.push('wasm');
  return config;
}

module.exports = { createMetroConfig };
