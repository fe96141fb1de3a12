// Every npm script starts here. It is plain JavaScript, as it must run on a Node too old for the rest.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** 24.7 brought Argon2 to `node:crypto`. */
const [MAJOR, MINOR] = [24, 7];

const root = join(dirname(fileURLToPath(import.meta.url)), '..');

/** @returns {string} The path of a Node that is new enough. */
function findNode() {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major > MAJOR || (major === MAJOR && minor >= MINOR)) return process.execPath;

  const folder = join(root, '.cache', 'node');
  const node = join(folder, process.platform === 'win32' ? 'node.exe' : 'bin/node');
  if (!existsSync(node) && spawnSync('micromamba', ['--version']).status === 0) {
    console.log(
      `Node ${process.versions.node} is too old. Getting Node ${MAJOR} from conda-forge into .cache/node…`,
    );
    const wanted = `nodejs>=${MAJOR}.${MINOR},<${MAJOR + 1}`;
    spawnSync(
      'micromamba',
      ['create', '-qy', '-p', folder, '--override-channels', '-c', 'conda-forge', wanted],
      { stdio: 'inherit' },
    );
  }
  if (existsSync(node)) return node;
  console.error(
    `Install Node ${MAJOR}.${MINOR} or newer from https://nodejs.org. This is Node ${process.versions.node}.`,
  );
  process.exit(1);
}

const node = findNode();
const PATH = [dirname(node), join(root, 'node_modules', '.bin'), process.env.PATH].join(delimiter);
const task = spawn(node, [join(root, 'scripts', 'tasks.ts'), ...process.argv.slice(2)], {
  cwd: root,
  stdio: 'inherit',
  env: { ...process.env, PATH },
});
process.on('SIGINT', () => task.kill('SIGINT')).on('SIGTERM', () => task.kill('SIGTERM'));
task.on('exit', (code) => process.exit(code ?? 1));
