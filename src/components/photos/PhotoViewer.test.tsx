import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import '../../libs/i18n/i18n';
import { PhotoViewer } from './PhotoViewer';

const PHOTOS = ['a', 'b', 'c'].map(name => ({ url: `file:///${name}.jpg` }));

const pager = () => screen.UNSAFE_getByType('PagerView');
const swipeTo = position =>
  fireEvent(pager(), 'pageSelected', { nativeEvent: { position } });

function doubleTapFirstPhoto() {
  const [{ props }] = screen.UNSAFE_getAllByType(GestureDetector);
  const gestures = props.gesture.toGestureArray();
  fireGestureHandler(gestures.find(({ config }) => config.numberOfTaps === 2));
}

test('the viewer closes on the photo that it was turned to', () => {
  const onClose = jest.fn();
  render(<PhotoViewer photos={PHOTOS} initialPage={1} onClose={onClose} />);
  expect(screen.getByRole('img')).toHaveAccessibleName('Photo 2 of 3');

  swipeTo(2);
  expect(screen.getByText('3 / 3')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledWith(2);
});

test('a zoomed photo keeps swipes to itself', async () => {
  render(<PhotoViewer photos={PHOTOS} onClose={jest.fn()} />);
  const takesSwipes = () => pager().props.scrollEnabled;
  expect(takesSwipes()).toBe(true);

  doubleTapFirstPhoto();
  await waitFor(() => expect(takesSwipes()).toBe(false), { timeout: 30_000 });
});
