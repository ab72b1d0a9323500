import { measurePositions } from './bounds';

/**
 * In font units. `contours` are flat x, y lists with the solid on their left, and `triangles` index
 * their concatenated points.
 * @typedef {{ advance: number, minX: number, maxX: number, contours: number[][], triangles: number[] }} Glyph
 */

/** Keeps neighbouring glyphs apart, so that a line of text never intersects itself. */
const MIN_GLYPH_GAP = 20;

/** @returns {{ glyphs: Record<string, Glyph>, replacementGlyph: Glyph }} */
function loadFont() {
  return require('./generated/font.json');
}

/** Returns the form in which a text node stores what the user typed. */
export function normalizeText(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the distinct characters of `text` that the font cannot draw. */
export function findMissingGlyphs(text) {
  const { glyphs } = loadFont();
  return Array.from(new Set(normalizeText(text))).filter(
    character => !(character in glyphs),
  );
}

/** Positions the glyphs that have an outline. A missing glyph is drawn as a box. */
function layOutText(text) {
  const { glyphs, replacementGlyph } = loadFont();
  const placements = [];
  let penX = 0;
  let previousMaxX = -Infinity;
  for (const character of Array.from(normalizeText(text))) {
    const glyph = glyphs[character] ?? replacementGlyph;
    if (glyph.contours.length > 0) {
      penX = Math.max(penX, previousMaxX + MIN_GLYPH_GAP - glyph.minX);
      previousMaxX = penX + glyph.maxX;
      placements.push({ glyph, offsetX: penX });
    }
    penX += glyph.advance;
  }
  return placements;
}

/** Point `i` of the glyph becomes front vertex `2i` and back vertex `2i + 1`. */
function extrudeGlyph({ glyph, offsetX }, positions, indices) {
  const firstVertex = positions.length / 3;
  for (const contour of glyph.contours) {
    const start = positions.length / 3;
    for (let index = 0; index < contour.length; index += 2) {
      const x = contour[index] + offsetX;
      const y = contour[index + 1];
      positions.push(x, y, 0.5, x, y, -0.5);
      const front = start + index;
      const nextFront = start + ((index + 2) % contour.length);
      indices.push(front, front + 1, nextFront + 1);
      indices.push(front, nextFront + 1, nextFront);
    }
  }
  const { triangles } = glyph;
  for (let index = 0; index < triangles.length; index += 3) {
    const a = firstVertex + 2 * triangles[index];
    const b = firstVertex + 2 * triangles[index + 1];
    const c = firstVertex + 2 * triangles[index + 2];
    indices.push(a, b, c, a + 1, c + 1, b + 1);
  }
}

function extrudeText(text) {
  const positions = [];
  const indices = [];
  for (const placement of layOutText(text)) {
    extrudeGlyph(placement, positions, indices);
  }
  return { positions, indices, bounds: measurePositions(positions) };
}

/** Returns width / height of the undistorted outline of a non-blank `text`. */
export function getTextAspectRatio(text) {
  const { min, max } = extrudeText(text).bounds;
  return (max[0] - min[0]) / (max[1] - min[1]);
}

/**
 * Extrudes a non-blank `text` so that it fills the box from −0.5 to 0.5.
 * @returns {import('./primitiveMeshes').Surface}
 */
export function createTextSurface(text) {
  const { positions, indices, bounds } = extrudeText(text);
  const { min, max } = bounds;
  return {
    positions: Float32Array.from(positions, (value, index) => {
      const axis = index % 3;
      return (value - min[axis]) / (max[axis] - min[axis]) - 0.5;
    }),
    indices: Uint32Array.from(indices),
  };
}
