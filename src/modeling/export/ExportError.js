export const MAX_EXPORT_TRIANGLES = 1000000;

/** A design that cannot be exported. `message` is for developers; screens translate `code`. */
export class ExportError extends Error {
  /**
   * @param {'design_empty' | 'holes_remove_everything' | 'too_many_triangles'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'ExportError';
    this.code = code;
  }
}

export function validateTriangleCount(triangleCount) {
  if (triangleCount > MAX_EXPORT_TRIANGLES) {
    throw new ExportError(
      'too_many_triangles',
      `triangleCount must be at most ${MAX_EXPORT_TRIANGLES}, got at least ${triangleCount}`,
    );
  }
}
