const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);
const { minifierConfig } = defaults.transformer;

module.exports = mergeConfig(defaults, {
  transformer: {
    minifierConfig: {
      ...minifierConfig,
      compress: {
        ...minifierConfig.compress,
        passes: 2,
        ecma: 2015,
        // Each re-export has a getter. None is called with `new`, so they can be short methods.
        unsafe_methods: /^get$/,
      },
      // Hermes reads UTF-8, so other alphabets need not take six bytes a letter.
      output: { ...minifierConfig.output, ascii_only: false },
    },
  },
});
