// Every screen test imports the whole app. With lazy imports it compiles and loads only the modules
// that it runs. Test code stays eager, since it registers hooks on import.
module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      exclude: /__tests__|testUtils/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
