import { spawnSync } from 'node:child_process';

/** Expo needs no account or network to build, and sends no usage data. */
const quietExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command line, and ends this process if it fails. */
export function run(
  command: string,
  { cwd, env }: { cwd?: string; env?: NodeJS.ProcessEnv } = {},
): void {
  const { status } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...quietExpo, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

export function announce(step: string): void {
  console.log(`\n▸ ${step}`);
}
