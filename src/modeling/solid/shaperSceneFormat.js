import { createFieldError } from '../SceneError';
import { getBoundsSize } from './bounds';
import {
  MAX_GROUP_DEPTH,
  MAX_NODE_COUNT,
  MAX_STORED_LENGTH_MM,
  MAX_TEXT_LENGTH,
  MIN_STORED_SIZE_MM,
} from './limits';
import { getSolidBounds } from './nodeTransform';
import { PRIMITIVE_TYPES } from './primitiveMeshes';

const NODE_TYPES = [...PRIMITIVE_TYPES, 'group'];
const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;
const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]/;

function isTriple(value, isValidElement) {
  return (
    Array.isArray(value) && value.length === 3 && value.every(isValidElement)
  );
}

function validateLengths(fieldName, lengths, scale, min, max) {
  const isInRange = length =>
    Number.isFinite(length) && length * scale >= min && length * scale <= max;
  if (!isTriple(lengths, isInRange)) {
    throw createFieldError(
      fieldName,
      `three numbers in [${min / scale}, ${max / scale}]`,
      lengths,
    );
  }
}

function validateText(fieldName, text) {
  if (
    typeof text !== 'string' ||
    text.trim() === '' ||
    LINE_BREAK_PATTERN.test(text) ||
    Array.from(text).length > MAX_TEXT_LENGTH
  ) {
    throw createFieldError(
      fieldName,
      `one non-blank line of at most ${MAX_TEXT_LENGTH} characters`,
      text,
    );
  }
}

function validateCommonFields(node, path, parentScale) {
  if (!NODE_TYPES.includes(node.type)) {
    throw createFieldError(`${path}.type`, `one of ${NODE_TYPES}`, node.type);
  }
  validateLengths(
    `${path}.positionMm`,
    node.positionMm,
    parentScale,
    -MAX_STORED_LENGTH_MM,
    MAX_STORED_LENGTH_MM,
  );
  if (!isTriple(node.rotationDeg, Number.isFinite)) {
    throw createFieldError(
      `${path}.rotationDeg`,
      'three finite numbers',
      node.rotationDeg,
    );
  }
  const { isMirrored = [false, false, false], isSubtractive = false } = node;
  if (!isTriple(isMirrored, flag => typeof flag === 'boolean')) {
    throw createFieldError(`${path}.isMirrored`, 'three booleans', isMirrored);
  }
  if (typeof isSubtractive !== 'boolean') {
    throw createFieldError(`${path}.isSubtractive`, 'a boolean', isSubtractive);
  }
}

function validatePrimitive(node, path, parentScale) {
  validateLengths(
    `${path}.sizeMm`,
    node.sizeMm,
    parentScale,
    MIN_STORED_SIZE_MM,
    MAX_STORED_LENGTH_MM,
  );
  if (typeof node.color !== 'string' || !HEX_COLOR_PATTERN.test(node.color)) {
    throw createFieldError(`${path}.color`, 'a #RRGGBB colour', node.color);
  }
  if (node.type === 'text') {
    validateText(`${path}.text`, node.text);
  }
}

function validateGroup(node, path, { ids, depth, scale }) {
  if (depth >= MAX_GROUP_DEPTH) {
    throw createFieldError(
      'group depth',
      `at most ${MAX_GROUP_DEPTH}`,
      depth + 1,
    );
  }
  if (!Number.isFinite(node.scale) || node.scale <= 0) {
    throw createFieldError(`${path}.scale`, 'a positive number', node.scale);
  }
  if (!Array.isArray(node.children) || node.children.length === 0) {
    throw createFieldError(
      `${path}.children`,
      'a non-empty array',
      node.children,
    );
  }
  validateNodes(node.children, `${path}.children`, {
    ids,
    depth: depth + 1,
    scale: scale * node.scale,
  });
}

function validateNodes(nodes, fieldName, context) {
  const { ids, scale } = context;
  nodes.forEach((node, index) => {
    const path = `${fieldName}[${index}]`;
    if (node === null || typeof node !== 'object' || Array.isArray(node)) {
      throw createFieldError(path, 'an object', node);
    }
    if (typeof node.id !== 'string' || node.id === '' || ids.has(node.id)) {
      throw createFieldError(`${path}.id`, 'a unique string', node.id);
    }
    ids.add(node.id);
    if (ids.size > MAX_NODE_COUNT) {
      throw createFieldError(
        'node count',
        `at most ${MAX_NODE_COUNT}`,
        ids.size,
      );
    }
    validateCommonFields(node, path, scale);
    if (node.type === 'group') {
      validateGroup(node, path, context);
    } else {
      validatePrimitive(node, path, scale);
    }
  });
}

/** The Shaper module's part of the scene format. */
export const shaperSceneFormat = {
  createEmptyFields() {
    return { nodes: [] };
  },

  validateFields({ nodes }) {
    if (!Array.isArray(nodes)) {
      throw createFieldError('nodes', 'an array', nodes);
    }
    validateNodes(nodes, 'nodes', { ids: new Set(), depth: 0, scale: 1 });
  },

  /** Measures the solids before holes are cut, which needs no boolean operation. */
  measureSize(scene) {
    const bounds = getSolidBounds(scene.nodes);
    return bounds ? getBoundsSize(bounds) : [0, 0, 0];
  },
};
