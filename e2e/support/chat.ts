import { openThread } from '../../server/testing/chat';
import { postSale } from '../../server/testing/sales';
import { TOWN_HOUSES } from '../../server/testing/town';
import { button, field } from './controls';

/** A blurred sale downtown, and a buyer's thread about it at `path`. */
export async function startConversation(server) {
  const seller = await server.register('Sample seller');
  const buyer = await server.register('Sample buyer');
  const sale = await postSale(seller, TOWN_HOUSES.downtown.address);
  const thread = await openThread(buyer, sale);
  return { seller, buyer, sale, thread, path: `/thread/${thread.id}` };
}

export async function write(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}
