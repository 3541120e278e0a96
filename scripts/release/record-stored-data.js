// Records a small data folder from this release, which later ones must open.
import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sqliteFileIn } from '../../server/platform/database/open';
import { packagePath, version } from '../../server/platform/package-files';
import { liveThroughMarketDay } from '../../server/testing/market-day';
import { startTestServer } from '../../server/testing/server';

const folder = packagePath('server/testing', `stored-${version}`);
const server = await startTestServer();
const { db, settings } = server.context;
const { seller, shopper, sale } = await liveThroughMarketDay(server);

cpSync(join(settings.DATA_DIR, 'photos'), join(folder, 'photos'), {
  recursive: true,
});
await db.raw('vacuum into ?', [sqliteFileIn(folder)]);
const facts = {
  sellerEmail: seller.user.email,
  shopperToken: shopper.token,
  blurredPoint: { blurLat: sale.blurLat, blurLng: sale.blurLng },
};
writeFileSync(
  join(folder, 'facts.json'),
  `${JSON.stringify(facts, null, 2)}\n`,
);
await server.stop();
