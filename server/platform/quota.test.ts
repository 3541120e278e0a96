import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/server';
import { spendQuota } from './quota';

const TWO_A_SECOND = {
  name: 'taps',
  max: 2,
  windowMs: 1000,
  message: 'Slow down.',
};

test('a quota holds under a race, per subject, until its window ends', async () => {
  const server = await startTestServer({ env: { RATE_LIMIT_FACTOR: '1' } });
  onTestFinished(server.stop);
  async function allowedOfFive(subject) {
    const tries = Array.from({ length: 5 }, () =>
      spendQuota(server.context, TWO_A_SECOND, subject),
    );
    const outcomes = await Promise.allSettled(tries);
    return outcomes.filter(({ status }) => status === 'fulfilled').length;
  }

  expect(await allowedOfFive('one')).toBe(2);
  expect(await allowedOfFive('another')).toBe(2);
  server.clock.advance(999);
  expect(await allowedOfFive('one')).toBe(0);
  server.clock.advance(1);
  expect(await allowedOfFive('one')).toBe(2);
});
