// Every module that defines a kind of write, or a stored value that acts at
// sign-in or sign-out. A browser loads screens on demand, but these must be
// known from the start.
import './chat/messages';
import './items/item-posts';
import './new-sales/opened';
import './posting/sale-posts';
import './saved/marks';
import './search/filters';
import './search/whereabouts';
