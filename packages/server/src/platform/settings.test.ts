import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings, StartError } from './settings.ts';

test('unset and empty settings take their defaults', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '' })).toEqual({
    port: 8080,
    host: '127.0.0.1',
    dataDir: resolve('data'),
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['DATABASE_URL', 'mysql://user:secret@localhost/db'],
  ['SMTP_URL', 'user:secret@localhost'],
  ['PUBLIC_URL', 'https://example.com/hours'],
  ['PUBLIC_URL', 'https://example.com:port'],
  ['PUBLIC_URL', 'https://example.com?hours'],
])('%s=%s is refused by name, without quoting the value', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(StartError);
  expect(read).toThrow(`${name} must be`);
  expect(read).not.toThrow(value);
});
