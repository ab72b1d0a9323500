const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// three's CommonJS build calls process.emitWarning, which Hermes lacks, so
// every importer gets the ES module build.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'three' ? { ...context, isESMImport: true } : context,
    moduleName,
    platform,
  );

// The browser preview serves Lottie's WebAssembly player as an asset.
config.resolver.assetExts.push('wasm');

// These directories hold no JavaScript source and change often.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](\.data|\.venv|artifacts|test-results)[\\/]/,
].flat();

module.exports = config;
