import { CATEGORIES } from '#domain/categories';
import { MAX_PRICE_CENTS, TEXT_LENGTH } from '#domain/limits';
import {
  block,
  openThread,
  registerModerator,
  registerOnline,
  report,
} from '../../server/testing/chat';
import { postItem, save } from '../../server/testing/items';
import { morningOf, postSale, uploadPhoto } from '../../server/testing/sales';
import { TOWN_HOUSES } from '../../server/testing/town';

/** As long as the field allows, with one word too long for any line. */
const longest = (name, opening) =>
  `${opening} ${'W'.repeat(24)}`
    .padEnd(TEXT_LENGTH[name].max - 1, ' and much more')
    .concat('!');

/** Gives every screen something to show, with each text at its longest. */
export async function crowdTown(server) {
  const seller = await registerOnline(server, longest('displayName', 'Seller'));
  const shopper = await registerOnline(
    server,
    longest('displayName', 'Shopper'),
  );
  const nuisance = await server.register(longest('displayName', 'Nuisance'));
  const moderator = await registerModerator(server);
  await shopper.call('follow', { body: { sellerId: seller.id } });

  const details = {
    photos: [
      await uploadPhoto(seller),
      await uploadPhoto(seller, { width: 48 }),
    ],
    categories: CATEGORIES,
    pricingNotes: longest('pricingNotes', 'Cash'),
    dates: [13, 14, 15, 16].map(day => morningOf(`2027-05-${day}`)),
  };
  const sale = await postSale(seller, {
    ...details,
    ...TOWN_HOUSES.uptown.address,
    title: longest('title', 'Moving'),
  });
  // Two at one house, which no zoom can part.
  for (const opening of ['Porch', 'Garage']) {
    const neighbour = await postSale(seller, {
      ...details,
      ...TOWN_HOUSES.westBank.address,
      title: longest('title', opening),
      addressBlurred: false,
    });
    await save(shopper, 'sale', neighbour);
  }
  const item = await postItem(seller, {
    saleId: sale.id,
    title: longest('title', 'Piano'),
    pickupNotes: longest('pickupNotes', 'Evenings'),
    priceCents: MAX_PRICE_CENTS - 1,
  });
  await save(shopper, 'sale', sale);
  await save(shopper, 'item', item);
  await shopper.call('markVisited', { body: { saleId: sale.id } });

  const thread = await openThread(shopper, sale);
  await shopper.socket.sendMessage(thread, longest('message', 'Hello'));
  await seller.socket.sendMessage(thread, {
    kind: 'photo',
    photoUrl: await uploadPhoto(seller),
  });
  await seller.socket.sendMessage(thread, { kind: 'address' });
  await shopper.socket.sendMessage(thread, 'Call 410-555-0142');
  await report(shopper, 'sale', sale, { note: longest('reportNote', 'Fake') });
  await block(shopper, nuisance);

  return {
    people: { seller, shopper, moderator },
    records: { sale, item, thread, seller },
  };
}
