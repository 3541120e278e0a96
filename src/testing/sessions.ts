/** A session that no server knows, for tests of what the device keeps. */
export const sampleSession = id => ({
  token: `token-of-${id}`,
  user: { id, displayName: 'Sample shopper', status: 'active' },
});
