module.exports = (api) => {
  return {
    // Jest runs CommonJS, and has no import() of its own.
    plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
    presets: [
      ['babel-preset-expo', { jsxImportSource: 'nativewind' }],
      'nativewind/babel',
    ],
  };
};
