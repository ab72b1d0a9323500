import { createFieldError } from '../SceneError';
import { COLOR_CHOICES, findPart, PART_CATALOG } from './catalog';
import { getCharacterBounds } from './measureCharacter';

const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;
const SINGLE_PART_KINDS = ['body', 'head', 'hair', 'outfit'];

function validateObject(fieldName, value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) {
    throw createFieldError(fieldName, 'an object', value);
  }
}

function validatePartId(fieldName, kind, partId) {
  if (!findPart(kind, partId)) {
    const partIds = PART_CATALOG[kind].map(part => part.id);
    throw createFieldError(fieldName, `one of ${partIds}`, partId);
  }
}

function validateAccessories(accessoryIds) {
  if (!Array.isArray(accessoryIds)) {
    throw createFieldError('partIds.accessories', 'an array', accessoryIds);
  }
  const slots = accessoryIds.map((partId, index) => {
    validatePartId(`partIds.accessories[${index}]`, 'accessories', partId);
    return findPart('accessories', partId).slot ?? partId;
  });
  if (new Set(slots).size < slots.length) {
    throw createFieldError(
      'partIds.accessories',
      'unique, with at most one per slot',
      accessoryIds,
    );
  }
}

/** The Character module's part of the scene format. */
export const characterSceneFormat = {
  createEmptyFields() {
    return {
      partIds: {
        body: 'standard',
        head: 'plain',
        hair: 'swept',
        outfit: 'hoodie',
        accessories: [],
      },
      colors: { skin: '#C98D5A', hair: '#45291F', outfit: '#1FB39E' },
    };
  },

  validateFields({ partIds, colors }) {
    validateObject('partIds', partIds);
    SINGLE_PART_KINDS.forEach(kind =>
      validatePartId(`partIds.${kind}`, kind, partIds[kind]),
    );
    validateAccessories(partIds.accessories);
    validateObject('colors', colors);
    Object.keys(COLOR_CHOICES).forEach(kind => {
      const color = colors[kind];
      if (typeof color !== 'string' || !HEX_COLOR_PATTERN.test(color)) {
        throw createFieldError(`colors.${kind}`, 'a #RRGGBB colour', color);
      }
    });
  },

  measureSize(scene) {
    const { min, max } = getCharacterBounds(scene);
    return max.map((value, axis) => value - min[axis]);
  },
};
