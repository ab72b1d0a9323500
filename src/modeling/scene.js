import { characterSceneFormat } from './character/characterSceneFormat';
import { createFieldError, SceneError } from './SceneError';
import { shaperSceneFormat } from './solid/shaperSceneFormat';
import { blockerSceneFormat } from './voxel/blockerSceneFormat';

export { SceneError };

export const SCENE_FORMAT_VERSION = 1;
export const MAX_SCENE_BYTES = 5 * 1024 * 1024;
export const MIN_EXPORT_SCALE = 0.001;
export const MAX_EXPORT_SCALE = 10000;

const FORMATS_BY_MODULE = new Map([
  ['blocker', blockerSceneFormat],
  ['shaper', shaperSceneFormat],
  ['character', characterSceneFormat],
]);

function getSceneFormat(module) {
  const format = FORMATS_BY_MODULE.get(module);
  if (!format) {
    throw createFieldError(
      'module',
      `one of ${Array.from(FORMATS_BY_MODULE.keys())}`,
      module,
    );
  }
  return format;
}

function countUtf8Bytes(text) {
  let byteCount = text.length;
  for (const nonAsciiText of text.match(/[\u0080-\uffff]+/g) ?? []) {
    for (let index = 0; index < nonAsciiText.length; index++) {
      const codeUnit = nonAsciiText.charCodeAt(index);
      const isSurrogate = codeUnit >= 0xd800 && codeUnit < 0xe000;
      byteCount += codeUnit < 0x800 || isSurrogate ? 1 : 2;
    }
  }
  return byteCount;
}

function validateSceneSize(text) {
  // A UTF-16 code unit takes one to three bytes, so the length alone usually decides.
  const isTooLarge =
    text.length > MAX_SCENE_BYTES ||
    (text.length * 3 > MAX_SCENE_BYTES &&
      countUtf8Bytes(text) > MAX_SCENE_BYTES);
  if (isTooLarge) {
    throw new SceneError(
      'scene_too_large',
      `scene must be at most ${MAX_SCENE_BYTES} bytes`,
    );
  }
}

export function validateExportScale(scale) {
  if (
    typeof scale !== 'number' ||
    !(scale >= MIN_EXPORT_SCALE && scale <= MAX_EXPORT_SCALE)
  ) {
    throw createFieldError(
      'exportScale',
      `in [${MIN_EXPORT_SCALE}, ${MAX_EXPORT_SCALE}]`,
      scale,
    );
  }
}

function validateScene(scene) {
  if (scene === null || typeof scene !== 'object' || Array.isArray(scene)) {
    throw createFieldError('scene', 'an object', scene);
  }
  if (!Number.isInteger(scene.formatVersion) || scene.formatVersion < 1) {
    throw createFieldError(
      'formatVersion',
      'a positive integer',
      scene.formatVersion,
    );
  }
  if (scene.formatVersion > SCENE_FORMAT_VERSION) {
    throw new SceneError(
      'scene_version_unsupported',
      `formatVersion must be at most ${SCENE_FORMAT_VERSION}, got ${scene.formatVersion}; update the app`,
    );
  }
  if (scene.exportScale !== undefined) {
    validateExportScale(scene.exportScale);
  }
  getSceneFormat(scene.module).validateFields(scene);
}

export function createEmptyScene(module) {
  return {
    formatVersion: SCENE_FORMAT_VERSION,
    module,
    ...getSceneFormat(module).createEmptyFields(),
  };
}

/**
 * Parses and validates the text of a scene file. Unknown fields are kept.
 * @throws {SceneError}
 */
export function parseScene(text) {
  if (typeof text !== 'string') {
    throw createFieldError('text', 'a string', text);
  }
  validateSceneSize(text);
  let scene;
  try {
    scene = JSON.parse(text);
  } catch (error) {
    throw new SceneError(
      'scene_invalid',
      `scene must be valid JSON: ${error.message}`,
    );
  }
  validateScene(scene);
  return scene;
}

/**
 * Returns the text of a scene file, and refuses a scene that `parseScene` would refuse.
 * @throws {SceneError}
 */
export function serializeScene(scene) {
  validateScene(scene);
  const text = JSON.stringify(scene);
  validateSceneSize(text);
  return text;
}

/**
 * Returns the size of the bounding box along the scene's axes, multiplied by `exportScale`.
 * @returns {{ x: number, y: number, z: number }} zeros for an empty scene
 */
export function getSceneBoundsMm(scene) {
  const [x, y, z] = getSceneFormat(scene.module).measureSize(scene);
  const scale = scene.exportScale ?? 1;
  return { x: x * scale, y: y * scale, z: z * scale };
}
