import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadToken } from '../../services/token.service';
import { sampleSession } from '../../testing/sessions';
import { saveCache } from '../queries/kept-cache';
import { queryClient } from '../queries/query-client';
import { restoreData } from '../start-up';
import { hasUnsentWork } from '../storage/account-folder';
import { defineStored } from '../storage/stored-value';
import { loseSession, signOut } from './account';
import { beginSession, currentUser } from './session';

const SALE_KEY = ['get', '/sales/:id', { params: { id: 'a' } }];
const SALE = { id: 'a', street: '12 Example Lane' };

const cleanUp = jest.fn();
const notes = defineStored({
  name: 'notes',
  version: 1,
  scope: 'account',
  initial: [],
  adopt: (guests, own) => [...own, ...guests],
  isUnsent: list => list.length > 0,
  cleanUp,
});

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));

beforeEach(async () => {
  cleanUp.mockClear();
  await restoreData();
  await beginSession(sampleSession('first'));
  await notes.set(['own note']);
  queryClient.setQueryData(SALE_KEY, SALE);
  await saveCache();
});

test('a restart with no connection brings everything back', async () => {
  await restoreData();
  expect(currentUser().id).toBe('first');
  expect(notes.get()).toEqual(['own note']);
  expect(queryClient.getQueryData(SALE_KEY)).toEqual(SALE);
  expect(hasUnsentWork()).toBe(true);
});

test.each([
  ['', () => {}],
  [', even if the session has just ended', loseSession],
])('signing out leaves nothing of the account%s', async (_, before) => {
  await before();
  await signOut('first');
  await saveCache();
  expect(cleanUp).toHaveBeenCalledWith(['own note']);
  expect(await loadToken()).toBeUndefined();
  expect(await everythingStored()).not.toMatch(/first|own note|Example Lane/);
});

test('a 401 clears the cache, and hides the rest until the same account returns', async () => {
  await loseSession();
  await saveCache();
  expect(await everythingStored()).not.toContain('Example Lane');
  expect(notes.get()).toEqual([]);

  await beginSession(sampleSession('second'));
  expect(notes.get()).toEqual([]);
  await beginSession(sampleSession('first'));
  expect(notes.get()).toEqual(['own note']);
});

test("a guest's work moves to the account that signs in", async () => {
  await loseSession();
  await notes.set(['guest note']);
  await beginSession(sampleSession('first'));
  expect(notes.get()).toEqual(['own note', 'guest note']);
  await loseSession();
  expect(notes.get()).toEqual([]);
});

test.each([
  ['is damaged', '{"version":1,"val'],
  ['has another version', '{"version":0,"value":"old"}'],
])('a stored value that %s reads as new', async (_, text) => {
  await AsyncStorage.setItem('yard-sale/account/first/notes', text);
  await restoreData();
  expect([currentUser().id, notes.get()]).toEqual(['first', []]);
});
