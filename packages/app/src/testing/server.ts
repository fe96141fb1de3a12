import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

/** The real server, in a process of its own because Jest cannot load it. */
export async function startServer() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'worktime-phone-'));
  const server = spawn(process.execPath, ['../server/src/main.ts'], {
    env: { PORT: '0', DATA_DIR },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await new Promise((started, failed) => {
    server.once('exit', () => failed(new Error('The server did not start')));
    server.stdout.on('data', (output) => {
      const address = /http:\/\/[\d.:]+/.exec(String(output));
      if (address) started(address[0]);
    });
  });
  return {
    url,
    async stop() {
      server.kill();
      await once(server, 'exit');
      rmSync(DATA_DIR, { recursive: true });
    },
  };
}

/** The presets replace `fetch` with a native module that does nothing, so this goes through Node. */
export function nodeFetch(url, { method, headers, body }) {
  return new Promise((answered, failed) => {
    const sent = request(url, { method, headers, agent: false }, (reply) => {
      const status = reply.statusCode;
      answered({ status, ok: status < 300, json: async () => JSON.parse(await text(reply)) });
    });
    sent.on('error', failed).end(body);
  });
}
