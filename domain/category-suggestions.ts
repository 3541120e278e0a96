import { CATEGORIES, type Category } from './categories';

/** In the singular. "House" and "home" are left out: most titles have them. */
const TELLING_WORDS: Record<Category, string> = {
  furniture: `furniture sofa couch sectional loveseat futon recliner armchair
    chair stool bench ottoman table desk dresser nightstand bed headboard
    mattress bookcase bookshelf bookshelves shelf shelves cabinet hutch armoire
    sideboard`,
  vintage: `vintage antique retro collectible collectable midcentury mcm vinyl
    record typewriter pyrex memorabilia heirloom`,
  tools: `tool toolbox drill saw chainsaw sander wrench hammer ladder mower
    lawnmower snowblower trimmer workbench workshop compressor generator
    hardware`,
  kids: `kid child children baby babies toddler infant newborn nursery crib
    bassinet stroller highchair playpen toy lego doll dollhouse`,
  clothing: `clothing clothes apparel shoe boot sneaker dress coat jacket jean
    shirt sweater hoodie skirt purse handbag jewelry jewellery`,
  electronics: `electronic tv television laptop computer monitor printer tablet
    ipad iphone camera speaker stereo headphone xbox playstation nintendo`,
  books: `book novel paperback hardcover textbook cookbook comic magazine`,
  home: `household houseware homeware kitchen kitchenware cookware dish dishware
    glassware decor lamp rug curtain linen bedding mirror appliance microwave
    blender vacuum fridge garden`,
  sports: `sport sporting bike bicycle golf ski snowboard skate skateboard kayak
    canoe camping tent fishing treadmill dumbbell weights tennis hockey baseball
    soccer`,
  other: 'misc miscellaneous',
};

function wordsOf(text: string): string[] {
  const unaccented = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return unaccented.toLowerCase().match(/[a-z]+/g) ?? [];
}

const pluralOf = (word: string) =>
  word + (/(s|x|ch|sh)$/.test(word) ? 'es' : 's');

/** The categories that a seller's own words point to. */
export function suggestCategories(text: string): Category[] {
  const typed = new Set(wordsOf(text));
  const isTyped = (word: string) =>
    typed.has(word) || typed.has(pluralOf(word));
  return CATEGORIES.filter(category =>
    TELLING_WORDS[category].split(/\s+/).some(isTyped),
  );
}
