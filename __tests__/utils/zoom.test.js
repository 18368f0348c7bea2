import {
  clampTransform,
  fitContent,
  MAX_SCALE,
  zoomTransform,
} from '../../src/utils/zoom';

const SIZE = { width: 300, height: 200 };
const IDENTITY = { scale: 1, x: 0, y: 0 };

test('zooming keeps the focus in place', () => {
  const focus = { x: 50, y: -20 };

  const { scale, x, y } = zoomTransform(IDENTITY, 2, focus);

  expect({ x: focus.x * scale + x, y: focus.y * scale + y }).toEqual(focus);
});

test('zooming stops at the maximum scale', () => {
  expect(zoomTransform(IDENTITY, 100, IDENTITY).scale).toBe(MAX_SCALE);
});

test('panning stops at the edges of the content', () => {
  const transform = clampTransform(
    { scale: 2, x: 999, y: -999 },
    { content: SIZE, viewport: SIZE },
  );

  expect(transform).toEqual({ scale: 2, x: 150, y: -100 });
});

test('tall content fits by its height', () => {
  expect(fitContent(SIZE, 0.5)).toEqual({ width: 100, height: 200 });
});
