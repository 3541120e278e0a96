import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { launchApp } from '../testing/app';
import { phone } from '../testing/phone';
import { realServer } from '../testing/server';

const server = realServer();
let seller, shopper;

beforeEach(async () => {
  seller = await server.register('Sample seller');
  shopper = await server.register('Sample shopper');
  await shopper.call('follow', { body: { sellerId: seller.session.user.id } });
  phone.location.allowAt(server.townCentre);
});

async function listItem(owner, title) {
  const photos = [await server.uploadPhoto(owner)];
  const details = { priceCents: 500, category: 'home', condition: 'good' };
  const body = { title, photos, ...details, ...server.townCentre };
  return owner.call('createItem', { body });
}

/** Gives each screen something to show. Each path comes with words found there. */
async function furnishScreens() {
  const { address } = server.houses.downtown;
  const sale = await server.postSale(seller, {
    ...address,
    title: 'Attic clear-out',
  });
  await server.postSale(shopper, { title: 'My own sale' });
  const item = await listItem(seller, 'Brass lamp');
  const target = { targetType: 'sale', targetId: sale.id };
  await shopper.call('addFavorite', { body: target });
  await shopper.call('createReport', { body: { ...target, reason: 'spam' } });
  const thread = await shopper.call('openThread', {
    body: { subjectType: 'item', subjectId: item.id },
  });
  await server.makeAdmin(shopper);

  return {
    Map: ['map', 'Attic clear-out'],
    Listings: ['listings', 'Brass lamp'],
    Post: ['post', 'What are you selling?'],
    Saved: ['saved', 'Plan route'],
    Inbox: ['inbox', 'No messages yet'],
    Onboarding: ['welcome', 'Yard sales near you'],
    ResetPassword: [`reset-password?token=${randomUUID()}`, 'Reset password'],
    SaleDetail: [`sale/${sale.id}`, 'Message seller'],
    SaleForm: ['post/sale', 'New yard sale'],
    ItemDetail: [`item/${item.id}`, 'Condition'],
    ItemForm: ['post/item', 'New item'],
    PlanRoute: ['saved/route', /Arrive at/],
    Thread: [`thread/${thread.id}`, 'Say hello'],
    Notifications: ['inbox/notifications', /from Sample seller/],
    Profile: ['profile', 'Sign out'],
    EditProfile: ['profile/edit', 'Edit profile'],
    ChangePassword: ['profile/password', 'Change password'],
    MyPosts: ['profile/posts', 'My own sale'],
    BlockedUsers: ['profile/blocked', 'You haven’t blocked anyone'],
    SellerProfile: [`seller/${sale.sellerId}`, 'Following'],
    Report: [`report/item/${item.id}`, 'Send report'],
    Moderation: ['admin', 'Hide content'],
    Privacy: ['privacy', 'Prohibited goods'],
  };
}

function returnToInbox() {
  if (Platform.OS === 'ios') {
    phone.otherApps.sendLink('yardsale://inbox');
  } else {
    phone.system.pressBack();
  }
}

test('someone who signs in is still signed in after a restart, even offline', async () => {
  phone.otherApps.sendLinkWhileClosed('yardsale://sign-in');
  const app = await launchApp();
  await app.type('Email', shopper.email);
  await app.type('Password', shopper.password);
  await app.tap('Sign in');
  await app.screen.findByText('Sales near you');

  phone.network.goOffline();
  phone.otherApps.sendLinkWhileClosed('yardsale://profile');
  const restarted = await launchApp();
  expect(await restarted.screen.findByText('Sample shopper')).toBeDefined();
});

test("every other screen opens from its link, and Android's Back leaves it", async () => {
  const screens = await furnishScreens();
  const app = await launchApp({ as: shopper });
  const { Tabs, ...stacked } = require('../navigation/links').LINKS.config
    .screens;
  expect([...Object.keys(screens), 'SignIn'].sort()).toEqual(
    Object.keys({ ...Tabs.screens, ...stacked }).sort(),
  );

  for (const [name, [path, words]] of Object.entries(screens)) {
    phone.otherApps.sendLink(`yardsale://${path}`);
    await app.screen.findAllByText(words);
    expect(app.strayText()).toEqual([]);

    if (name in stacked) {
      returnToInbox();
      await app.screen.findAllByText('No messages yet');
    }
  }
  expect(phone.system.leftByBack).toBe(false);
});
