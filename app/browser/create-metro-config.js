const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration of both browser entries. It only lets Metro find SQLite's WebAssembly build. */
exports.createMetroConfig = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push('wasm');
  config.resolver.nodeModulesPaths.push(path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')));
  return config;
};
