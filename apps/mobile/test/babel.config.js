module.exports = {
  extends: '../babel.config.js',
  presets: [
    [
      'babel-preset-expo',
      {
        // The syntax level of the phone bundles. The default, ES5, is slower to produce and to run.
        unstable_transformProfile: 'hermes-stable',
        // Loads each module at its first use, as Metro's inline requires do.
        lazyImports: () => true,
      },
    ],
  ],
};
