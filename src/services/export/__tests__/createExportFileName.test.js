import fc from 'fast-check';
import { createExportFileName } from '../createExportFileName';

describe('createExportFileName', () => {
  it.each([
    ['Moon rocket', 'Moon-rocket-45mm.stl'],
    ["Maya's cat?!", 'Mayas-cat-45mm.stl'],
    ['../boats/big: one', 'boats-big-one-45mm.stl'],
    ['Cafe\u0301 城', 'Café-城-45mm.stl'],
    ['मेरा घर', 'मेरा-घर-45mm.stl'],
    ['❤️🚀', 'design-45mm.stl'],
    ['', 'design-45mm.stl'],
  ])('names %j as %j', (title, expectedName) => {
    expect(createExportFileName(title, 45)).toBe(expectedName);
  });

  it('gives a name without reserved characters and within 255 bytes for any title', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
        title => {
          const fileName = createExportFileName(title, 999.99);
          expect(fileName).toMatch(/^[^.-][^\s/\\:*?"<>|%#]*\.stl$/);
          expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
        },
      ),
      { seed: 11 },
    );
  });
});
