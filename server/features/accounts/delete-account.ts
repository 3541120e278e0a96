import { inTransaction, type Context } from '../../platform/context';
import { deleteItemsOf } from '../items/items.service';
import { discardPhotosOf } from '../media/photo-uses';
import { leaveThreads } from '../messaging/threads.service';
import { deleteSalesOf } from '../sales/sales.service';
import { endSessionsOf } from './sessions';
import { lockUser, removeUser } from './users.store';

/** What is not named here goes with the user's row, by cascade. */
export function deleteAccount(context: Context, userId: string) {
  return inTransaction(context, async transaction => {
    await lockUser(transaction.db, userId);
    await leaveThreads(transaction, userId);
    await deleteItemsOf(transaction, userId);
    await deleteSalesOf(transaction, userId);
    await discardPhotosOf(transaction, userId);
    await endSessionsOf(transaction, userId);
    await removeUser(transaction.db, userId);
  });
}
