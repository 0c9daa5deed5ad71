const { startBackend } = require('./backend');

module.exports = async () => {
  globalThis.backend = await startBackend();
  process.env.TEST_BACKEND = globalThis.backend.url;
};
