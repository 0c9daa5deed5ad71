import { messageOf } from './errors';

/** Runs a command, ending a failure with its message alone and a non-zero status. */
export function run(command: () => Promise<unknown>): void {
  command().catch((error) => {
    console.error(messageOf(error));
    process.exit(1);
  });
}
