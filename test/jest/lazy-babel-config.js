// A file of its own, because Jest sends a transformer's options to its workers as JSON, which drops a function.
module.exports = { presets: [['babel-preset-expo', { lazyImports: () => true }]] };
