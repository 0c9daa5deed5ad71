import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = (name: string) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);

export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath('chromium'),
  args: ['--enable-unsafe-swiftshader', '--disable-quic', '--use-fake-device-for-media-stream'],
};
