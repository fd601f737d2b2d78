const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
config.resolver.sourceExts.push('po');
config.resolver.assetExts.push('wasm', 'woff2');

// The default is a single worker on two cores.
config.maxWorkers = Math.max(config.maxWorkers, 2);

// Evaluates each module at its first use, so that start-up runs only the code of the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// sqlite-wasm refers to its worker files by bare file name.
const sqliteWasmDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/package.json'));
config.resolver.nodeModulesPaths.push(path.join(sqliteWasmDirectory, 'dist'));

module.exports = config;
