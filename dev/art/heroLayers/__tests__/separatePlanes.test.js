import { separatePlanes } from '../separatePlanes';

const REFERENCE_COLORS = [
  [0.4, 0.4, 0.4],
  [0.8, 0.6, 0.4],
];
const STEP = 0.2;

/** A pixel that is 40% of one tint, 30% of another and partly a fixed colour. */
function renderPixel([first, second], alpha) {
  const rgb = [0.1, 0.05, 0].map(
    (fixed, index) => fixed + 0.4 * first[index] + 0.3 * second[index],
  );
  return Float32Array.from([...rgb, 1], value => value * alpha);
}

function compositePixel({ masks, shade }, colors) {
  const planes = [
    ...masks.map((mask, index) => [...colors[index], mask[3] / 255]),
    Array.from(shade, byte => byte / 255),
  ];
  return planes.reduce(
    (below, [red, green, blue, alpha]) =>
      [red, green, blue, 1].map(
        (value, index) => value * alpha + below[index] * (1 - alpha),
      ),
    [0, 0, 0, 0],
  );
}

test.each([1, 0.5])('planes reproduce other colours at alpha %d', alpha => {
  const tints = REFERENCE_COLORS.map((color, index) => ({
    color,
    step: STEP,
    pixels: renderPixel(
      REFERENCE_COLORS.with(
        index,
        color.map(value => value + STEP),
      ),
      alpha,
    ),
  }));
  const colors = [
    [1, 0.2, 0],
    [0.1, 0.3, 0.9],
  ];

  const planes = separatePlanes(renderPixel(REFERENCE_COLORS, alpha), tints);

  expect(compositePixel(planes, colors)).toEqual(
    Array.from(renderPixel(colors, alpha), value => expect.closeTo(value, 2)),
  );
});
