// Every module that defines a kind of write, or a value stored per account.
// A browser loads screens on demand, but these must be known from the start:
// to send what is queued, and for signing in and out.
import './chat/messages';
import './items/item-posts';
import './new-sales/opened';
import './posting/sale-posts';
import './saved/marks';
