/** Below this coverage a pixel has no colour of its own. */
const EPSILON = 0.02;
const RGB = [0, 1, 2];

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

/** Returns each tint's share of one pixel: the pixel's change per unit change of that colour. */
function measureWeights(base, tints, offset) {
  const weights = tints.map(({ pixels, step }) => {
    const change = sumValues(
      RGB.map(index => pixels[offset + index] - base[offset + index]),
    );
    const weight = change / (3 * step);
    return weight < EPSILON ? 0 : weight;
  });
  const alpha = base[offset + 3];
  const total = sumValues(weights);
  // The shade image can only darken or cover the masks, which limits their weight in a highlight.
  let scale = Math.min(1, alpha / total);
  for (const index of RGB) {
    const value = base[offset + index];
    const tinted = sumValues(
      weights.map((weight, tint) => weight * tints[tint].color[index]),
    );
    scale = Math.min(scale, value / tinted, (alpha - value) / (total - tinted));
  }
  return weights.map(weight => (weight > 0 ? weight * Math.max(0, scale) : 0));
}

/**
 * Splits a rendering into one alpha mask per tint and a shade image. Tinting the masks and
 * stacking them, in order, under the shade image gives the rendering in any colours.
 *
 * @param {Float32Array} base Premultiplied RGBA in [0, 1], with every tint at its `color`.
 * @param {{ color: number[], step: number, pixels: Float32Array }[]} tints `pixels` is `base`
 *   with `step` added to each component of that colour.
 * @returns {{ masks: Uint8ClampedArray[], shade: Uint8ClampedArray }} straight RGBA
 */
export function separatePlanes(base, tints) {
  const shade = new Uint8ClampedArray(base.length);
  const masks = tints.map(() => new Uint8ClampedArray(base.length));
  for (let offset = 0; offset < base.length; offset += 4) {
    if (base[offset + 3] === 0) {
      continue;
    }
    const weights = measureWeights(base, tints, offset);
    const shadeAlpha = base[offset + 3] - sumValues(weights);
    for (const index of RGB) {
      const tinted = sumValues(
        weights.map((weight, tint) => weight * tints[tint].color[index]),
      );
      shade[offset + index] =
        (255 * (base[offset + index] - tinted)) / Math.max(shadeAlpha, EPSILON);
    }
    shade[offset + 3] = 255 * shadeAlpha;

    let uncovered = 1 - shadeAlpha;
    for (let tint = tints.length - 1; tint >= 0; tint--) {
      // The lowest mask continues under fixed colours, so that scaling opens no seam.
      const hiddenAlpha = tint === 0 ? 1 : 0;
      const alpha =
        uncovered < EPSILON
          ? hiddenAlpha
          : Math.min(1, weights[tint] / uncovered);
      masks[tint][offset + 3] = 255 * alpha;
      uncovered *= 1 - alpha;
    }
  }
  return { masks, shade };
}
