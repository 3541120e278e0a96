import { callApi } from '../../services/api.service';
import { measureDrive } from './drive-times';

jest.mock('../../services/api.service');

const FROM = { lat: 0, lng: 0 };

test('drives asked for together share calls, and each gets its own answer', async () => {
  const driveTo = ({ lng }) =>
    lng % 2 ? { distanceM: lng, durationS: 60 } : null;
  callApi.mockImplementation(async (_, { body }) => ({
    results: body.to.map(driveTo),
  }));
  const places = Array.from({ length: 60 }, (_, lng) => ({ lat: 1, lng }));

  const drives = await Promise.all(places.map(to => measureDrive(FROM, to)));

  expect(drives).toEqual(places.map(driveTo));
  expect(callApi.mock.calls.map(([, { body }]) => body.to.length)).toEqual([
    50, 10,
  ]);
});

test('a failed call fails its drives instead of leaving them waiting', async () => {
  callApi.mockRejectedValue(new Error('No router'));
  await expect(measureDrive(FROM, FROM)).rejects.toThrow('No router');
});
