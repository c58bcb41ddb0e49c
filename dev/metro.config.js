const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Cargo rewrites thousands of files in its build directory while Metro runs.
config.resolver.blockList = [config.resolver.blockList, /[/\\]server[/\\]target[/\\].*/].flat();

// Uniwind resolves these paths against the working directory, which is the repository root.
module.exports = withUniwindConfig(config, {
  cssEntryFile: './src/theme.css',
  dtsFile: './src/uniwind.generated.d.ts',
});
