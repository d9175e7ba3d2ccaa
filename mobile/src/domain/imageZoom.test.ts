import { constrainZoom, initialZoom, scaleZoom, toggleZoom } from './imageZoom';

const viewport = { width: 400, height: 800 };
const centre = { x: 200, y: 400 };

test('scaling keeps the focal point stationary', () => {
  const zoom = scaleZoom(initialZoom, 2, { x: 300, y: 200 }, viewport);

  expect(zoom).toEqual({ scale: 2, x: -100, y: 200 });
});

test.each([
  [0.2, 1],
  [100, 6],
])('a factor of %d is limited to the scale %d', (factor, expectedScale) => {
  expect(scaleZoom(initialZoom, factor, centre, viewport).scale).toBe(expectedScale);
});

test('toggling enlarges an image that is not zoomed', () => {
  expect(toggleZoom(initialZoom, centre, viewport).scale).toBe(2.5);
});

test('toggling resets a zoomed image', () => {
  expect(toggleZoom({ scale: 1.2, x: 10, y: 10 }, centre, viewport)).toEqual(initialZoom);
});

test('panning stops at the edges of the image', () => {
  const zoom = constrainZoom({ scale: 2, x: 900, y: -900 }, { width: 800, height: 1200 }, viewport);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -200 });
});

test('an image stays centred on an axis that it does not overflow', () => {
  const zoom = constrainZoom({ scale: 2, x: 50, y: 50 }, { width: 800, height: 600 }, viewport);

  expect(zoom).toEqual({ scale: 2, x: 50, y: 0 });
});
