import vectors from '../../../server/tests/scene_vectors.json';
import { parseScene, SceneError } from '../scene';

const parseFields = fields =>
  parseScene(JSON.stringify({ formatVersion: 1, ...fields }));

test.each(Object.entries(vectors.valid))(
  'accepts %s, as the server does',
  (_, fields) => {
    expect(parseFields(fields)).toMatchObject(fields);
  },
);

test.each(Object.entries(vectors.invalid))(
  'refuses %s, as the server does',
  (_, fields) => {
    expect(() => parseFields(fields)).toThrow(SceneError);
  },
);
