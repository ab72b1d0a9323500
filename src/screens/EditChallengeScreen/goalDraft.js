import { RULE_PARAMETERS } from '../../config/challengeRules';
import { COLOR_CHOICES, PART_CATALOG } from '../../modeling/character/catalog';
import { strings } from '../../translations';
import { criterionTextSchema } from '../../validation/challengeTemplateSchema';

const { character } = strings;
const text = strings.admin.goal;

/** The draft type of a criterion whose rule is null. */
export const MANUAL_TYPE = 'manual';

const CHOICE_DEFAULTS = {
  axis: 'height',
  shape: 'cube',
  kind: 'outfit',
  partIds: [],
  colorIds: [],
};
const MAX_BLOCK_LENGTH = 64;
const MAX_NUMBER = 9999;
/** Limits above which no design could meet the rule. */
const MAX_NUMBERS = {
  throughHole: MAX_BLOCK_LENGTH - 2,
  openCavity: MAX_BLOCK_LENGTH - 2,
  clearSpan: MAX_BLOCK_LENGTH - 2,
  shapeKindCount: 6,
  accessoryCount: 4,
};

export const listParameters = type => RULE_PARAMETERS[type] ?? [];
export const isChoiceParameter = name => name in CHOICE_DEFAULTS;

const pickTitles = (items, titles) =>
  Object.fromEntries(items.map(({ id }) => [id, titles[id]]));

/** The titles of a parameter's values, by id. A locked part is not offered: it would bar a star. */
export function getChoiceTitles(name, { type, kind }) {
  switch (name) {
    case 'axis':
      return text.axes;
    case 'shape':
      return text.shapes;
    case 'kind':
      return type === 'colorUsed'
        ? {
            hair: character.categories.hair,
            outfit: character.categories.outfit,
          }
        : character.categories;
    case 'partIds':
      return pickTitles(
        PART_CATALOG[kind].filter(part => !part.minLevel),
        character.parts[kind],
      );
    default:
      return pickTitles(COLOR_CHOICES[kind], character.colors);
  }
}

/** The sentence that states `rule`. */
export function describeRule(rule, module) {
  if (!rule) {
    return text.selfChecked;
  }
  const { type, axis, shape, kind, partIds = [], colorIds = [] } = rule;
  return text.sentences[type](rule, {
    unit: text.units[module],
    kind: character.categories[kind],
    choices: [
      text.axes[axis],
      text.shapes[shape],
      ...partIds.map(id => character.parts[kind][id]),
      ...colorIds.map(id => character.colors[id]),
    ].filter(Boolean),
  });
}

/** A draft holds numbers as typed text. Its `text` is null while it follows the rule. */
export function createDraft(type, rule = {}) {
  const entries = listParameters(type).map(name => [
    name,
    isChoiceParameter(name)
      ? rule[name] ?? CHOICE_DEFAULTS[name]
      : String(rule[name] ?? ''),
  ]);
  return { type, text: null, ...Object.fromEntries(entries) };
}

export function convertToDraft({ rule, text: criterionText }, module) {
  const isGenerated = rule && criterionText === describeRule(rule, module);
  return {
    ...createDraft(rule?.type ?? MANUAL_TYPE, rule ?? {}),
    text: isGenerated ? null : criterionText,
  };
}

function parseRule(draft, module) {
  const { type } = draft;
  const names = listParameters(type);
  const isRange = names.includes('max');
  const isBlockSize = type === 'size' && module === 'blocker';
  const maxNumber = isBlockSize
    ? MAX_BLOCK_LENGTH
    : MAX_NUMBERS[type] ?? MAX_NUMBER;
  const rule = { type };
  const errors = {};

  for (const name of names) {
    const value = draft[name];
    if (isChoiceParameter(name)) {
      rule[name] = value;
      if (value.length === 0) {
        errors[name] = text.choiceEmpty;
      }
    } else if (value.trim() || !isRange) {
      rule[name] = Number(value);
      if (
        !Number.isInteger(rule[name]) ||
        rule[name] < 1 ||
        rule[name] > maxNumber
      ) {
        errors[name] = text.numberError(maxNumber);
      }
    }
  }
  if (isRange && !('min' in rule || 'max' in rule)) {
    errors.min = text.rangeEmpty;
  } else if (rule.min > rule.max) {
    errors.max ??= text.rangeReversed;
  }
  return { rule: type === MANUAL_TYPE ? null : rule, errors };
}

/** Returns the text to show, `errors` by field name, and the `criterion` if there are none. */
export function parseDraft(draft, module) {
  const { rule, errors } = parseRule(draft, module);
  const isRuleValid = Object.keys(errors).length === 0;
  const shownText =
    draft.text ?? (rule && isRuleValid ? describeRule(rule, module) : '');
  const { value, error } = criterionTextSchema.validate(shownText);
  if (error && isRuleValid) {
    errors.text = error.message;
  }
  return {
    shownText,
    errors,
    criterion: isRuleValid && !error ? { text: value, rule } : null,
  };
}
