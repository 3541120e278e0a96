import { Platform } from 'react-native';
import { phone } from '../testing/phone';
import { openDirections } from './directions.service';

test('a typed address cannot add parameters of its own', async () => {
  await openDirections('12 Elm & Oak #3');
  expect(phone.otherApps.opened).toEqual([
    expect.stringContaining('=12%20Elm%20%26%20Oak%20%233'),
  ]);
});

test('another maps app is tried when the usual one is missing', async () => {
  phone.otherApps.refuse(Platform.select({ ios: /apple/, android: /google/ }));
  expect(await openDirections({ lat: 1e-7, lng: -76.73 })).toBe(true);
  expect(phone.otherApps.opened).toEqual([
    expect.stringContaining('=0.000000,-76.730000'),
  ]);
});

test('it says so when nothing opens', async () => {
  phone.otherApps.refuse(/./);
  expect(await openDirections('12 Elm St')).toBe(false);
});
