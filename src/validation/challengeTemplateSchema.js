import Joi from 'joi';
import {
  isRuleSupported,
  MAX_CRITERION_COUNT,
  MIN_CRITERION_COUNT,
} from '../config/challengeRules';
import { strings } from '../translations';
import { createTextSchema } from './createTextSchema';

const { form: text, goal: goalText } = strings.admin;

const createRequiredText = maxLength =>
  createTextSchema({
    maxLength,
    tooShortMessage: text.required,
    tooLongMessage: text.tooLong(maxLength),
  });

export const criterionTextSchema = createRequiredText(120);

function checkRuleTypes(criteria, helpers) {
  const [{ module }] = helpers.state.ancestors;
  return criteria.every(({ rule }) => isRuleSupported(rule, module))
    ? criteria
    : helpers.message(goalText.unsupported);
}

export const challengeTemplateSchema = Joi.object({
  title: createRequiredText(32),
  brief: createRequiredText(140),
  curriculumTag: createRequiredText(32),
  module: Joi.string(),
  difficulty: Joi.string(),
  illustrationPath: Joi.string(),
  person: Joi.object({
    label: createRequiredText(40),
    quote: createRequiredText(90),
    portraitPath: Joi.string(),
  }),
  problem: createRequiredText(80),
  criteria: Joi.array()
    .min(MIN_CRITERION_COUNT)
    .max(MAX_CRITERION_COUNT)
    .custom(checkRuleTypes)
    .messages({
      'array.min': goalText.countError,
      'array.max': goalText.countError,
    }),
  ideas: Joi.array().items(
    Joi.object({ label: createRequiredText(24), icon: Joi.string() }),
  ),
  hint: createRequiredText(110),
  testPrompt: createRequiredText(90),
  exportScale: Joi.number()
    .min(0.1)
    .max(100)
    .messages({ '*': text.exportScaleError }),
  learningObjective: createRequiredText(300),
  discussionQuestions: Joi.array().items(createRequiredText(300).optional()),
});
