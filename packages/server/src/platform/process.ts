import { StartError } from './settings.ts';

export function stopSignal(): Promise<unknown> {
  // `on` and not `once`: npm passes Ctrl-C on, and a second signal must not cut the shutdown short.
  return new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
}

/** Runs a command. A fault that its user can put right is told in one line, with no stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
