import { visitConnectedComponents } from '../voxel/connectedComponents';
import { BIT_INDICES } from '../voxel/gridLayout';

/** Maps a byte to the sum of the indices of its set bits, each counted from `firstIndex`. */
function createIndexSums(firstIndex) {
  const sums = new Uint8Array(256);
  for (let byte = 1; byte < 256; byte++) {
    sums[byte] =
      sums[byte & (byte - 1)] + firstIndex + BIT_INDICES[byte & -byte];
  }
  return sums;
}

const LOW_BYTE_INDEX_SUMS = createIndexSums(0);
const HIGH_BYTE_INDEX_SUMS = createIndexSums(8);

/**
 * @typedef {object} GroundedComponent
 * @property {number} voxelCount
 * @property {number} sumX the sum of its cells' x coordinates
 * @property {number} sumZ
 * @property {{ z: number, minX: number, maxX: number }[]} floorSpans its extent in each word at
 *   y = 0, `maxX` exclusive
 */

/** @returns {{ componentCount: number, groundedComponents: GroundedComponent[] }} */
export function measureComponents(grid) {
  const groundedComponents = [];
  let componentCount = 0;
  let sumX = 0;
  let sumZ = 0;
  let floorSpans = [];

  function addCells(wordIndex, mask, bitCount) {
    const originX = (wordIndex & 3) << 4;
    const z = wordIndex >> 8;
    sumX +=
      originX * bitCount +
      LOW_BYTE_INDEX_SUMS[mask & 255] +
      HIGH_BYTE_INDEX_SUMS[mask >> 8];
    sumZ += z * bitCount;
    const isOnFloor = (wordIndex & 0xfc) === 0;
    if (isOnFloor) {
      floorSpans.push({
        z,
        minX: originX + BIT_INDICES[mask & -mask],
        maxX: originX + 32 - Math.clz32(mask),
      });
    }
  }

  function finishComponent({ voxelCount }) {
    componentCount += 1;
    if (floorSpans.length > 0) {
      groundedComponents.push({ voxelCount, sumX, sumZ, floorSpans });
      floorSpans = [];
    }
    sumX = 0;
    sumZ = 0;
  }

  visitConnectedComponents(grid, finishComponent, addCells);
  return { componentCount, groundedComponents };
}
