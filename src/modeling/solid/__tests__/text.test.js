import { inspectStl } from '../../../../dev/modeling/inspectStl';
import {
  createShape,
  createShaperScene,
} from '../../../../dev/modeling/sampleSolids';
import { createStlExport, runAllSteps } from '../../export';
import font from '../generated/font.json';
import { splitShells } from '../shells';
import {
  createTextSurface,
  findMissingGlyphs,
  getTextAspectRatio,
  normalizeText,
} from '../text';

test('accented Latin letters have glyphs, composed or not', () => {
  expect(findMissingGlyphs('Zoë Siân Łukasz Ŵyn Çağla Nguyễn e\u0301')).toEqual(
    [],
  );
});

test('each character without a glyph is named once', () => {
  expect(findMissingGlyphs('a猫😀猫')).toEqual(['猫', '😀']);
});

test('a character without a glyph is drawn as a box', () => {
  expect(splitShells(createTextSurface('a猫'))).toHaveLength(2);
});

test('normalizeText composes accents and collapses white space', () => {
  expect(normalizeText(' Zoe\u0308 \n B ')).toBe('Zoë B');
});

test.each([
  ['l', 0],
  ['e', 1],
  ['B', 2],
])('"%s" has %i counters', (text, counterCount) => {
  const { positions, indices } = createTextSurface(text);
  const eulerCharacteristic = positions.length / 3 - indices.length / 6;
  expect(1 - eulerCharacteristic / 2).toBe(counterCount);
});

test('the aspect ratio grows with the text', () => {
  expect(getTextAspectRatio('I')).toBeLessThan(0.3);
  expect(getTextAspectRatio('WWW')).toBeGreaterThan(4);
});

test('every glyph exports without defects', () => {
  const text = Object.keys(font.glyphs).join('');
  const node = createShape('text', [0, 0, 0], [1000, 3, 2], { text });
  const bytes = runAllSteps(createStlExport(createShaperScene([node])));
  expect(inspectStl(bytes).defects).toEqual([]);
});
