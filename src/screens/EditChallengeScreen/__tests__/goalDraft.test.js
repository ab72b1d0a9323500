import fs from 'node:fs';
import path from 'node:path';
import { challengeTemplateSchema } from '../../../validation/challengeTemplateSchema';
import { pickValues } from '../formValues';
import {
  convertToDraft,
  createDraft,
  getChoiceTitles,
  parseDraft,
} from '../goalDraft';

const LIBRARY_DIRECTORY = path.join(
  __dirname,
  '../../../../server/shapeshore/challenges/library',
);
const TEMPLATES = fs
  .readdirSync(LIBRARY_DIRECTORY)
  .filter(name => name.endsWith('.json'))
  .map(name =>
    JSON.parse(fs.readFileSync(path.join(LIBRARY_DIRECTORY, name), 'utf8')),
  );

test('every library goal passes through the form unchanged', () => {
  for (const { module, criteria } of TEMPLATES) {
    for (const { text, rule } of criteria) {
      const draft = convertToDraft({ text, rule }, module);
      expect(parseDraft(draft, module).criterion).toEqual({ text, rule });
    }
  }
});

test('every library template is valid in the form', () => {
  for (const {
    person: { label, quote },
    ...template
  } of TEMPLATES) {
    const values = pickValues({ ...template, person: { label, quote } });
    expect(challengeTemplateSchema.validate(values).error).toBeUndefined();
  }
});

test('a goal that the module cannot check invalidates the template', () => {
  const values = {
    module: 'character',
    criteria: Array(3).fill({ rule: { type: 'connected' } }),
  };
  const { error } = challengeTemplateSchema.validate(values, {
    abortEarly: false,
  });
  expect(error.details.map(detail => detail.path[0])).toContain('criteria');
});

test.each([
  ['size', {}, 'min'],
  ['size', { min: '9', max: '3' }, 'max'],
  ['size', { min: '65' }, 'min'],
  ['flatBase', { minArea: '2.5' }, 'minArea'],
  ['flatBase', {}, 'minArea'],
  ['partUsed', {}, 'partIds'],
  ['manual', {}, 'text'],
])('a %s draft with %j has an error in %s', (type, fields, expectedName) => {
  const { criterion, errors } = parseDraft(
    { ...createDraft(type), ...fields },
    'blocker',
  );
  expect(criterion).toBeNull();
  expect(Object.keys(errors)).toEqual([expectedName]);
});

test('a locked part is not offered', () => {
  const titles = getChoiceTitles('partIds', { kind: 'accessories' });
  expect(titles).toHaveProperty('backpack');
  expect(titles).not.toHaveProperty('jetpack');
});
