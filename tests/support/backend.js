const { spawn } = require('node:child_process');
const { once } = require('node:events');

/** Runs a script that serves on a free port and prints its address. */
exports.startBackend = (environment = {}, script = require.resolve('./serve-fixture.ts'), ...args) => {
  const child = spawn(process.execPath, ['--require', require.resolve('tsx/cjs'), script, ...args], {
    env: { ...process.env, PORT: '0', LIBRARY_DOWNLOAD: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => child.kill());
  const stop = (signal) => child.kill(signal) && once(child, 'exit');
  return new Promise((started, failed) => {
    child.stdout.on('data', (text) => {
      const [url] = /http:\/\/[\d.:]+/.exec(text) ?? [];
      if (url) started({ url, pid: child.pid, stop });
    });
    child.on('exit', () => failed(new Error('The backend did not start')));
  });
};
