import { Platform } from 'react-native';
import { phone } from '../testing/phone';
import { push } from './push.service';

const notice = { id: 'n1', title: 'New item', body: 'Lamp', link: '/item/1' };

function nextOpenedLink(service) {
  let stop;
  return new Promise(resolve => {
    stop = service.onOpen(resolve);
  }).finally(() => stop());
}

test('nothing is shown to someone who said no', async () => {
  phone.permissions.refuse('notifications');
  expect(await push.register()).toBe(false);
  await push.show(notice);
  expect(phone.notifications.shown()).toEqual([]);
});

describe('with permission', () => {
  beforeEach(() => push.register());

  test('a tap opens the link, even if it came before anyone listened', async () => {
    await push.show(notice);
    phone.notifications.tap(phone.notifications.shown()[0]);
    expect(await nextOpenedLink(push)).toBe('/item/1');
  });

  test('a silent notice replaces the first without a sound', async () => {
    await push.show(notice);
    await push.show({ ...notice, body: '2 new posts', silent: true });
    expect(phone.notifications.shown()).toMatchObject([
      {
        body: '2 new posts',
        ...Platform.select({
          android: { android: { channelId: 'silent-activity' } },
          ios: { ios: { foregroundPresentationOptions: { sound: false } } },
        }),
      },
    ]);
  });

  test('what people typed is never read as markup', async () => {
    await push.show({ ...notice, body: '<b>Pots</b> & pans' });
    expect(phone.notifications.shown()[0].body).toBe(
      Platform.select({
        android: '&lt;b>Pots&lt;/b> &amp; pans',
        ios: '<b>Pots</b> & pans',
      }),
    );
  });

  test('a reminder can be scheduled, even for now, and withdrawn', async () => {
    await push.schedule(notice, 0);
    expect(await push.scheduled()).toEqual(['n1']);
    await push.cancel('n1');
    expect(await push.scheduled()).toEqual([]);
  });

  test('the tap that starts the app opens its link', async () => {
    await push.show(notice);
    phone.notifications.tapWhileClosed(phone.notifications.shown()[0]);
    jest.resetModules();
    expect(await nextOpenedLink(require('./push.service').push)).toBe(
      '/item/1',
    );
  });
});
