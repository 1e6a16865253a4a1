const rewritePdfjsWorkerImport = require('./babel/rewritePdfjsWorkerImport');

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    plugins: [rewritePdfjsWorkerImport],
  };
};
