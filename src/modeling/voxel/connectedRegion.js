import { WORD_STRIDE_Y, WORD_STRIDE_Z } from './gridLayout';

/**
 * Flood fills across faces, a word at a time. The region's bits are cleared from `candidates`.
 * @param {Uint16Array} candidates one mask per word, of the cells that may join the region
 * @param {number} seedCellIndex a cell that is set in `candidates`
 * @param {(wordIndex: number, mask: number) => void} visitCells gets each cell exactly once
 * @param {(wordIndex: number) => number} [getFilterMask] narrows a word's candidates when the fill
 *   reaches it, so that a small region in a large model costs little
 */
export function findConnectedRegion(
  candidates,
  seedCellIndex,
  visitCells,
  getFilterMask,
) {
  const pending = [];
  let pendingCount = 0;

  function claimCells(wordIndex, touchedMask) {
    const available = getFilterMask
      ? candidates[wordIndex] & getFilterMask(wordIndex)
      : candidates[wordIndex];
    const seedMask = touchedMask & available;
    if (seedMask === 0) {
      candidates[wordIndex] = available;
      return;
    }
    let mask = available;
    if (seedMask !== available) {
      // The carry of an addition spreads each seed upward; the loop spreads it downward.
      mask = seedMask | (available & ~(available + seedMask));
      for (let added = mask; added !== 0; mask |= added) {
        added = (added >> 1) & available & ~mask;
      }
    }
    candidates[wordIndex] = available ^ mask;
    pending[pendingCount++] = (wordIndex << 16) | mask;
  }

  claimCells(seedCellIndex >> 4, 1 << (seedCellIndex & 15));
  while (pendingCount > 0) {
    const entry = pending[--pendingCount];
    const wordIndex = entry >> 16;
    const mask = entry & 0xffff;
    const y = (wordIndex >> 2) & 63;
    const z = wordIndex >> 8;
    visitCells(wordIndex, mask);

    if (mask & 1 && (wordIndex & 3) > 0 && candidates[wordIndex - 1] & 0x8000) {
      claimCells(wordIndex - 1, 0x8000);
    }
    if (mask & 0x8000 && (wordIndex & 3) < 3 && candidates[wordIndex + 1] & 1) {
      claimCells(wordIndex + 1, 1);
    }
    const below = y > 0 ? candidates[wordIndex - WORD_STRIDE_Y] & mask : 0;
    if (below !== 0) {
      claimCells(wordIndex - WORD_STRIDE_Y, below);
    }
    const above = y < 63 ? candidates[wordIndex + WORD_STRIDE_Y] & mask : 0;
    if (above !== 0) {
      claimCells(wordIndex + WORD_STRIDE_Y, above);
    }
    const behind = z > 0 ? candidates[wordIndex - WORD_STRIDE_Z] & mask : 0;
    if (behind !== 0) {
      claimCells(wordIndex - WORD_STRIDE_Z, behind);
    }
    const inFront = z < 63 ? candidates[wordIndex + WORD_STRIDE_Z] & mask : 0;
    if (inFront !== 0) {
      claimCells(wordIndex + WORD_STRIDE_Z, inFront);
    }
  }
}
