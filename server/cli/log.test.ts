import { expect, test } from 'vitest';
import { openDatabase } from '../platform/database/open';
import { parseSettings } from '../platform/settings';
import { emptyDeployment, serveCommand } from '../testing/command';
import { liveThroughMarketDay } from '../testing/market-day';
import { saleBody } from '../testing/sales';
import { TEST_PASSWORD } from '../testing/server';

test('after a full day and a fault, the log holds nothing personal', async () => {
  const env = await emptyDeployment();
  const server = await serveCommand(['serve'], env);
  const { seller, shopper } = await liveThroughMarketDay(server);

  const db = await openDatabase(parseSettings(env));
  await db.raw(
    'create unique index one_per_street on sales (street, "exactLat")',
  );
  await db.destroy();
  const fault = await seller.refusal('createSale', {
    body: await saleBody(seller),
  });
  const { output } = await server.stop();

  expect(fault).toEqual({
    status: 500,
    code: 'internal',
    message: 'Something went wrong. Try again.',
  });
  expect(output).toContain('"call":"createSale"');
  expect(output).toContain('A request failed');
  expect(output).not.toMatch(
    /Example Lane|39\.3|76\.6|@example|oak|share the/i,
  );
  for (const secret of [seller.token, shopper.token, TEST_PASSWORD]) {
    expect(output).not.toContain(secret);
  }
});
