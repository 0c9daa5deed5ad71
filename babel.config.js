module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest on Node 20 has no import().
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
