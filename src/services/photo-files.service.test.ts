import { Platform } from 'react-native';
import { requireInNode } from '../testing/native/bridge';
import { pathOf } from '../testing/native/files';
import { phone } from '../testing/phone';
import {
  keepPhoto,
  keptPhotoPart,
  keptPhotoUri,
  removeKeptPhoto,
} from './photo-files.service';
import { pickPhotos } from './photo-picker.service';

async function pick(picture) {
  phone.photos.choose(picture);
  const { photos } = await pickPhotos('library', 1);
  return photos[0];
}

async function measure(name) {
  const file = pathOf(await keptPhotoUri(name));
  return requireInNode('sharp')(file).metadata();
}

describe('picking', () => {
  test('a pick has its size, and a name only where that means something', async () => {
    const bytes = Buffer.alloc(1234);
    expect(await pick({ name: 'Lamp.jpg', bytes })).toMatchObject({
      bytes: 1234,
      name: Platform.OS === 'android' ? 'Lamp.jpg' : undefined,
    });
  });

  test('closing the picker and having no camera are told apart', async () => {
    expect(await pickPhotos('camera', 1)).toEqual({ status: 'cancelled' });
    phone.photos.fail('camera_unavailable');
    expect(await pickPhotos('camera', 1)).toEqual({ status: 'no-camera' });
  });

  test('only iOS asks for the camera, and a refusal is a result', async () => {
    phone.permissions.refuse('camera');
    phone.photos.choose({});
    const { status } = await pickPhotos('camera', 1);
    expect(status).toBe(Platform.OS === 'ios' ? 'denied' : 'picked');
  });
});

describe('keeping', () => {
  test.each([
    [3000, 4000, 1200, 1600],
    [640, 480, 640, 480],
  ])('%i × %i is kept at %i × %i', async (width, height, ...kept) => {
    const photo = await measure(await keepPhoto(await pick({ width, height })));
    expect([photo.width, photo.height]).toEqual(kept);
  });

  test.each([
    ['chair.jpg', 'image/jpeg'],
    ['sticker.png', 'image/png'],
    ['sticker.webp', 'image/png'],
  ])('%s is sent as %s', async (file, type) => {
    const name = await keepPhoto(
      await pick({ name: file, width: 9, height: 9 }),
    );
    expect(name).not.toContain('/');
    expect(await keptPhotoPart(name)).toEqual({
      uri: expect.stringMatching(/^file:\/\/\//),
      name,
      type,
    });
  });

  test('a file that is no picture is refused', async () => {
    const photo = await pick({ bytes: Buffer.from('not a picture') });
    await expect(keepPhoto(photo)).rejects.toThrow();
  });

  test('a removed photo is gone, and removing it again is harmless', async () => {
    const name = await keepPhoto(await pick({}));
    await removeKeptPhoto(name);
    await removeKeptPhoto(name);
    expect(await keptPhotoPart(name)).toBeUndefined();
  });
});
