import {
  createLetterFGrid,
  createScene,
} from '../../../dev/modeling/sampleGrids';
import {
  createEmptyScene,
  getSceneBoundsMm,
  MAX_SCENE_BYTES,
  parseScene,
  SceneError,
  serializeScene,
} from '../scene';

const createText = fields =>
  JSON.stringify({ ...createEmptyScene('blocker'), ...fields });

function getParseError(text) {
  try {
    parseScene(text);
  } catch (error) {
    return error;
  }
  return null;
}

test('a scene survives serialising and parsing', () => {
  const scene = createScene(createLetterFGrid(), 2.5);
  expect(parseScene(serializeScene(scene))).toEqual(scene);
});

test('every truncation of a scene file is a SceneError', () => {
  const text = serializeScene(createScene(createLetterFGrid()));
  for (let length = 0; length < text.length; length++) {
    expect(getParseError(text.slice(0, length))).toBeInstanceOf(SceneError);
  }
});

test.each([
  [{ formatVersion: '1' }, 'formatVersion'],
  [{ formatVersion: 0 }, 'formatVersion'],
  [{ module: 'constructor' }, 'module'],
  [{ exportScale: 0 }, 'exportScale'],
  [{ exportScale: '2' }, 'exportScale'],
  [{ exportScale: null }, 'exportScale'],
  [{ palette: ['#FFFFFF'] }, 'palette'],
  [{ palette: new Array(16).fill('red') }, 'palette[0]'],
  [{ voxelRuns: undefined }, 'voxelRuns'],
  [{ voxelRuns: [null] }, 'voxelRuns[0]'],
  [
    { voxelRuns: [[17, 1]] },
    'colorIndex must be an integer in [0, 16], got 17',
  ],
  [{ voxelRuns: [[-1, 1]] }, 'colorIndex'],
  [{ voxelRuns: [['1', 1]] }, 'colorIndex'],
  [{ voxelRuns: [[1, 0]] }, 'length'],
  [{ voxelRuns: [[1, 1.5]] }, 'length'],
  [{ voxelRuns: [[1, 262145]] }, 'total length'],
])('%j is invalid and the error names the field', (fields, expectedText) => {
  expect(getParseError(createText(fields))).toMatchObject({
    code: 'scene_invalid',
    message: expect.stringContaining(expectedText),
  });
});

test.each(['null', '[]', '7', undefined])('%s is not a scene', text => {
  expect(getParseError(text).code).toBe('scene_invalid');
});

test('a newer version is reported before its unknown content', () => {
  const error = getParseError('{"formatVersion":2,"module":"sculptor"}');
  expect(error.code).toBe('scene_version_unsupported');
});

test('the size limit is inclusive', () => {
  const text = createText({}).padEnd(MAX_SCENE_BYTES);
  expect(getParseError(text)).toBeNull();
  expect(getParseError(`${text} `).code).toBe('scene_too_large');
});

test('the size limit counts UTF-8 bytes', () => {
  const text = createText({ note: 'é'.repeat(MAX_SCENE_BYTES / 2) });
  expect(getParseError(text).code).toBe('scene_too_large');
});

test('a scene that could not be opened again is not serialised', () => {
  const scene = { ...createEmptyScene('blocker'), exportScale: NaN };
  expect(() => serializeScene(scene)).toThrow(SceneError);
});

test('a scene of only empty runs has no size', () => {
  const scene = parseScene(createText({ voxelRuns: [[0, 10]] }));
  expect(getSceneBoundsMm(scene)).toEqual({ x: 0, y: 0, z: 0 });
});

test('the size includes the export scale', () => {
  expect(getSceneBoundsMm(createScene(createLetterFGrid(), 2))).toEqual({
    x: 6,
    y: 10,
    z: 2,
  });
});
