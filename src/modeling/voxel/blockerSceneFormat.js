import { createFieldError } from '../SceneError';
import { CELL_COUNT } from './gridLayout';
import { DEFAULT_PALETTE, PALETTE_SIZE } from './palette';
import { decodeVoxelRuns } from './voxelRuns';

const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

function validatePalette(palette) {
  if (!Array.isArray(palette) || palette.length !== PALETTE_SIZE) {
    throw createFieldError(
      'palette',
      `an array of ${PALETTE_SIZE} colours`,
      palette,
    );
  }
  palette.forEach((color, index) => {
    if (typeof color !== 'string' || !HEX_COLOR_PATTERN.test(color)) {
      throw createFieldError(`palette[${index}]`, 'a #RRGGBB colour', color);
    }
  });
}

function validateVoxelRuns(voxelRuns) {
  const { isArray } = Array;
  if (!isArray(voxelRuns)) {
    throw createFieldError('voxelRuns', 'an array', voxelRuns);
  }
  let totalLength = 0;
  for (let index = 0; index < voxelRuns.length; index++) {
    const run = voxelRuns[index];
    if (!isArray(run) || run.length !== 2) {
      throw createFieldError(
        `voxelRuns[${index}]`,
        '[colorIndex, length]',
        run,
      );
    }
    const colorIndex = run[0];
    const length = run[1];
    if (
      typeof colorIndex !== 'number' ||
      colorIndex >>> 0 !== colorIndex ||
      colorIndex > PALETTE_SIZE
    ) {
      throw createFieldError(
        `voxelRuns[${index}] colorIndex`,
        `an integer in [0, ${PALETTE_SIZE}]`,
        colorIndex,
      );
    }
    if (typeof length !== 'number' || length >>> 0 !== length || length < 1) {
      throw createFieldError(
        `voxelRuns[${index}] length`,
        `an integer in [1, ${CELL_COUNT}]`,
        length,
      );
    }
    totalLength += length;
  }
  if (totalLength > CELL_COUNT) {
    throw createFieldError(
      'total length of voxelRuns',
      `at most ${CELL_COUNT}`,
      totalLength,
    );
  }
}

/** The Blocker module's part of the scene format. */
export const blockerSceneFormat = {
  createEmptyFields() {
    return { palette: [...DEFAULT_PALETTE], voxelRuns: [] };
  },

  validateFields(scene) {
    validatePalette(scene.palette);
    validateVoxelRuns(scene.voxelRuns);
  },

  measureSize(scene) {
    const bounds = decodeVoxelRuns(scene.voxelRuns).getBounds();
    return bounds
      ? bounds.max.map((max, axis) => max - bounds.min[axis])
      : [0, 0, 0];
  },
};
