import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import Joi from 'joi';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { EXAMPLES_BY_SLUG } from '../examples';
import { LIBRARY_DIRECTORY, readTemplateEntries } from '../readTemplates';
import { SOLID_SLUGS } from '../solutions';

const ILLUSTRATION_SIZE = 640;
const MAX_ILLUSTRATION_BYTES = 42 * 1024;

const createText = maxLength => Joi.string().trim().max(maxLength);
const createReferenceList = itemSchema =>
  Joi.array().items(itemSchema.optional()).min(1).unique();
const idSchema = Joi.string().pattern(/^[a-z]+(-[a-z]+)*$/);

const templateSchema = Joi.object({
  slug: idSchema,
  title: createText(32),
  module: Joi.valid('blocker', 'shaper', 'character'),
  difficulty: Joi.valid('easy', 'medium', 'hard'),
  curriculumTag: createText(12),
  brief: createText(140),
  person: {
    portraitId: idSchema,
    label: createText(24),
    quote: createText(90),
  },
  problem: createText(80),
  ideas: Joi.array()
    .items({ id: idSchema, label: createText(24), icon: Joi.string() })
    .length(3)
    .unique('id'),
  hint: createText(110),
  testPrompt: createText(90),
  criteria: Joi.array()
    .items({
      id: idSchema,
      text: createText(32),
      rule: Joi.object().allow(null),
    })
    .min(3)
    .max(5)
    .unique('id'),
  exportScale: Joi.number().positive(),
  curriculum: {
    england: createReferenceList(
      Joi.valid('Design', 'Make', 'Evaluate', 'Technical knowledge'),
    ),
    australia: createReferenceList(
      Joi.string().pattern(/^AC9TDE([46]P0[1-5]|4K0[12])$/),
    ),
    ngss: createReferenceList(
      Joi.string().pattern(/^(3-5-ETS1-[1-3]|MS-ETS1-[1-4])$/),
    ),
  },
  learningObjective: Joi.string(),
  discussionQuestions: Joi.array().items(Joi.string()).length(3).unique(),
}).prefs({ presence: 'required', convert: false, abortEarly: false });

const templateEntries = readTemplateEntries();
const templates = templateEntries.map(([, template]) => template);

describe.each(templateEntries)('%s', (slug, template) => {
  const measuredCriteria = template.criteria.filter(({ rule }) => rule);

  test('follows the file format', () => {
    expect(templateSchema.validate(template).error).toBeUndefined();
    expect(template.slug).toBe(slug);
  });

  test('uses icons of the installed font', () => {
    expect(template.ideas.filter(({ icon }) => !glyphMap[icon])).toEqual([]);
  });

  test("each criterion's text has exactly the numbers of its rule", () => {
    // A count of 1 may be written as an article.
    const isPlural = value => Number.isInteger(value) && value > 1;
    measuredCriteria.forEach(({ text, rule }) =>
      expect(new Set(text.match(/\d+/g)?.map(Number).filter(isPlural))).toEqual(
        new Set(Object.values(rule).filter(isPlural)),
      ),
    );
  });

  test('has a small square illustration', () => {
    const png = readFileSync(path.join(LIBRARY_DIRECTORY, `${slug}.png`));
    // Width and height are the first two fields of the IHDR chunk.
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
      ILLUSTRATION_SIZE,
      ILLUSTRATION_SIZE,
    ]);
    expect(png.length).toBeLessThanOrEqual(MAX_ILLUSTRATION_BYTES);
  });
});

test.each([
  ['blocker', 30],
  ['shaper', 20],
  ['character', 10],
])('%s has at least %i templates', (module, minCount) => {
  expect(
    templates.filter(template => template.module === module).length,
  ).toBeGreaterThanOrEqual(minCount);
});

test('titles are distinct', () => {
  expect(new Set(templates.map(({ title }) => title)).size).toBe(
    templates.length,
  );
});

test('the library uses all 17 rule types', () => {
  const ruleTypes = templates.flatMap(({ criteria }) =>
    criteria.flatMap(({ rule }) => rule?.type ?? []),
  );
  expect(new Set(ruleTypes).size).toBe(17);
});

test('templates and examples have the same slugs', () => {
  expect([...Object.keys(EXAMPLES_BY_SLUG), ...SOLID_SLUGS].sort()).toEqual(
    templates.map(({ slug }) => slug).sort(),
  );
});
