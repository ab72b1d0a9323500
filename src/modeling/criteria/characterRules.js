import { COLOR_CHOICES } from '../character/catalog';
import { getCharacterBounds } from '../character/measureCharacter';
import { checkRange, checkSizeMm } from './amounts';

function checkSize(rule, character) {
  return checkSizeMm(rule, getCharacterBounds(character));
}

function checkPartUsed({ kind, partIds }, character) {
  const usedIds = [character.partIds[kind]].flat();
  return partIds.some(partId => usedIds.includes(partId))
    ? null
    : { type: 'partMissing', kind, partIds };
}

function checkColorUsed({ kind, colorIds }, { colors }) {
  const choice = COLOR_CHOICES[kind].find(
    ({ hex }) => hex === colors[kind].toUpperCase(),
  );
  return colorIds.includes(choice?.id)
    ? null
    : { type: 'colorMissing', colorIds };
}

/** A maximum would penalise a child for glasses, a hearing aid or a wheelchair, so there is none. */
function checkAccessoryCount({ min }, { partIds }) {
  return checkRange(partIds.accessories.length, { min }, 'tooFewAccessories');
}

export const characterRules = {
  createModel: scene => scene,

  checksByRuleType: new Map([
    ['size', checkSize],
    ['partUsed', checkPartUsed],
    ['colorUsed', checkColorUsed],
    ['accessoryCount', checkAccessoryCount],
  ]),
};
