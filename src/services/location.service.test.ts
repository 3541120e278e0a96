import { phone } from '../testing/phone';
import { locate } from './location.service';

const point = { lat: 39.4, lng: -76.73 };

test('a fix comes with its accuracy, after one prompt', async () => {
  phone.location.moveTo(point, 2000);
  await locate('area');
  const found = { status: 'found', point, accuracyM: 2000 };
  expect(await locate('doorstep')).toEqual(found);
  expect(phone.permissions.prompts).toEqual(['location']);
});

test('a refusal is told apart from having no signal', async () => {
  expect(await locate('area')).toEqual({ status: 'unavailable' });
  phone.permissions.refuse('location');
  expect(await locate('area')).toEqual({ status: 'denied' });
});
