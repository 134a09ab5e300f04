module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Metro implements `import()`. Jest runs CommonJS, so there it becomes a deferred `require`.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
