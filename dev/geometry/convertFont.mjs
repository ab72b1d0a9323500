import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import opentype from 'opentype.js';
import { CubicBezierCurve, QuadraticBezierCurve, Vector2 } from 'three';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
);

export const FONT_INPUT_PATHS = [fileURLToPath(import.meta.url), FONT_PATH];

/** First and last code points: Latin with its accented letters, and common punctuation. */
const CODE_POINT_RANGES = [
  [0x20, 0x7e],
  [0xa1, 0xac],
  [0xae, 0x24f],
  [0x1e00, 0x1eff],
  [0x2013, 0x2026],
  [0x20ac, 0x20ac],
];
/** In font units, of which an em has 1,000. */
const CURVE_TOLERANCE = 4;
const POINTS_PER_CURVE = 8;

function createCurve(start, { type, x, y, x1, y1, x2, y2 }) {
  const end = new Vector2(x, y);
  return type === 'Q'
    ? new QuadraticBezierCurve(start, new Vector2(x1, y1), end)
    : new CubicBezierCurve(
        start,
        new Vector2(x1, y1),
        new Vector2(x2, y2),
        end,
      );
}

function flattenPath({ commands }) {
  const contours = [];
  for (const command of commands) {
    const contour = contours.at(-1);
    if (command.type === 'M') {
      contours.push([new Vector2(command.x, command.y)]);
    } else if (command.type === 'L') {
      contour.push(new Vector2(command.x, command.y));
    } else if (command.type !== 'Z') {
      const curve = createCurve(contour.at(-1), command);
      contour.push(...curve.getPoints(POINTS_PER_CURVE).slice(1));
    }
  }
  return contours;
}

function convertGlyph({ CrossSection, triangulate }, glyph) {
  const outline = CrossSection.nonZero(flattenPath(glyph.path));
  const simplifiedOutline = outline.simplify(CURVE_TOLERANCE);
  const polygons = simplifiedOutline
    .toPolygons()
    .map(polygon => polygon.map(point => point.map(Math.round)));
  outline.delete();
  simplifiedOutline.delete();
  const xValues = polygons.flat().map(([x]) => x);
  return {
    advance: glyph.advanceWidth,
    minX: xValues.length > 0 ? Math.min(...xValues) : 0,
    maxX: xValues.length > 0 ? Math.max(...xValues) : 0,
    contours: polygons.map(polygon => polygon.flat()),
    triangles: triangulate(polygons).flat(),
  };
}

/** Returns the triangulated, overlap-free glyphs that src/modeling/solid/text.js reads. */
export function convertFont(manifoldModule) {
  const font = opentype.parse(new Uint8Array(readFileSync(FONT_PATH)).buffer);
  const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) =>
      String.fromCodePoint(first + offset),
    ),
  ).filter(character => font.charToGlyphIndex(character) > 0);
  return {
    glyphs: Object.fromEntries(
      characters.map(character => [
        character,
        convertGlyph(manifoldModule, font.charToGlyph(character)),
      ]),
    ),
    replacementGlyph: convertGlyph(manifoldModule, font.glyphs.get(0)),
  };
}
