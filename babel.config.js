module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest runs CommonJS, which has no import().
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
