import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, statSync, writeFileSync } from 'node:fs';

/** Does `work` unless the files are as they were when it last succeeded. The stamp lives with its output. */
export async function whenStale(
  stamp: string,
  patterns: string[],
  work: () => void | Promise<void>,
): Promise<void> {
  const hash = createHash('sha256');
  const files = globSync(patterns, { exclude: ['**/*.test.*', '**/testing/**'] }).sort();
  for (const file of files.filter((path) => statSync(path).isFile()))
    hash.update(file).update(readFileSync(file));
  const digest = hash.digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await work();
  writeFileSync(stamp, digest);
}
