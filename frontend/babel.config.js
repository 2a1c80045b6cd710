// A tick redraws Today, so its parts are memoised by the compiler. Forms are not: their library mutates state.
const TODAY = /[\\/]src[\\/]components[\\/](today|burndown|charts|focus|spend|ui)[\\/](?!\w*Sheet)/;

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    overrides: [{ test: (file) => TODAY.test(file ?? ''), plugins: ['babel-plugin-react-compiler'] }],
  };
};
