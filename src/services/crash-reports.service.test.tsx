import { render, screen, waitFor } from '@testing-library/react-native';
import { text } from 'node:stream/consumers';
import { Text } from 'react-native';
import { serveOnLoopback } from '../testing/loopback';
import {
  CrashBoundary,
  startCrashReports,
  tagCrashReports,
} from './crash-reports.service';
import { reportingOptions } from './crash-reports.utils';

// The real SDK. With no native half here, it sends its events by fetch.
jest.mock('@sentry/react-native', () =>
  jest.requireActual('@sentry/react-native'),
);
const Sentry = require('@sentry/react-native');

const envelopes = [];
const server = serveOnLoopback(async (request, response) => {
  if (request.url.startsWith('/api/1/envelope')) {
    envelopes.push(await text(request));
  }
  response.end();
});

function BrokenScreen() {
  throw new Error(
    'No pin at 39.40123,-76.73456 for sample@example.com in /sales?q=piano',
  );
}

test('without a DSN nothing is started', () => {
  startCrashReports();
  expect(Sentry.getClient()).toBeUndefined();
});

test('a crash is reported with the user id and nothing else personal', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  // As in a release build, which does not ask Metro to name the stack frames.
  jest.replaceProperty(globalThis, '__DEV__', false);
  reportingOptions.dsn = `http://key@${server.host()}/1`;
  startCrashReports();
  tagCrashReports('user-1');
  Sentry.addBreadcrumb({ category: 'touch', message: '16 Acorn Street' });
  await fetch(`http://${server.host()}/route?from=39.40123,-76.73456`);

  render(
    <CrashBoundary fallback={<Text>Something went wrong</Text>}>
      <BrokenScreen />
    </CrashBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await waitFor(() => expect(envelopes).toHaveLength(1), { timeout: 30_000 });
  const event = JSON.parse(envelopes[0].split('\n')[2]);
  expect(event.user).toEqual({ id: 'user-1' });
  expect(event.environment).toBe('staging');
  expect(event.exception.values.at(-1).value).toBe(
    'No pin at [removed],[removed] for [removed] in /sales[removed]',
  );
  expect(envelopes[0]).not.toMatch(/Acorn|39\.40123|sample@|piano/);
});
