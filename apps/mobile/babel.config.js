module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  env: { test: { plugins: ['dynamic-import-node'] } },
};
