import { spawn } from 'node:child_process';
import { PROJECT_ROOT, readConfig } from '../server/config';
import { run } from '../server/run';
import { serve } from '../server/serve';

run(async () => {
  const config = readConfig({ HOST: '0.0.0.0', ...process.env });
  await serve(config);
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--go', '--lan'], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(config.port) },
  });
  expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
  process.on('exit', () => expo.kill());
});
