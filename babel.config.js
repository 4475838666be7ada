const { plugin: trimExports } = require('./config/trimExports');

module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: [
    // Jest runs CommonJS, which has no import().
    api.env('test') && '@babel/plugin-transform-dynamic-import',
    api.env('production') && trimExports,
  ].filter(Boolean),
});
