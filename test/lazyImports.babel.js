// Jest's equivalent of the inline requires in metro.config.js.
module.exports = { presets: [['babel-preset-expo', { lazyImports: () => true }]] };
