const { getDefaultConfig } = require('expo/metro-config');

function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // The web build serves the QR decoder itself.
  config.resolver.assetExts.push('wasm');

  // Metro calls this before it builds a bundle, also from a warm cache.
  const { getTransformOptions } = config.transformer;
  config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
    if (['ios', 'android'].includes(options.platform)) assertServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
    return getTransformOptions(entryFiles, options, getDependencies);
  };
  return config;
}

function assertServerUrl(serverUrl = '') {
  if (/^https?:\/\/\S+$/i.test(serverUrl.trim())) return;
  throw new Error(`EXPO_PUBLIC_SERVER_URL must be an http or https URL for iOS and Android, received "${serverUrl}"`);
}

module.exports = { createMetroConfig };
