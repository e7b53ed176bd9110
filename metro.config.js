const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);
const { minifierConfig } = defaults.transformer;

module.exports = mergeConfig(defaults, {
  transformer: {
    minifierConfig: {
      ...minifierConfig,
      // Hermes reads UTF-8, so other alphabets need not take six bytes a letter.
      output: { ...minifierConfig.output, ascii_only: false },
    },
  },
});
