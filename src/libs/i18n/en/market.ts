export const market = {
  free: 'Free',
  save: 'Save {{title}}',
  unsave: 'Remove {{title}} from Saved',
  markVisited: 'Mark visited',
  visited: 'Visited',
  follow: 'Follow',
  following: 'Following',
  notSynced: 'That change wasn’t saved. {{message}}',
  status: { sold: 'Sold', hidden: 'Hidden' },
  conditions: {
    new: 'Brand new',
    like_new: 'Like new',
    good: 'Good',
    fair: 'Fair',
  },
} as const;
