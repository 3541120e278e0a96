import { Platform } from 'react-native';
import { launchApp } from '../testing/app';
import { phone } from '../testing/phone';
import { realServer } from '../testing/server';

const server = realServer();

/** With the system's own picker: a wheel in a sheet, or Android's dialog. */
async function choose(app, field, value, position) {
  if (Platform.OS === 'ios') {
    await app.tap(field, 'combobox');
    const nativeEvent = { newValue: value, newIndex: position };
    app.fireEvent(app.views('RNCPicker')[0], 'change', { nativeEvent });
    app.fireEvent.press(app.screen.getByText('Done'));
  } else {
    const picker = app
      .views('RNCAndroidDialogPicker')
      .find(view => view.props.accessibilityLabel === field);
    app.fireEvent(picker, 'select', { nativeEvent: { position } });
  }
}

test('an item is listed with the native pickers, found and saved', async () => {
  const seller = await server.register('Sample seller');
  phone.location.allowAt(server.townCentre);
  phone.photos.choose({ width: 800, height: 600 });
  const app = await launchApp({ as: seller });

  await app.tap(/^Post/i, 'tab');
  await app.tap(/^Item/);
  await app.tap('Library');
  await app.type('Title', 'Brass lamp');
  const notesProps = () => app.screen.getByLabelText(/^Pickup details/).props;
  const notesBefore = notesProps();
  await app.type('Price', '1,200');
  // Rendering the notes again would have made them a new list of styles.
  expect(notesProps().style).toBe(notesBefore.style);
  await choose(app, 'Category', 'vintage', 2);
  await choose(app, 'Condition', 'fair', 4);
  await app.tap('Use my location');
  expect(app.strayText()).toEqual([]);
  await app.tap('Publish');
  await app.screen.findByText('$1,200');
  expect((await seller.call('listMyItems')).results).toMatchObject([
    { category: 'vintage', condition: 'fair' },
  ]);

  await app.tap('Back');
  await app.tap(/^Listings/i, 'tab');
  await app.tap('Save Brass lamp');
  await app.tap(/^Saved/i, 'tab');
  await app.tap('Items', 'tab');
  await app.screen.findByRole('button', { name: /^Brass lamp · \$1,200/ });
  expect(app.strayText()).toEqual([]);
});
