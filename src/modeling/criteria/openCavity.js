import { WORD_STRIDE_Y, WORD_STRIDE_Z } from '../voxel/gridLayout';

/**
 * Returns, from the top layer down, the layer's voxels (`solid`) and those of them with nothing
 * above (`exposed`, null if there are none). Planes have x as column and z as row.
 */
function sliceLayers({ occupancy }, bounds, region) {
  const { wordIndices } = region;
  const wordCount = wordIndices.length;
  const floorIndices = wordIndices.map(
    wordIndex => (wordIndex >> 2) * WORD_STRIDE_Z + (wordIndex & 3),
  );
  const covered = region.createPlane();
  const layers = [];
  for (let y = bounds.max[1] - 1; y >= bounds.min[1]; y--) {
    const layerOffset = y * WORD_STRIDE_Y;
    const solid = region.createPlane();
    let exposed = null;
    for (let index = 0; index < wordCount; index++) {
      const mask = occupancy[floorIndices[index] + layerOffset];
      if (mask !== 0) {
        const wordIndex = wordIndices[index];
        const exposedMask = mask & ~covered[wordIndex];
        solid[wordIndex] = mask;
        if (exposedMask !== 0) {
          exposed ??= region.createPlane();
          exposed[wordIndex] = exposedMask;
          covered[wordIndex] |= mask;
        }
      }
    }
    layers.push({ solid, exposed });
  }
  return layers;
}

/**
 * Returns one plane per layer, from the bottom up, or null where it would be empty. A cell is set
 * if it is open to the sky, and walled in on every layer from the model's surface below up to its own.
 */
function findPocketLayers(grid, bounds, region) {
  let supported = null;
  return sliceLayers(grid, bounds, region)
    .reverse()
    .map(({ solid, exposed }) => {
      const walled =
        supported &&
        region.intersectPlanes(supported, region.findEnclosedCells(solid));
      const pocket = walled && !region.isEmpty(walled) ? walled : null;
      supported =
        pocket && exposed
          ? region.unitePlanes(pocket, exposed)
          : pocket ?? exposed;
      return pocket;
    });
}

export function checkOpenCavity({ minWidth, minDepth }, analysis) {
  const { region, plane: silhouette } = analysis.getSilhouettes().top;
  const pockets = findPocketLayers(analysis.grid, analysis.bounds, region);
  const hasSquareThrough = (bottom, top) =>
    Boolean(top) &&
    region.measureSquare(region.intersectPlanes(bottom, top), minWidth) >=
      minWidth;

  let width = 0;
  let depth = 0;
  for (let index = 0; index < pockets.length && depth < minDepth; index++) {
    const pocket = pockets[index];
    if (pocket) {
      if (width < minWidth) {
        width = Math.max(width, region.measureSquare(pocket, minWidth));
      }
      while (
        width >= minWidth &&
        depth < minDepth &&
        hasSquareThrough(pocket, pockets[index + depth])
      ) {
        depth += 1;
      }
    }
  }

  if (depth >= minDepth) {
    return null;
  }
  if (depth > 0) {
    return { type: 'cavityTooShallow', amount: minDepth - depth };
  }
  if (width > 0) {
    return { type: 'cavityTooNarrow' };
  }
  const isTube = !region.isEmpty(region.findEnclosedCells(silhouette));
  return { type: isTube ? 'cavityFloorMissing' : 'cavityMissing' };
}
