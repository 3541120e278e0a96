import { postItem, save } from './items';
import { HOME, HOME_ADDRESS, postSale, uploadPhoto } from './sales';
import { openSocket } from './socket';

/** Two people use every part of the product that stores something. */
export async function liveThroughMarketDay(server) {
  const seller = await server.register('Sample seller');
  const shopper = await server.register('Sample shopper');
  const nuisance = await server.register('Sample nuisance');

  const avatarUrl = await uploadPhoto(shopper);
  await shopper.call('changeMe', {
    body: { avatarUrl, homeLat: HOME.lat, homeLng: HOME.lng },
  });
  await shopper.call('follow', { body: { sellerId: seller.id } });
  await seller.call('geocode', { body: HOME_ADDRESS });
  const sale = await postSale(seller, {
    pricingNotes: 'Café chairs, $5 🪑\nCash only',
  });
  const item = await postItem(seller, { saleId: sale.id });

  await shopper.call('listSales', { query: HOME });
  await shopper.call('listItems', { query: { ...HOME, q: 'oak' } });
  await shopper.call('markOpened', { body: { saleIds: [sale.id] } });
  await shopper.call('markVisited', { body: { saleId: sale.id } });
  await save(shopper, 'sale', sale);
  await save(shopper, 'item', item);

  const thread = await shopper.call('openThread', {
    body: { subjectType: 'sale', subjectId: sale.id },
  });
  const asking = await openSocket(server, shopper);
  const answering = await openSocket(server, seller);
  await asking.sendMessage(thread, 'Could you share the address?');
  await answering.sendMessage(thread, { kind: 'address' });
  await asking.next('address:shared');

  await shopper.call('createReport', {
    body: { targetType: 'user', targetId: nuisance.id, reason: 'spam' },
  });
  await shopper.call('blockUser', { body: { blockedId: nuisance.id } });
  return { seller, shopper, sale, item, thread };
}
