const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

/** The Metro configuration that the release and development projects share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  // Each module is evaluated on first use, so that launch skips the code of unopened screens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  // Uniwind resolves these paths against the working directory, which is the repository root.
  return withUniwindConfig(config, {
    cssEntryFile: './src/theme.css',
    dtsFile: './src/uniwind.generated.d.ts',
  });
};
