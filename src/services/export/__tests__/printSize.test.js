import { findSliderIndex, parseSizeMm, SLIDER_SIZES_MM } from '../printSize';

describe('parseSizeMm', () => {
  it.each([
    ['300', 300],
    ['12.5', 12.5],
    ['12,5', 12.5],
    [' 30 mm', 30],
    ['30MM ', 30],
    ['4,5 cm', 45],
    ['12.', 12],
    ['12.3456', 12.35],
    ['1', 1],
    ['1000', 1000],
  ])('reads %j as %d mm', (text, expectedMm) => {
    expect(parseSizeMm(text)).toBe(expectedMm);
  });

  it.each([
    '',
    ' ',
    'big',
    'mm',
    '-5',
    '1e2',
    '0x10',
    '1.2.3',
    '3 0',
    '5 inches',
    'Infinity',
  ])('refuses the malformed size %j', text => {
    expect(parseSizeMm(text)).toBeNull();
  });

  it.each(['0', '0.99', '1000.01', '101 cm'])(
    'refuses the out-of-range size %j',
    text => {
      expect(parseSizeMm(text)).toBeNull();
    },
  );

  it('refuses a comma that could be a thousands separator', () => {
    expect(parseSizeMm('1,000')).toBeNull();
  });
});

describe('slider positions', () => {
  it('reaches 300 mm', () => {
    expect(SLIDER_SIZES_MM[SLIDER_SIZES_MM.length - 1]).toBe(300);
  });

  it('gives half of the travel to sizes up to 50 mm', () => {
    expect(findSliderIndex(50)).toBeGreaterThanOrEqual(
      (SLIDER_SIZES_MM.length - 1) / 2,
    );
  });

  it.each([
    [0.2, 1],
    [12.4, 12],
    [64, 65],
    [900, 300],
  ])('shows %d mm at the position of %d mm', (sizeMm, expectedMm) => {
    expect(SLIDER_SIZES_MM[findSliderIndex(sizeMm)]).toBe(expectedMm);
  });
});
