import { expect, test } from 'vitest';
import { parseSettings } from './settings';

test('with nothing set, the server stays on loopback and trusts no proxy', () => {
  expect(parseSettings({ PORT: '', HOST: ' ' })).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    TRUST_PROXY: 0,
  });
});

test('values are taken as operators write them', () => {
  const settings = parseSettings({
    COUNTRY: ' ca ',
    PUBLIC_URL: 'https://sales.example.com/',
    GOOGLE_CLIENT_IDS: 'web, ios,',
    TRUST_PROXY: 'true',
  });

  expect(settings).toMatchObject({
    COUNTRY: 'CA',
    PUBLIC_URL: 'https://sales.example.com',
    GOOGLE_CLIENT_IDS: ['web', 'ios'],
    TRUST_PROXY: 1,
  });
});

test.each([
  [{ PORT: 'eighty' }, 'Bad setting PORT: expected a number.'],
  [
    { DATABASE_URL: 'mysql://user:secret@host/db' },
    'Bad setting DATABASE_URL: expected a URL like postgres://host/db.',
  ],
  [{ SMTP_URL: 'smtp://localhost' }, 'SMTP_URL also needs PUBLIC_URL.'],
])('%j is refused in one line', (variables, message) => {
  expect(() => parseSettings(variables)).toThrow(message);
});
