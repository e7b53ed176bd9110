const { version } = require('@babel/runtime/package.json');

module.exports = {
  // Told the runtime's version, Babel imports its helpers instead of copying them into each module.
  presets: [
    ['module:@react-native/babel-preset', { enableBabelRuntime: version }],
  ],
  // zod ships `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
