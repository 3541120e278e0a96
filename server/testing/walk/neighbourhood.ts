import { movePoint, roundPoint } from '#domain/geo';
import { MINUTE_MS } from '#domain/units';
import { postItem, save } from '../items';
import { changeSale, postSale, uploadPhoto } from '../sales';
import { startTestServer } from '../server';
import { openSocket } from '../socket';

export const PUBLIC_POINT = { lat: 39.372, lng: -76.69 };

function house(street, postalCode, metres, bearing) {
  const { lat, lng } = roundPoint(movePoint(PUBLIC_POINT, metres, bearing), 6);
  return { street, postalCode, exactLat: lat, exactLng: lng };
}

/** Either could be the house behind PUBLIC_POINT. */
export const HOUSES = [
  house('12 Alder Lane', '21209', 350, 45),
  house('987 Blackthorn Court', '21208', 200, 225),
];

/** Words that only those with a right to them may ever read. */
export const PRIVATE_TEXT = {
  draft: 'Unfinished attic list',
  hiddenSale: 'Withheld cellar sale',
  hiddenItem: 'Withheld crossbow',
  message: 'Would you hold the piano for me',
  reportNote: 'I distrust this listing',
};

export const PRIVATE_HOME = { homeLat: 38.123456, homeLng: -77.654321 };

const NAMES = ['seller', 'buyer', 'stranger', 'moderator'];

async function addPeople({ server, people, ids, photos }) {
  for (const name of NAMES) {
    people[name] = await server.register(`Sample ${name}`);
    ids[name] = people[name].id;
    photos[name] = await uploadPhoto(people[name]);
    await people[name].call('changeMe', { body: PRIVATE_HOME });
  }
  await server.context
    .db('users')
    .where({ id: ids.moderator })
    .update({ role: 'admin' });
  await server.context
    .db('blurredPoints')
    .insert({ ...PUBLIC_POINT, sellerId: ids.seller, position: 0 });
  for (const follower of [people.stranger, people.moderator]) {
    await follower.call('follow', { body: { sellerId: ids.seller } });
  }
}

async function addPosts({ server, people, ids, photos, home }) {
  // Posts at one point are listed by id, which must not be left to chance.
  async function add(post, name, fields, owner = 'seller') {
    const number = String(Object.keys(ids).length).padStart(12, '0');
    ids[name] = `00000000-0000-4000-8000-${number}`;
    server.clock.advance(MINUTE_MS);
    const common = { id: ids[name], photos: [photos[owner]] };
    return post(people[owner], { ...common, ...fields });
  }
  const addSale = (name, fields) => add(postSale, name, { ...home, ...fields });
  const addItem = (name, fields) =>
    add(postItem, name, { saleId: ids.sale, ...fields });
  const revealed = { addressBlurred: false };

  await addSale('sale');
  await addSale('timedSale', { revealAt: '2027-05-15T07:00' });
  await addSale('draft', { title: PRIVATE_TEXT.draft, status: 'draft' });
  await addSale('hiddenSale', { title: PRIVATE_TEXT.hiddenSale, ...revealed });
  await changeSale(people.seller, await addSale('reblurredSale', revealed), {
    addressBlurred: true,
  });
  await changeSale(people.seller, await addSale('endedSale', revealed), {
    status: 'ended',
  });
  await addItem('item');
  await addItem('soldItem', { status: 'sold' });
  await addItem('hiddenItem', { title: PRIVATE_TEXT.hiddenItem });
  await add(postItem, 'looseItem', { lat: home.exactLat, lng: home.exactLng });

  // It lies between the two houses, so an order by exact points would differ.
  const nextDoor = { ...house('5 Cedar Row', '21209', 60, 45), ...revealed };
  await add(postSale, 'strangersSale', nextDoor, 'stranger');
  const linked = { saleId: ids.strangersSale };
  await add(postItem, 'strangersItem', linked, 'stranger');
}

async function addThreads({ server, people, ids }) {
  async function converse(name, buyer, subjectType, answer) {
    const body = { subjectType, subjectId: ids[subjectType] };
    const thread = await buyer.call('openThread', { body });
    ids[`${name}Thread`] = thread.id;
    let lastId;
    for (const [sender, content] of [
      [buyer, PRIVATE_TEXT.message],
      [people.seller, answer],
    ]) {
      server.clock.advance(MINUTE_MS);
      const socket = await openSocket(server, sender);
      const { message } = await socket.sendMessage(thread, content);
      lastId = message.id;
      socket.raw.close();
    }
    return lastId;
  }
  const card = { kind: 'address' };
  ids.addressMessage = await converse('address', people.buyer, 'sale', card);
  await converse('pickup', people.buyer, 'item', card);
  await converse('strangers', people.stranger, 'sale', 'Sorry, no holds');
  await converse('moderators', people.moderator, 'item', 'Sorry, no holds');
}

async function addMarks({ server, people, ids }) {
  for (const shopper of [people.stranger, people.moderator]) {
    for (const name of ['sale', 'timedSale', 'reblurredSale', 'endedSale']) {
      server.clock.advance(MINUTE_MS);
      await save(shopper, 'sale', { id: ids[name] });
    }
    await save(shopper, 'item', { id: ids.item });
    await shopper.call('markVisited', { body: { saleId: ids.sale } });
    await shopper.call('markOpened', { body: { saleIds: [ids.sale] } });
    await shopper.call('blockUser', { body: { blockedId: ids.buyer } });
  }
  const { results } = await people.buyer.call('listNotifications');
  ids.notification = results[0].id;
}

async function addReports({ server, people, ids }) {
  async function report(targetType, targetId) {
    server.clock.advance(MINUTE_MS);
    const note = PRIVATE_TEXT.reportNote;
    const body = { targetType, targetId, reason: 'scam', note };
    return (await people.buyer.call('createReport', { body })).id;
  }
  const hide = id =>
    people.moderator.call('settleReport', {
      params: { id },
      body: { action: 'hide' },
    });

  await hide(await report('sale', ids.hiddenSale));
  await hide(await report('item', ids.hiddenItem));
  await report('user', ids.seller);
  await report('item', ids.item);
  ids.saleReport = await report('sale', ids.sale);
  ids.addressReport = await report('message', ids.addressMessage);
}

/**
 * A server with a record of every kind, in every state that hides an address.
 * The seller lives at `home`, and only the buyer has been told so.
 */
export async function startNeighbourhood({
  home = HOUSES[0],
  ...options
} = {}) {
  const env = { PUBLIC_URL: 'https://sales.example.com' };
  const server = await startTestServer({ env, ...options });
  const world = { server, home, people: {}, ids: {}, photos: {} };
  for (const add of [addPeople, addPosts, addThreads, addMarks, addReports]) {
    await add(world);
  }
  return world;
}
