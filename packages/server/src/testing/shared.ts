import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer } from './server.ts';

/** One server for a file's tests, since a start takes seconds. Each test begins at the same time. */
export function sharedServer(settings = () => ({})) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startTestServer(settings())));
  beforeEach(() => server.setTime('2027-01-20T10:00:00Z'));
  afterAll(() => server.stop());
  return server;
}
