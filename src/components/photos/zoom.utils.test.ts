import '#domain/testing/seed';
import fc from 'fast-check';
import { keepInFrame, sizeWithin, WHOLE_PHOTO, zoomAbout } from './zoom.utils';

const FRAME = { width: 390, height: 844 };

const between = (min, max) => fc.double({ min, max, noNaN: true });
const pinches = fc.array(
  fc.record({
    factor: between(0.2, 4),
    x: between(0, FRAME.width),
    y: between(0, FRAME.height),
  }),
);

const spotUnder = ({ x, y }, zoom) => [
  (x - FRAME.width / 2 - zoom.x) / zoom.scale,
  (y - FRAME.height / 2 - zoom.y) / zoom.scale,
];

test('what is under the fingers stays under them', () => {
  fc.assert(
    fc.property(pinches, steps => {
      let zoom = WHOLE_PHOTO;
      for (const { factor, ...fingers } of steps) {
        const spot = spotUnder(fingers, zoom).map(each => expect.closeTo(each));
        zoom = zoomAbout(zoom, factor, fingers, FRAME);
        expect(spotUnder(fingers, zoom)).toEqual(spot);
      }
    }),
  );
});

test('a zoomed panorama slides sideways to its edge, and not up or down', () => {
  const panorama = sizeWithin(FRAME, 4);
  const dragged = { scale: 3, x: -5000, y: 300 };
  expect(keepInFrame(dragged, panorama, FRAME)).toEqual({
    scale: 3,
    x: -FRAME.width,
    y: 0,
  });
});
