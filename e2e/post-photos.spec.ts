import { PHOTOS } from '#domain/limits';
import { chunk } from 'es-toolkit';
import sharp from 'sharp';
import {
  claimingSize,
  downloadPhoto,
  lookAlike,
  metadataIn,
  NO_REAL_PHOTOS,
  realPhotoPaths,
} from '../server/testing/photos';
import { makePhoto, readSale } from '../server/testing/sales';
import { button } from './support/controls';
import {
  addPhotos,
  describeSale,
  onlySaleOf,
  photoFiles,
  publish,
  test,
  uploadedTiles,
  widthsOf,
} from './support/sale-form';
import { expect } from './support/test';

test('one upload fails and is retried, and keeps its place', async ({
  seller,
  openForm,
}) => {
  const page = await openForm();
  const json = {
    error: { code: 'internal', message: 'Something went wrong.' },
  };
  await page.route('**/media', route => route.fulfill({ status: 500, json }), {
    times: 1,
  });
  await addPhotos(page, photoFiles(101, 102, 103));
  await describeSale(page);
  await expect(uploadedTiles(page)).toHaveCount(2);
  await expect(button(page, '1 photo failed to upload')).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();

  await button(page, /^Retry photo/).click();
  await publish(page);
  expect(widthsOf(await onlySaleOf(seller))).toEqual([101, 102, 103]);
});

test('photos are picked, dropped and pasted, refused alone, and reordered', async ({
  seller,
  openForm,
}) => {
  const page = await openForm();
  const [first, second] = await photoFiles(101, 102);
  const huge = {
    ...first,
    name: 'huge.jpg',
    buffer: Buffer.alloc(PHOTOS.maxBytes + 1),
  };
  const notes = { ...first, name: 'notes.jpg', buffer: Buffer.from('A lamp') };
  const png = await sharp(first.buffer).png().toBuffer();
  const vast = {
    name: 'vast.png',
    mimeType: 'image/png',
    buffer: claimingSize(png, 20_000, 20_000),
  };
  const cut = {
    ...first,
    name: 'cut.jpg',
    buffer: (await makePhoto({ width: 1000 })).subarray(0, -100),
  };
  await addPhotos(page, [first, huge, notes, vast, cut, second]);
  await expect(page.getByRole('alert')).toHaveText(
    [
      'huge.jpg is larger than 8 MB.',
      'notes.jpg couldn’t be read as a photo.',
      'vast.png has too many pixels.',
      'cut.jpg couldn’t be read as a photo.',
    ].join(' '),
  );

  for (const [type, width] of Object.entries({ drop: 103, paste: 104 })) {
    await page.evaluate(handOver, [type, [...(await makePhoto({ width }))]]);
  }
  const tiles = uploadedTiles(page);
  await expect(tiles).toHaveCount(4);

  await tiles.nth(2).dragTo(tiles.nth(0), { steps: 10, force: true });
  await tiles.nth(3).click();
  await button(page, 'Make it the cover').click();
  await button(page, 'Remove photo 4').click();
  await describeSale(page);
  await publish(page);
  expect(widthsOf(await onlySaleOf(seller))).toEqual([104, 103, 101]);
});

/** Runs in the page. */
function handOver([type, bytes]) {
  const transfer = new DataTransfer();
  transfer.items.add(new File([new Uint8Array(bytes)], `${type}.jpg`));
  window.dispatchEvent(
    type === 'drop'
      ? new DragEvent(type, { dataTransfer: transfer })
      : new ClipboardEvent(type, { clipboardData: transfer }),
  );
}

test('photos from real cameras come out upright and with no metadata', async ({
  server,
  seller,
  openForm,
}) => {
  test.skip(realPhotoPaths.length === 0, NO_REAL_PHOTOS);
  const upright = realPhotoPaths.find(path => path.includes('Landscape_1'));

  for (const paths of chunk(realPhotoPaths, PHOTOS.maxPerSale)) {
    const page = await openForm();
    await addPhotos(page, paths);
    await describeSale(page);
    await publish(page);
    const [latest] = (await seller.call('listMySales')).results;
    const { photoDetails } = await readSale(seller, latest);

    for (const [index, path] of paths.entries()) {
      const { url, width, height } = photoDetails[index];
      const photo = await downloadPhoto(server, url);
      const { autoOrient } = await sharp(path).metadata();
      expect(width / height).toBeCloseTo(
        autoOrient.width / autoOrient.height,
        2,
      );
      expect(await metadataIn(photo)).toEqual([]);
      expect(await lookAlike(photo, upright)).toBe(path.includes('Landscape'));
    }
  }
});
