import { shareSchema } from '../shareSchema';

const validateFields = fields =>
  shareSchema.validate({
    title: 'Rocket',
    description: '',
    tags: [],
    tagText: '',
    classId: null,
    allowRemix: true,
    ...fields,
  });

test.each([
  ['#Space #ROBOT', ['space', 'robot']],
  [' Ice  Cream, ,café,', ['ice cream', 'café']],
  ['cat,#CAT', ['cat']],
  ['#', []],
])('the tag text %j becomes %j', (tagText, expectedTags) => {
  const { value, error } = validateFields({ tagText });
  expect(error).toBeUndefined();
  expect(value.tags).toEqual(expectedTags);
  expect(value).not.toHaveProperty('tagText');
});

test.each([
  ['title', { title: ' ab ' }],
  ['title', { title: 'a'.repeat(41) }],
  ['description', { description: 'a'.repeat(301) }],
  ['tags', { tagText: 'x' }],
  ['tags', { tagText: 'a'.repeat(21) }],
  ['tags', { tags: ['aa', 'bb', 'cc', 'dd', 'ee'], tagText: 'ff' }],
])('reports an error on %s (case %#)', (expectedField, fields) => {
  expect(validateFields(fields).error.details[0].path).toEqual([expectedField]);
});

test('counts lengths in code points', () => {
  const fields = { title: '🚀'.repeat(40), description: '🚀'.repeat(300) };
  expect(validateFields(fields).error).toBeUndefined();
});
