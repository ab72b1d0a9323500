/**
 * Returns `[x, y, width, height]` around the pixels for which `isIncluded(offset)` holds, padded
 * and clamped to the image, or null if there are fewer than `minCount`.
 */
export function findPixelRect(
  { width, height },
  isIncluded,
  { padding, minCount },
) {
  let [left, top, right, bottom, count] = [width, height, 0, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (isIncluded((y * width + x) * 4)) {
        left = Math.min(left, x);
        top = Math.min(top, y);
        right = Math.max(right, x + 1);
        bottom = Math.max(bottom, y + 1);
        count += 1;
      }
    }
  }
  const [x, y] = [Math.max(0, left - padding), Math.max(0, top - padding)];
  return count < minCount
    ? null
    : [
        x,
        y,
        Math.min(width, right + padding) - x,
        Math.min(height, bottom + padding) - y,
      ];
}

export function cropPixels(pixels, imageWidth, [x, y, width, height]) {
  const cropped = new Float32Array(width * height * 4);
  for (let row = 0; row < height; row++) {
    const start = ((y + row) * imageWidth + x) * 4;
    cropped.set(pixels.subarray(start, start + width * 4), row * width * 4);
  }
  return cropped;
}
