import { applyColorMatrix, type ColorMatrix } from '../colorMatrix';

const DOUBLE_RED: ColorMatrix = [
  [2, 0, 0, 0],
  [0, 1, 0, 0],
  [0, 0, 1, -10],
];

function buildRow(bytes: ArrayLike<number>, channelOrder = 'RGBA') {
  const width = bytes.length / channelOrder.length;
  return { bytes: new Uint8ClampedArray(bytes), width, height: 1, channelOrder };
}

test.each([
  ['RGBA', [10, 20, 30, 255], [20, 20, 20, 255]],
  ['BGRA', [50, 20, 10, 255], [40, 20, 20, 255]],
  ['ARGB', [255, 10, 20, 50], [255, 20, 20, 40]],
  ['RGB', [10, 20, 50], [20, 20, 40]],
])('honours the channel order %s', async (channelOrder, input, expected) => {
  const pixels = buildRow(input, channelOrder);

  await applyColorMatrix(pixels, DOUBLE_RED);

  expect([...pixels.bytes]).toEqual(expected);
});

test('clamps each channel to the range of a byte', async () => {
  const pixels = buildRow([200, 0, 5, 255]);

  await applyColorMatrix(pixels, DOUBLE_RED);

  expect([...pixels.bytes]).toEqual([255, 0, 0, 255]);
});

test('rejects an unknown channel order', async () => {
  await expect(applyColorMatrix(buildRow([], 'unknown'), DOUBLE_RED)).rejects.toThrow(
    'received unknown',
  );
});

test('transforms each pixel of a large image exactly once', async () => {
  const pixels = buildRow(new Uint8Array(600_000).fill(30));

  await applyColorMatrix(pixels, DOUBLE_RED);

  expect(new Set(pixels.bytes.filter((_, index) => index % 4 === 0))).toEqual(new Set([60]));
});

test('lets other tasks run before a large image is finished', async () => {
  const events: (number | string)[] = [];
  setTimeout(() => events.push('other task'));

  await applyColorMatrix(buildRow(new Uint8Array(2 ** 19)), DOUBLE_RED, fraction =>
    events.push(fraction),
  );

  expect(events).toEqual([0.5, 'other task', 1]);
});
