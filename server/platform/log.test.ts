import { expect, test } from 'vitest';
import { createLog } from './log';

test('only known fields are logged, and an error without its message', () => {
  const lines = [];
  const log = createLog('info', { write: line => lines.push(line) });
  const err = Object.assign(
    new Error('Key a@example.com\n    at 12 Example Lane'),
    {
      code: '23505',
      detail: 'a@example.com',
    },
  );

  log.error(
    { call: 'register', street: '12 Example Lane', err },
    'A request failed',
  );

  expect(lines[0]).not.toMatch(/example\.com|Example Lane/);
  expect(JSON.parse(lines[0])).toMatchObject({
    call: 'register',
    err: {
      code: '23505',
      frames: expect.arrayContaining([expect.stringContaining('log.test.ts')]),
    },
  });
});
