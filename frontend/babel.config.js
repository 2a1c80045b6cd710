const COMPILED = require('./compiledParts');

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    overrides: [{ test: (file) => COMPILED.test(file ?? ''), plugins: ['babel-plugin-react-compiler'] }],
  };
};
