import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from '../testing/native/storage';
import { clearToken, loadToken, saveToken } from './token.service';

test('the token is kept until it is cleared', async () => {
  await saveToken('sample-token');
  expect(await loadToken()).toBe('sample-token');
  await clearToken();
  expect(await loadToken()).toBeUndefined();
});

test('a token left by an earlier install is thrown away', async () => {
  await saveToken('sample-token');
  await AsyncStorage.clear();
  expect(await loadToken()).toBeUndefined();
  expect(keychain.size).toBe(0);
});
