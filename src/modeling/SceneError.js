/** A scene file that cannot be opened. `message` is for developers; screens translate `code`. */
export class SceneError extends Error {
  /**
   * @param {'scene_invalid' | 'scene_too_large' | 'scene_too_complex' | 'scene_version_unsupported'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'SceneError';
    this.code = code;
  }
}

/** Creates the `scene_invalid` error for a field whose value breaks `requirement`. */
export function createFieldError(fieldName, requirement, value) {
  const valueText = String(JSON.stringify(value)).slice(0, 60);
  return new SceneError(
    'scene_invalid',
    `${fieldName} must be ${requirement}, got ${valueText}`,
  );
}
