import { IDENTITY_ZOOM, panBy, zoomAround } from '@/lib/domain/zoom';

const SIZE = { width: 400, height: 600 };

it('keeps the point under the fingers where it is', () => {
  expect(zoomAround(IDENTITY_ZOOM, 2, { x: 100, y: 500 }, SIZE)).toEqual({
    scale: 2,
    x: 100,
    y: -200,
  });
});

it('gives the same result in two steps as in one', () => {
  const focus = { x: 50, y: 120 };

  expect(zoomAround(zoomAround(IDENTITY_ZOOM, 2, focus, SIZE), 2, focus, SIZE)).toEqual(
    zoomAround(IDENTITY_ZOOM, 4, focus, SIZE),
  );
});

it('stops at the normal size when pinching out', () => {
  const { scale, x, y } = zoomAround({ scale: 2, x: 90, y: -40 }, 0.1, { x: 0, y: 0 }, SIZE);

  expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
});

it('stops a pan at the edges of the page', () => {
  expect(panBy({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, SIZE)).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});
